import { type ComponentType, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';

import { InlineMessage } from '../InlineMessage';

export interface TextFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  ref?: Ref<TextInput>;
  error?: string;
  leading?: ReactNode;
  variant?: 'body' | 'heading';
  /** A bottom sheet passes its own input component, which drives its keyboard handling. */
  InputComponent?: ComponentType<TextInputProps>;
}

export function TextField({
  label,
  error,
  leading,
  variant = 'body',
  InputComponent = TextInput,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // `lineHeight` is omitted because it misaligns the text of a single-line input on iOS.
  const { fontFamily, fontSize } = TYPOGRAPHY[variant];
  const validBorderColor = isFocused ? palette.accentText : palette.surface;

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.box,
          {
            backgroundColor: palette.surface,
            borderColor: error ? palette.dangerText : validBorderColor,
          },
        ]}
      >
        {leading !== undefined && <View style={styles.leading}>{leading}</View>}
        <InputComponent
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.mutedText}
          cursorColor={palette.accentText}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontFamily, fontSize, color: palette.text }, style]}
        />
      </View>
      <InlineMessage kind="error" message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  box: { flexDirection: 'row', borderRadius: RADIUS.card, borderWidth: 1 },
  leading: { justifyContent: 'center', paddingLeft: SPACING.sm, paddingVertical: SPACING.sm },
  input: { flex: 1, minWidth: 0, minHeight: 48, padding: SPACING.md },
});
