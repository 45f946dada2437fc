import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Swatch } from '@Constants/Colors';
import { SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { parseHexColor } from '@Utils/colors';

import { Chip } from '../Controls/Chip';
import { TextField, type TextFieldProps } from '../Controls/TextField';
import { OptionGrid } from '../Layout/OptionGrid';
import { SwatchButton } from './SwatchButton';

interface ColorPickerProps extends Pick<TextFieldProps, 'error' | 'InputComponent' | 'onFocus'> {
  /** The accessible name of the swatch group. */
  label: string;
  swatches: readonly Swatch[];
  /** The text as typed, which may not be a valid colour. */
  colorText: string;
  onChange: (colorText: string) => void;
}

export function ColorPicker({
  label,
  swatches,
  colorText,
  onChange,
  ...fieldProps
}: ColorPickerProps): ReactNode {
  const palette = usePalette();
  const [isCustomRequested, setIsCustomRequested] = useState(false);
  const color = parseHexColor(colorText);
  const isCustom = isCustomRequested || !swatches.some(({ hex }) => hex === color);

  function changeColor(nextColorText: string, isTyped: boolean): void {
    setIsCustomRequested(isTyped);
    onChange(nextColorText);
  }

  return (
    <View style={styles.container}>
      <OptionGrid
        label={label}
        trailing={
          <Chip
            label="# Custom"
            aria-label="Custom colour"
            isSelected={isCustom}
            color={color ?? palette.accent}
            onPress={() => setIsCustomRequested(true)}
            style={styles.customChip}
          />
        }
      >
        {swatches.map((swatch) => (
          <SwatchButton
            key={swatch.hex}
            swatch={swatch}
            isSelected={!isCustom && swatch.hex === color}
            onPress={() => changeColor(swatch.hex, false)}
          />
        ))}
      </OptionGrid>
      {isCustom && (
        <TextField
          {...fieldProps}
          label="Hex colour"
          placeholder="#RRGGBB"
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus={isCustomRequested}
          selectTextOnFocus
          returnKeyType="done"
          value={colorText}
          onChangeText={(text) => changeColor(text, true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  customChip: { marginHorizontal: SPACING.xs },
});
