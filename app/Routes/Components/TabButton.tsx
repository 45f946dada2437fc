import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { COMPACT_FONT_SCALE, TAB_BAR } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';

interface TabButtonProps {
  label: string;
  icon: 'time' | 'list';
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ label, icon, isSelected, onPress }: TabButtonProps): ReactNode {
  const palette = usePalette();
  const tone = isSelected ? 'text' : 'mutedText';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && { backgroundColor: palette.text }]} />
      <Icon name={isSelected ? icon : `${icon}-outline`} size={23} tone={tone} />
      <AppText variant="caption" tone={tone} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, height: TAB_BAR.height, alignItems: 'center' },
  indicator: {
    width: 26,
    height: 3,
    marginBottom: 6,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
});
