import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import type { IconName } from '@Types/Icons';

import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

/** The transparent margin between the visible tile and the edge of the touch target. */
export const ICON_BUTTON_INSET = 3;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  isFilled = true,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.target, style]}>
      <View style={[styles.tile, isFilled && { backgroundColor: palette.controlFill }]}>
        <Icon name={icon} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: ICON_BUTTON_INSET },
  tile: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.tile },
});
