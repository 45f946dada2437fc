import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, SPACING } from '@Constants/Tokens';

/** Equal columns that wrap when large text makes one of them wider. */
export function StatRow({ children }: PropsWithChildren): ReactNode {
  const rowWidth = useSafeAreaFrame().width - 2 * SCREEN_MARGIN;
  const minWidth = Math.floor((rowWidth + SPACING.sm) / Children.count(children)) - SPACING.sm;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (
        <View style={[styles.column, { minWidth }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { flexGrow: 1, maxWidth: '100%' },
});
