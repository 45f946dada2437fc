import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { DialCanvas } from '@Components/Dial/DialCanvas';
import { getPositionStyle } from '@Components/Dial/dialPosition';
import { PreviewDial } from '@Components/Dial/PreviewDial';
import { Icon } from '@Components/Icon';
import { TASK_COLORS } from '@Constants/Colors';
import { DIAL_SIZE, MIN_RING_COUNT } from '@Constants/Dial';
import { RADIUS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { getRing } from '@Domain/Dial/layout';
import { createArcPath, createSectorPath } from '@Domain/Dial/paths';
import { getDialPoint, getMiddleRadius } from '@Domain/Dial/polar';

const TUTORIAL_TASKS = [
  {
    title: 'Deep work',
    startMin: 540,
    durationMin: 210,
    colorHex: TASK_COLORS.Blue,
    iconKey: 'work',
  },
  { title: 'Gym', startMin: 870, durationMin: 120, colorHex: TASK_COLORS.Red, iconKey: 'exercise' },
];
const OUTER_RING = getRing(0, MIN_RING_COUNT);
const TRAIL_PATH = createArcPath(1010, 1180, getMiddleRadius(OUTER_RING));
const DESTINATION_PATH = createSectorPath({ startMin: 1200, endMin: 1320, ...OUTER_RING });
const HAND_POINT = getDialPoint(930, OUTER_RING.innerRadius - 14);

/** A working dial with a hint that shows where to drag one of its tasks. */
export function DragTutorial({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  const scale = size / DIAL_SIZE;
  return (
    <PreviewDial size={size} initialTasks={TUTORIAL_TASKS}>
      <DialCanvas>
        <Path
          d={TRAIL_PATH}
          fill="none"
          stroke={palette.text}
          strokeWidth={4}
          strokeLinecap="round"
          strokeDasharray="0.1 12"
        />
        <Path
          d={DESTINATION_PATH}
          fill={TASK_COLORS.Red}
          fillOpacity={0.2}
          stroke={TASK_COLORS.Red}
          strokeWidth={2}
          strokeDasharray="6 5"
        />
      </DialCanvas>
      <View
        style={[
          getPositionStyle(HAND_POINT, scale, 40 * scale),
          styles.hand,
          { backgroundColor: palette.text },
        ]}
      >
        <Icon name="hand-left" size={22 * scale} color={palette.background} />
      </View>
    </PreviewDial>
  );
}

const styles = StyleSheet.create({
  hand: { borderRadius: RADIUS.pill, pointerEvents: 'none' },
});
