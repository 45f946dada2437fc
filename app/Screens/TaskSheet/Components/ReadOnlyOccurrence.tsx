import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { InlineMessage } from '@Components/InlineMessage';
import { Card } from '@Components/Layout/Card';
import { ScreenFooter } from '@Components/Layout/ScreenFooter';
import { StatusView } from '@Components/StatusView';
import { SCREEN_MARGIN, SPACING } from '@Constants/Tokens';
import { usePlannerState } from '@Contexts/StoreProvider';
import { useRootNavigation } from '@Hooks/useRootNavigation';
import { selectUse24h } from '@Store/selectors';
import type { PlannedTask } from '@Types/Schedule';
import { formatShortDate } from '@Utils/dateFormat';
import { getTaskIcon } from '@Utils/taskDisplay';
import { joinDetails, preventQuantityBreaks } from '@Utils/text';
import { formatTimeRange } from '@Utils/timeFormat';

/** Replaces the form for a virtual occurrence when the user does not have Pro. */
export function ReadOnlyOccurrence({ task }: { task: PlannedTask }): ReactNode {
  const navigation = useRootNavigation();
  const use24h = usePlannerState(selectUse24h);

  return (
    <>
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        <StatusView
          icon={getTaskIcon(task.iconKey).name}
          badgeIcon="repeat"
          title={task.title}
          message={preventQuantityBreaks(
            joinDetails([formatShortDate(task.date), formatTimeRange(task, use24h)]),
          )}
        />
        {task.notes ? (
          <Card style={styles.notes}>
            <AppText variant="paragraph">{task.notes}</AppText>
          </Card>
        ) : null}
        <InlineMessage
          kind="info"
          message="Repeating tasks are read-only without Pro. To stop this one, choose Delete, then “All future”."
        />
      </BottomSheetScrollView>
      <ScreenFooter>
        <Button
          label="Unlock with Pro"
          onPress={() => navigation.navigate('Paywall', { reason: 'recurrence' })}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
  },
  notes: { padding: SPACING.md },
});
