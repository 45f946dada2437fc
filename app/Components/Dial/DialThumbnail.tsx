import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { DIAL_RADIUS, TICK_RADIUS } from '@Constants/Dial';
import { ILLUSTRATION_MINUTE, ILLUSTRATION_TASKS } from '@Constants/IllustrationTasks';
import { usePalette } from '@Contexts/PaletteContext';
import { listIllustrationEntries } from '@Domain/Dial/illustration';
import { createDialModel } from '@Domain/Dial/model';
import { createRadialLinePath, createSectorPath } from '@Domain/Dial/paths';
import { getDialPoint } from '@Domain/Dial/polar';
import { createTracksPath } from '@Domain/Dial/tracks';

import { DialCanvas } from './DialCanvas';

/** A static dial without text, in the colours of the nearest `PaletteContext`. */
export function DialThumbnail({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  const { layout, taskSegments } = createDialModel(listIllustrationEntries(ILLUSTRATION_TASKS));
  const tip = getDialPoint(ILLUSTRATION_MINUTE, TICK_RADIUS);

  return (
    <View style={{ width: size, height: size }}>
      <DialCanvas>
        <Circle r={DIAL_RADIUS} fill={palette.face} />
        <Path d={createTracksPath(layout.ringCount)} fill={palette.track} />
        {taskSegments.map(({ task, segment }) => (
          <Path key={task.id} d={createSectorPath(segment)} fill={task.colorHex} />
        ))}
        <Path
          d={createRadialLinePath(ILLUSTRATION_MINUTE, 0, TICK_RADIUS)}
          stroke={palette.accent}
          strokeWidth={10}
          strokeLinecap="round"
        />
        <Circle
          cx={tip.x}
          cy={tip.y}
          r={9}
          fill={palette.accent}
          stroke={palette.text}
          strokeWidth={4}
        />
      </DialCanvas>
    </View>
  );
}
