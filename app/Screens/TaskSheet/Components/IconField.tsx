import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@Components/Controls/TextButton';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { FieldLabel } from '@Components/Layout/FieldLabel';
import { OptionGrid } from '@Components/Layout/OptionGrid';
import { TASK_ICONS } from '@Constants/TaskIcons';
import { MIN_TOUCH_TARGET, RADIUS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { useGridColumns } from '@Hooks/useGridColumns';
import type { TaskIcon } from '@Types/Icons';
import { getContentColor } from '@Utils/colors';
import { getTaskIcon } from '@Utils/taskDisplay';

import type { FieldProps } from '../Hooks/useTaskForm';

const COLLAPSED_ROW_COUNT = 2;

/** Returns the first `count` icons, with `selectedIcon` last if it is not among them. */
function listCollapsedIcons(selectedIcon: TaskIcon, count: number): TaskIcon[] {
  const icons = TASK_ICONS.slice(0, count);
  return icons.includes(selectedIcon) ? icons : [...icons.slice(0, -1), selectedIcon];
}

export function IconField({ draft, color, onChange }: FieldProps): ReactNode {
  const palette = usePalette();
  const { columnCount } = useGridColumns();
  const [isExpanded, setIsExpanded] = useState(false);
  const selectedIcon = getTaskIcon(draft.iconKey);
  const icons = isExpanded
    ? TASK_ICONS
    : listCollapsedIcons(selectedIcon, COLLAPSED_ROW_COUNT * columnCount);

  return (
    <View>
      <View style={styles.header}>
        <FieldLabel>Icon</FieldLabel>
        <TextButton
          variant="label"
          label={isExpanded ? 'Show fewer' : `Show all ${TASK_ICONS.length}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      <OptionGrid label="Icon">
        {icons.map((icon) => {
          const isSelected = icon === selectedIcon;
          return (
            <Touchable
              key={icon.key}
              role="radio"
              aria-label={icon.label}
              aria-checked={isSelected}
              onPress={() => onChange({ ...draft, iconKey: icon.key })}
              style={[styles.tile, { backgroundColor: isSelected ? color : palette.surface }]}
            >
              <Icon
                name={icon.name}
                color={isSelected ? getContentColor(color) : palette.mutedText}
              />
            </Touchable>
          );
        })}
      </OptionGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -12,
    marginBottom: -6,
  },
  tile: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 1,
    borderRadius: RADIUS.tile,
  },
});
