import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DIAL_SIZE } from '@Constants/Dial';
import { createDialModel } from '@Domain/Dial/model';
import { crossesMidnight } from '@Domain/timeSlots';
import type { DialHandlers } from '@Types/Dial';
import type { DayEntry } from '@Types/Schedule';

import { DialTracks } from './DialTracks';
import { DragLabel } from './DragLabel';
import { OverflowBadgeView } from './OverflowBadgeView';
import { ResizeHandle } from './ResizeHandle';
import { SegmentAccessibilityView } from './SegmentAccessibilityView';
import { SegmentLayer } from './SegmentLayer';
import { type SaveAnimation, useDialEntrance } from './useDialEntrance';
import { useDialInteraction } from './useDialInteraction';

export interface DialContentProps extends PropsWithChildren {
  /** The width and height in points. */
  size: number;
  entries: readonly DayEntry[];
  handlers: DialHandlers;
  saveAnimation?: SaveAnimation;
}

/** The interactive layers of one date. `children` are drawn above the segments. */
export function DialContent({
  size,
  entries,
  handlers,
  saveAnimation,
  children,
}: DialContentProps): ReactNode {
  const scale = size / DIAL_SIZE;
  const model = createDialModel(entries);
  const { gesture, preview, pointer, selection, draggedSlot } = useDialInteraction(
    model,
    scale,
    handlers,
  );
  const entrance = useDialEntrance(saveAnimation);
  const motion = { ...entrance, preview };

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <DialTracks ringCount={model.layout.ringCount} preview={preview} />
        <SegmentLayer
          taskSegments={model.taskSegments}
          selection={selection}
          scale={scale}
          motion={motion}
        />
        {children}
        {model.taskSegments.map(({ task, segment }) => (
          <SegmentAccessibilityView
            key={task.id}
            task={task}
            segment={segment}
            scale={scale}
            handlers={handlers}
          />
        ))}
        {model.badges.map((badge) => (
          <OverflowBadgeView
            key={badge.minuteOfDay}
            {...badge}
            scale={scale}
            onActivate={handlers.onPressOverflow}
          />
        ))}
        {selection && (
          <View key={selection.task.id} style={styles.handles}>
            <ResizeHandle edge="start" segment={selection.segment} scale={scale} motion={motion} />
            {!crossesMidnight(selection.task) && (
              <ResizeHandle edge="end" segment={selection.segment} scale={scale} motion={motion} />
            )}
          </View>
        )}
        {draggedSlot && <DragLabel slot={draggedSlot} pointer={pointer} scale={scale} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handles: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
