import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { usePlannerState } from '@Contexts/StoreProvider';
import type { ImportCandidate } from '@Domain/Import/importPreview';
import { selectUse24h } from '@Store/selectors';
import { formatTimeRange } from '@Utils/timeFormat';

interface EventRowProps {
  candidate: ImportCandidate;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function EventRow({ candidate, isChecked, onChange }: EventRowProps): ReactNode {
  const palette = usePalette();
  const use24h = usePlannerState(selectUse24h);
  const { template, status } = candidate;
  const rowStyle = [styles.row, { backgroundColor: palette.surface }];

  const summary = (
    <>
      <View style={[styles.colorBar, { backgroundColor: template.colorHex }]} />
      <View style={styles.text}>
        <AppText tone={status === 'imported' ? 'mutedText' : 'text'} numberOfLines={2}>
          {template.title}
        </AppText>
        <AppText variant="caption" tone="mutedText" isTabular>
          {formatTimeRange(template, use24h)}
        </AppText>
        {candidate.status === 'changed' && (
          <AppText variant="caption" tone="accentText" isTabular>
            Update from {formatTimeRange(candidate.previousSlot, use24h)}
          </AppText>
        )}
      </View>
    </>
  );

  if (status === 'imported') {
    return (
      <View accessible style={rowStyle}>
        {summary}
        <AppText variant="caption" tone="mutedText" style={styles.status}>
          already imported
        </AppText>
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={rowStyle}
    >
      {summary}
      <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={26} tone="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
  colorBar: { alignSelf: 'stretch', width: 4, marginVertical: 2, borderRadius: RADIUS.pill },
  text: { flex: 1 },
  status: { maxWidth: '45%', textAlign: 'right' },
});
