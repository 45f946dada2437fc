import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import type { IconName } from '@Types/Icons';
import { getContentColor } from '@Utils/colors';
import { getTintColors } from '@Utils/tintColors';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: 'primary' | 'tinted' | 'secondary' | 'text';
  /** The colour of a `primary` or `tinted` button. Defaults to the accent. */
  color?: string;
  icon?: IconName;
  accessory?: ReactNode;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  color,
  icon,
  accessory,
  isBusy = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const palette = usePalette();
  const primaryFill = color ?? palette.accent;
  const tint = getTintColors(palette, primaryFill);
  const { fill, content } = {
    primary: { fill: primaryFill, content: getContentColor(primaryFill) },
    tinted: { fill: tint.fill, content: tint.text },
    secondary: { fill: palette.controlFill, content: palette.text },
    text: { fill: undefined, content: palette.accentText },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      {...touchableProps}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        variant === 'text' && styles.textButton,
        { backgroundColor: fill },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      {icon && <Icon name={icon} color={content} />}
      <AppText
        variant={variant === 'text' ? 'body' : 'heading'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  textButton: { minHeight: MIN_TOUCH_TARGET },
  label: { flexShrink: 1 },
});
