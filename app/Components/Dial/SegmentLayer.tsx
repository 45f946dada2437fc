import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@Contexts/PaletteContext';
import { layOutSegmentLabel } from '@Domain/Dial/segmentLabel';
import type { TaskSegment } from '@Types/Dial';
import { getTaskIcon } from '@Utils/taskDisplay';

import { DialCanvas } from './DialCanvas';
import { getSegmentColors } from './segmentColors';
import { SegmentGlow } from './SegmentGlow';
import { SegmentIcon } from './SegmentIcon';
import { SegmentShape } from './SegmentShape';
import type { DialMotion } from './useSegmentFrame';

interface SegmentLayerProps {
  taskSegments: readonly TaskSegment[];
  selection: TaskSegment | undefined;
  scale: number;
  motion: DialMotion;
}

export function SegmentLayer({
  taskSegments,
  selection,
  scale,
  motion,
}: SegmentLayerProps): ReactNode {
  const palette = usePalette();
  const items = taskSegments.map(({ task, segment }) => ({
    task,
    segment,
    colors: getSegmentColors(task, palette),
    label: layOutSegmentLabel(segment, task.title),
  }));

  return (
    <>
      <DialCanvas>
        {selection && (
          <SegmentGlow
            key={selection.task.id}
            segment={selection.segment}
            color={selection.task.colorHex}
            motion={motion}
          />
        )}
        {items.map(({ task, segment, colors, label }) => (
          <SegmentShape
            key={task.id}
            segment={segment}
            colors={colors}
            title={label.title}
            motion={motion}
          />
        ))}
      </DialCanvas>
      <View style={styles.icons}>
        {items.map(({ task, segment, colors, label }) => (
          <SegmentIcon
            key={task.id}
            segment={segment}
            name={task.done ? 'checkmark-circle' : getTaskIcon(task.iconKey).name}
            color={colors.content}
            offsetMin={label.iconOffsetMin}
            scale={scale}
            motion={motion}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  icons: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
