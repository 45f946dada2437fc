import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { MIN_TOUCH_TARGET, SPACING } from '@Constants/Tokens';
import { usePlannerState } from '@Contexts/StoreProvider';
import { useTaskNavigation } from '@Hooks/useTaskNavigation';
import { selectUse24h } from '@Store/selectors';
import type { TimeSlot } from '@Types/Records';
import { formatDuration, formatTime } from '@Utils/timeFormat';

export function FreeTimeRow({ startMin, durationMin }: TimeSlot): ReactNode {
  const use24h = usePlannerState(selectUse24h);
  const { openNewTaskAt } = useTaskNavigation();
  const label = `${formatDuration(durationMin)} free`;

  return (
    <Touchable
      aria-label={`${label}, add a task at ${formatTime(startMin, use24h)}`}
      onPress={() => openNewTaskAt(startMin, durationMin)}
      style={styles.row}
    >
      <Icon name="ellipsis-vertical" size={18} tone="mutedText" />
      <AppText variant="caption" tone="mutedText" style={styles.label}>
        {label}
      </AppText>
      <Icon name="add" tone="accentText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The 44 pt target extends into the gaps between the cards.
  row: {
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    paddingLeft: 22,
    paddingRight: SPACING.lg,
  },
  label: { flex: 1 },
});
