import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { MINUTES_PER_DAY } from '@Constants/Time';
import { SPACING } from '@Constants/Tokens';
import type { Category } from '@Domain/Analytics/distribution';

import { DonutSlice } from './DonutSlice';

const OUTER_RADIUS = 66;
const INNER_RADIUS = 44;
const SIZE = 2 * OUTER_RADIUS;

type Slice = Pick<Category, 'color' | 'plannedMin'>;

interface DonutChartProps extends PropsWithChildren {
  slices: readonly Slice[];
  center: ReactNode;
}

function sumMinutes(slices: readonly Slice[]): number {
  return slices.reduce((sum, slice) => sum + slice.plannedMin, 0);
}

/** `children` are the legend, which is also the chart's text alternative. */
export function DonutChart({ slices, center, children }: DonutChartProps): ReactNode {
  // The sector geometry is the dial's, so a full turn is one day of minutes.
  function getBoundary(sliceCount: number): number {
    return (MINUTES_PER_DAY * sumMinutes(slices.slice(0, sliceCount))) / sumMinutes(slices);
  }

  return (
    <View style={styles.row}>
      <View>
        <Svg
          aria-hidden
          width={SIZE}
          height={SIZE}
          viewBox={`${-OUTER_RADIUS} ${-OUTER_RADIUS} ${SIZE} ${SIZE}`}
        >
          {slices.map(({ color }, index) => (
            <DonutSlice
              key={index}
              color={color}
              startMin={getBoundary(index)}
              endMin={getBoundary(index + 1)}
              innerRadius={INNER_RADIUS}
              outerRadius={OUTER_RADIUS}
            />
          ))}
        </Svg>
        <View style={styles.center}>{center}</View>
      </View>
      <View style={styles.legend}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  center: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  legend: { flexGrow: 1, maxWidth: '100%', gap: SPACING.sm },
});
