import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import { BAND_INNER_RADIUS, TICK_RADIUS } from '@Constants/Dial';
import { usePalette } from '@Contexts/PaletteContext';
import { createRadialLinePath } from '@Domain/Dial/paths';
import { getDialPoint } from '@Domain/Dial/polar';

import { DialCanvas } from './DialCanvas';

export function NowHand({ minuteOfDay }: { minuteOfDay: number }): ReactNode {
  const palette = usePalette();
  const path = createRadialLinePath(minuteOfDay, BAND_INNER_RADIUS - 1, TICK_RADIUS);
  const tip = getDialPoint(minuteOfDay, TICK_RADIUS);

  return (
    <DialCanvas>
      <Path d={path} stroke={palette.face} strokeWidth={5} strokeLinecap="round" />
      <Path
        testID="now-hand"
        d={path}
        stroke={palette.text}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <Circle
        cx={tip.x}
        cy={tip.y}
        r={5}
        fill={palette.accent}
        stroke={palette.text}
        strokeWidth={2}
      />
    </DialCanvas>
  );
}
