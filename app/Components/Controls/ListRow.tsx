import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@Constants/Tokens';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  leading?: ReactNode;
  /** Shown directly after the label. */
  badge?: ReactNode;
  /** The current choice, shown with a chevron. */
  value?: string;
  trailing?: ReactNode;
}

export function ListRow({
  label,
  leading,
  badge,
  value,
  trailing,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const hasValue = value !== undefined;
  return (
    <Touchable
      aria-label={hasValue ? `${label}, ${value}` : label}
      {...touchableProps}
      style={[styles.row, style]}
    >
      {leading}
      <View style={[styles.line, styles.text]}>
        <View style={[styles.line, styles.label]}>
          <AppText style={styles.label}>{label}</AppText>
          {badge}
        </View>
        {hasValue && (
          <AppText variant="label" tone="mutedText" style={styles.label}>
            {value}
          </AppText>
        )}
      </View>
      {hasValue && <Icon name="chevron-forward" size={18} tone="mutedText" />}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  text: { flex: 1, justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
