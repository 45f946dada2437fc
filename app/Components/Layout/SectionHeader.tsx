import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@Constants/Tokens';

import { AppText } from '../AppText';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" tone="mutedText">
            {detail}
          </AppText>
        )}
      </View>
      {action !== undefined && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 28, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  // The 44 pt target extends into the gaps above and below, so it does not add height.
  action: { marginVertical: -SPACING.sm },
});
