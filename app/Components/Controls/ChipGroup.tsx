import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export function ChipGroup(viewProps: Omit<ViewProps, 'style'>): ReactNode {
  return <View role="radiogroup" {...viewProps} style={styles.group} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
