import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { FieldLabel } from '@Components/Layout/FieldLabel';
import { RADIUS, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import type { IconName } from '@Types/Icons';

interface PickerFieldProps {
  label: string;
  value: string;
  icon: IconName | undefined;
  hasError?: boolean;
  onPress: () => void;
}

export function PickerField({
  label,
  value,
  icon,
  hasError,
  onPress,
}: PickerFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <Touchable aria-label={`${label}, ${value}`} onPress={onPress} style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <View
        style={[
          styles.box,
          {
            backgroundColor: palette.surface,
            borderColor: hasError ? palette.dangerText : palette.surface,
          },
        ]}
      >
        {icon && <Icon name={icon} size={17} tone="accentText" />}
        <AppText isTabular>{value}</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, gap: SPACING.xs },
  box: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
});
