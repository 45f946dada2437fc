import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getPositionStyle } from '@Components/Dial/dialPosition';
import { PreviewDial } from '@Components/Dial/PreviewDial';
import { IconTile } from '@Components/IconTile';
import { TASK_COLORS } from '@Constants/Colors';
import { DIAL_SIZE } from '@Constants/Dial';
import { MIN_TOUCH_TARGET } from '@Constants/Tokens';
import { getDialPoint } from '@Domain/Dial/polar';

const IMPORTED_TASKS = [
  {
    title: 'Flight',
    startMin: 300,
    durationMin: 180,
    colorHex: TASK_COLORS.Orange,
    iconKey: 'travel',
  },
  {
    title: 'Workshop',
    startMin: 570,
    durationMin: 210,
    colorHex: TASK_COLORS.Sky,
    iconKey: 'planning',
  },
  {
    title: 'Dentist',
    startMin: 840,
    durationMin: 60,
    colorHex: TASK_COLORS.Green,
    iconKey: 'health',
  },
  {
    title: 'Team call',
    startMin: 930,
    durationMin: 90,
    colorHex: TASK_COLORS.Sky,
    iconKey: 'planning',
  },
  {
    title: 'Choir',
    startMin: 1140,
    durationMin: 165,
    colorHex: TASK_COLORS.Purple,
    iconKey: 'music',
  },
];
const FEATURE_TILES = [
  { icon: 'calendar', color: TASK_COLORS.Sky, minuteOfDay: 1260, rotate: '-10deg' },
  { icon: 'stats-chart', color: TASK_COLORS.Yellow, minuteOfDay: 180, rotate: '10deg' },
  { icon: 'lock-closed', color: TASK_COLORS.Green, minuteOfDay: 540, rotate: '-8deg' },
] as const;
const TILE_RADIUS = 220;

export function ImportIllustration({ size }: { size: number }): ReactNode {
  const scale = size / DIAL_SIZE;
  return (
    <PreviewDial size={size} initialTasks={IMPORTED_TASKS}>
      {FEATURE_TILES.map(({ icon, color, minuteOfDay, rotate }) => (
        <View
          key={icon}
          style={[
            getPositionStyle(getDialPoint(minuteOfDay, TILE_RADIUS), scale, MIN_TOUCH_TARGET),
            { transform: [{ scale: 1.2 * scale }, { rotate }] },
          ]}
        >
          <IconTile name={icon} color={color} />
        </View>
      ))}
    </PreviewDial>
  );
}
