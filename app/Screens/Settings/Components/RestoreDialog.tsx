import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { Card } from '@Components/Layout/Card';
import { Dialog } from '@Components/Overlay/Dialog';
import { SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { usePlannerState } from '@Contexts/StoreProvider';
import type { Backup } from '@Domain/Backup/backupFile';
import type { DialogResultProps } from '@Types/Dialogs';
import type { PlannerData } from '@Types/Records';
import { formatFullDate } from '@Utils/dateFormat';
import { convertToWallClock } from '@Utils/dates';
import { formatCount, joinDetails, preventQuantityBreaks } from '@Utils/text';

function formatRecordCounts({ tasks, series, themes }: Omit<PlannerData, 'settings'>): string {
  const countsText = joinDetails([
    formatCount(tasks.length, 'task'),
    `${series.length} repeating`,
    formatCount(themes.length, 'theme'),
  ]);
  return preventQuantityBreaks(countsText);
}

export function RestoreDialog({
  backup,
  onConfirm,
  onDismiss,
}: DialogResultProps<true> & { backup: Backup }): ReactNode {
  const palette = usePalette();
  const currentCounts = usePlannerState(formatRecordCounts);
  const exportDate = convertToWallClock(new Date(backup.exportedAt)).date;

  return (
    <Dialog
      title="Restore this backup?"
      message={`Made on ${formatFullDate(exportDate)}. It replaces your plans and settings, and cannot be undone.`}
      onDismiss={onDismiss}
    >
      <Card accessible style={styles.summary}>
        <AppText variant="caption" tone="accentText">
          In the backup
        </AppText>
        <AppText>{formatRecordCounts(backup)}</AppText>
      </Card>
      <Card accessible style={styles.summary}>
        <AppText variant="caption" tone="dangerText">
          Will be replaced on this phone
        </AppText>
        <AppText>{currentCounts}</AppText>
      </Card>
      <Button
        label="Replace everything"
        color={palette.danger}
        onPress={() => onConfirm(true)}
        style={styles.confirmButton}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, padding: SPACING.md },
  confirmButton: { marginTop: SPACING.sm },
});
