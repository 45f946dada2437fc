import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { IconTile } from '@Components/IconTile';
import { Card } from '@Components/Layout/Card';
import { TASK_COLORS } from '@Constants/Colors';
import { SPACING } from '@Constants/Tokens';

const BENEFITS = [
  {
    icon: 'infinite',
    color: TASK_COLORS.Blue,
    title: 'Unlimited tasks',
    detail: 'Plan as far ahead as you like',
  },
  {
    icon: 'repeat',
    color: TASK_COLORS.Teal,
    title: 'Repeating tasks',
    detail: 'Set a routine once',
  },
  {
    icon: 'pie-chart',
    color: TASK_COLORS.Pink,
    title: 'Advanced analytics',
    detail: 'Trends and where your hours go',
  },
  {
    icon: 'color-palette',
    color: TASK_COLORS.Yellow,
    title: 'Custom themes',
    detail: 'Make the dial your own',
  },
] as const;

export function BenefitList({ isUnlocked }: { isUnlocked: boolean }): ReactNode {
  return (
    <Card style={styles.card}>
      {BENEFITS.map(({ icon, color, title, detail }) => (
        <View key={title} accessible style={styles.row}>
          <IconTile name={icon} color={color} />
          <View style={styles.text}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption" tone="mutedText">
              {detail}
            </AppText>
          </View>
          {isUnlocked && <Icon name="checkmark-circle" size={24} tone="accentText" />}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
