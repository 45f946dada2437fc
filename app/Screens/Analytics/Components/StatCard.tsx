import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { FieldLabel } from '@Components/Layout/FieldLabel';
import { SPACING } from '@Constants/Tokens';

interface StatCardProps {
  label: string;
  value: ReactNode;
  detail?: string;
}

export function StatCard({ label, value, detail }: StatCardProps): ReactNode {
  return (
    <Card accessible testID={`stat-${label}`} style={styles.card}>
      <FieldLabel>{label}</FieldLabel>
      <AppText variant="title">{value}</AppText>
      {detail !== undefined && <FieldLabel>{detail}</FieldLabel>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.md },
});
