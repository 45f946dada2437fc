import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, MIN_TOUCH_TARGET } from '@Constants/Tokens';
import type { TextTone } from '@Types/Palette';

import { AppText } from '../AppText';
import { Touchable, type TouchableProps } from './Touchable';

interface TextButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  tone?: TextTone;
  variant?: 'body' | 'strong' | 'label';
}

/** A text action without padding, for the edge of a header or a toast. */
export function TextButton({
  label,
  tone = 'accentText',
  variant = 'body',
  style,
  ...touchableProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable {...touchableProps} style={[styles.button, style]}>
      <AppText variant={variant} tone={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
