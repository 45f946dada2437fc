import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@Constants/Tokens';
import { useDialogs } from '@Contexts/DialogContext';
import { usePalette } from '@Contexts/PaletteContext';
import { usePlannerStore, useViewState } from '@Contexts/StoreProvider';
import { useResultHandler } from '@Hooks/useResultHandler';
import { useTaskCommands } from '@Hooks/useTaskCommands';
import { useTaskNavigation } from '@Hooks/useTaskNavigation';
import { useToast } from '@Hooks/useToast';
import { duplicateTask } from '@Store/Actions/taskActions';
import type { PlannedTask } from '@Types/Schedule';
import { applyOpacity } from '@Utils/colors';
import { formatRelativeDate } from '@Utils/dateFormat';
import { addDays } from '@Utils/dates';

/** The content of an expanded card: the task's notes, and Edit, Duplicate and Delete. */
export function TaskActions({ task }: { task: PlannedTask }): ReactNode {
  const palette = usePalette();
  const store = usePlannerStore();
  const today = useViewState((state) => state.today);
  const { pickDate } = useDialogs();
  const { openTask } = useTaskNavigation();
  const { requestDelete } = useTaskCommands();
  const handleResult = useResultHandler();
  const showToast = useToast();

  async function requestDuplicate(): Promise<void> {
    const date = await pickDate({ title: 'Duplicate to', date: addDays(task.date, 1) });
    if (date && handleResult(duplicateTask(store, task, date))) {
      showToast({ message: `Duplicated to ${formatRelativeDate(date, today)}` });
    }
  }

  const actions = [
    { label: 'Edit', icon: 'create-outline', onPress: () => openTask(task) },
    { label: 'Duplicate', icon: 'copy-outline', onPress: requestDuplicate },
    { label: 'Delete', icon: 'trash-outline', onPress: () => requestDelete(task) },
  ] as const;

  return (
    <View style={styles.container}>
      {task.notes ? (
        <AppText variant="label" style={styles.notes}>
          {task.notes}
        </AppText>
      ) : null}
      {actions.map(({ label, icon, onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[styles.button, { backgroundColor: applyOpacity(palette.background, 0.6) }]}
        >
          <Icon name={icon} size={17} />
          <AppText variant="label">{label}</AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: 10,
    paddingBottom: 10,
  },
  notes: { width: '100%', paddingHorizontal: 2, paddingBottom: SPACING.xs },
  button: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.tile,
  },
});
