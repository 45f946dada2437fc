import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTaskCommands } from '@Hooks/useTaskCommands';
import type { PlannedTask } from '@Types/Schedule';

import { Touchable } from '../Controls/Touchable';
import { Icon } from '../Icon';

interface DoneToggleProps {
  task: PlannedTask;
  color: string;
  onToggled?: () => void;
}

export function DoneToggle({ task, color, onToggled }: DoneToggleProps): ReactNode {
  const { toggleDone } = useTaskCommands();
  return (
    <Touchable
      role="checkbox"
      aria-label={`Mark ${task.title} done`}
      aria-checked={task.done}
      onPress={() => {
        toggleDone(task);
        onToggled?.();
      }}
      style={styles.toggle}
    >
      <Icon name={task.done ? 'checkmark-circle' : 'ellipse-outline'} size={27} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { width: 52, alignItems: 'center', justifyContent: 'center' },
});
