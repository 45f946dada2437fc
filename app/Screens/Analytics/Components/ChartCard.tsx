import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { SPACING } from '@Constants/Tokens';

interface ChartCardProps extends PropsWithChildren {
  title: string;
  accessory: ReactNode;
}

export function ChartCard({ title, accessory, children }: ChartCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: 14 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
});
