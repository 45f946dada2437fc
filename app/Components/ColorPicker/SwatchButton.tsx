import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Swatch } from '@Constants/Colors';
import { MIN_TOUCH_TARGET, RADIUS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { applyOpacity, getContentColor } from '@Utils/colors';
import { getTintColors } from '@Utils/tintColors';

import { Touchable } from '../Controls/Touchable';
import { Icon } from '../Icon';

interface SwatchButtonProps {
  swatch: Swatch;
  isSelected: boolean;
  onPress: () => void;
}

export function SwatchButton({ swatch, isSelected, onPress }: SwatchButtonProps): ReactNode {
  const palette = usePalette();
  const ringColor = isSelected ? getTintColors(palette, swatch.hex).graphic : 'transparent';
  return (
    <Touchable
      role="radio"
      aria-label={swatch.name}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.ring, { borderColor: ringColor }]}
    >
      <View
        style={[
          styles.disc,
          { backgroundColor: swatch.hex, borderColor: applyOpacity(palette.text, 0.2) },
        ]}
      >
        {isSelected && <Icon name="checkmark" color={getContentColor(swatch.hex)} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: 3,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
