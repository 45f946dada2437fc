import type { ReactNode } from 'react';
import { Circle, Path, Text } from 'react-native-svg';

import { DIAL_RADIUS, LABEL_RADIUS, TICK_RADIUS } from '@Constants/Dial';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '@Constants/Time';
import { FONTS } from '@Constants/Tokens';
import { usePalette } from '@Contexts/PaletteContext';
import { usePlannerState } from '@Contexts/StoreProvider';
import { createRadialLinePath } from '@Domain/Dial/paths';
import { getDialPoint } from '@Domain/Dial/polar';
import { selectUse24h } from '@Store/selectors';
import { createRange } from '@Utils/numbers';
import { formatHourLabel } from '@Utils/timeFormat';

import { DialCanvas } from './DialCanvas';

const HOURS = createRange(HOURS_PER_DAY);
const MAJOR_HOURS = [0, 6, 12, 18];

function createTicksPath(hours: readonly number[], length: number): string {
  return hours
    .map((hour) => createRadialLinePath(hour * MINUTES_PER_HOUR, TICK_RADIUS, TICK_RADIUS + length))
    .join('');
}

const MAJOR_TICKS_PATH = createTicksPath(MAJOR_HOURS, 5);
const MINOR_TICKS_PATH =
  createTicksPath(HOURS, 4.5) +
  createTicksPath(
    HOURS.map((hour) => hour + 0.5),
    2,
  );

export function DialFace(): ReactNode {
  const palette = usePalette();
  const use24h = usePlannerState(selectUse24h);
  const fontSize = use24h ? 11.5 : 10.5;

  return (
    <DialCanvas>
      <Circle r={DIAL_RADIUS} fill={palette.face} />
      <Path d={MINOR_TICKS_PATH} stroke={palette.text} strokeOpacity={0.35} strokeLinecap="round" />
      <Path d={MAJOR_TICKS_PATH} stroke={palette.text} strokeWidth={1.75} strokeLinecap="round" />
      {HOURS.map((hour) => {
        const { x, y } = getDialPoint(hour * MINUTES_PER_HOUR, LABEL_RADIUS);
        const isMajor = MAJOR_HOURS.includes(hour);
        return (
          <Text
            key={hour}
            x={x}
            y={y + fontSize * 0.34}
            textAnchor="middle"
            fontFamily={isMajor ? FONTS.semiBold : FONTS.medium}
            fontSize={fontSize}
            fill={isMajor ? palette.text : palette.mutedText}
          >
            {formatHourLabel(hour, use24h)}
          </Text>
        );
      })}
    </DialCanvas>
  );
}
