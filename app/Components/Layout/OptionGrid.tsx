import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGridColumns } from '@Hooks/useGridColumns';

interface OptionGridProps extends PropsWithChildren {
  /** The accessible name of the group. */
  label: string;
  /** Fills the rest of the last row. */
  trailing?: ReactNode;
}

/** A radio group that spans the screen's content width. */
export function OptionGrid({ label, trailing, children }: OptionGridProps): ReactNode {
  const { columnWidth } = useGridColumns();

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: columnWidth }]}>{child}</View>
      ))}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  cell: { alignItems: 'center' },
});
