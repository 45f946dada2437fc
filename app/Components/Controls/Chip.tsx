import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { getContentColor } from '@Utils/colors';

import { AppText } from '../AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  isSelected: boolean;
  /** The fill while selected. */
  color: string;
}

/** A radio button by default; pass `role="checkbox"` in a group with multiple selection. */
export function Chip({ label, isSelected, color, style, ...touchableProps }: ChipProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      {...touchableProps}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, { backgroundColor: isSelected ? color : palette.controlFill }]}>
        <AppText variant="label" color={isSelected ? getContentColor(color) : palette.text}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.xs,
  },
  pill: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
