import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { usePlannerState } from '@Contexts/StoreProvider';
import { selectUse24h } from '@Store/selectors';
import type { PlannedTask } from '@Types/Schedule';
import { getTaskIcon } from '@Utils/taskDisplay';
import { joinDetails, preventQuantityBreaks } from '@Utils/text';
import { formatTimeRange } from '@Utils/timeFormat';
import { getTintColors } from '@Utils/tintColors';

import { AppText } from '../AppText';
import { Touchable } from '../Controls/Touchable';
import { IconTile } from '../IconTile';
import { DoneToggle } from './DoneToggle';

interface TaskCardProps extends PropsWithChildren {
  task: PlannedTask;
  /** Shown after the time range. */
  detail: string | undefined;
  /** Set only on a card that expands when pressed. */
  isExpanded?: boolean;
  onPress: () => void;
  onDoneToggled?: () => void;
}

export function TaskCard({
  task,
  detail,
  isExpanded,
  onPress,
  onDoneToggled,
  children,
}: TaskCardProps): ReactNode {
  const palette = usePalette();
  const use24h = usePlannerState(selectUse24h);
  const tint = getTintColors(palette, task.colorHex);

  return (
    <View testID="task-card" style={[styles.card, { backgroundColor: tint.fill }]}>
      <View style={styles.row}>
        <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.summary}>
          <View style={task.done && styles.doneTile}>
            <IconTile name={getTaskIcon(task.iconKey).name} color={task.colorHex} />
          </View>
          <View style={styles.text}>
            <AppText
              variant="strong"
              color={task.done ? tint.mutedText : palette.text}
              numberOfLines={isExpanded ? undefined : 2}
              style={task.done && styles.doneTitle}
            >
              {task.title}
            </AppText>
            <AppText variant="caption" color={tint.mutedText} isTabular>
              {preventQuantityBreaks(joinDetails([formatTimeRange(task, use24h), detail]))}
            </AppText>
          </View>
        </Touchable>
        <DoneToggle task={task} color={tint.graphic} onToggled={onDoneToggled} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  row: { flexDirection: 'row' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: 10,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  doneTile: { opacity: 0.55 },
  doneTitle: { textDecorationLine: 'line-through' },
});
