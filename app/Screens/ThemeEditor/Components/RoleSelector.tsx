import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { FieldLabel } from '@Components/Layout/FieldLabel';
import { RADIUS, SPACING } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import type { ThemeColors } from '@Types/Records';

import { COLOR_ROLES, type ColorRole, ROLE_LABELS } from '../themeRoles';

interface RoleSelectorProps {
  colors: ThemeColors;
  activeRole: ColorRole;
  onChange: (role: ColorRole) => void;
}

export function RoleSelector({ colors, activeRole, onChange }: RoleSelectorProps): ReactNode {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label="Colour to edit" style={styles.grid}>
      {COLOR_ROLES.map((role) => (
        <Touchable
          key={role}
          role="radio"
          aria-label={`${ROLE_LABELS[role]}, ${colors[role]}`}
          aria-checked={role === activeRole}
          onPress={() => onChange(role)}
          style={[
            styles.tile,
            {
              backgroundColor: palette.surface,
              borderColor: role === activeRole ? palette.accentText : palette.surface,
            },
          ]}
        >
          <View
            style={[styles.sample, { backgroundColor: colors[role], borderColor: palette.border }]}
          />
          <View>
            <AppText variant="label">{ROLE_LABELS[role]}</AppText>
            <FieldLabel>{colors[role]}</FieldLabel>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '48%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  sample: { width: 30, height: 30, borderRadius: 10, borderWidth: 1 },
});
