import { useState } from 'react';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { MIN_TOUCH_TARGET } from '@Constants/Tokens';
import { findDialHit } from '@Domain/Dial/hitTesting';
import { isSegmentVisible } from '@Domain/Dial/layout';
import type { DialModel } from '@Domain/Dial/model';
import { useHaptics } from '@Hooks/useHaptics';
import { useInteractionLock } from '@Hooks/useInteractionLock';
import type { DialHandlers, DragPreview, Point, TaskSegment } from '@Types/Dial';
import type { TimeSlot } from '@Types/Records';

import { useDialGesture } from './useDialGesture';

interface DialInteraction {
  gesture: ComposedGesture;
  preview: SharedValue<DragPreview | null>;
  pointer: SharedValue<Point>;
  /** The segment that shows resize handles. */
  selection: TaskSegment | undefined;
  /** The snapped time of the dragged task; `null` outside a drag. */
  draggedSlot: TimeSlot | null;
}

function findTaskSegment(model: DialModel, taskId: string | null): TaskSegment | undefined {
  return model.taskSegments.find(
    ({ task, segment }) => task.id === taskId && isSegmentVisible(segment),
  );
}

/** Connects the dial's gestures to the selection, the haptics and `handlers`. */
export function useDialInteraction(
  model: DialModel,
  scale: number,
  handlers: DialHandlers,
): DialInteraction {
  const playHaptic = useHaptics();
  const preview = useSharedValue<DragPreview | null>(null);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const [selectedTaskId, setSelectedTaskId] = useState<string | null>(null);
  const [draggedSlot, setDraggedSlot] = useState<TimeSlot | null>(null);
  const [isEditing, setIsEditing] = useState(false);
  useInteractionLock(isEditing);
  const selection = findTaskSegment(model, selectedTaskId);
  const targets = {
    segments: model.layout.segments,
    badges: model.badges,
    targetSize: MIN_TOUCH_TARGET / scale,
  };

  function handleTap(point: Point): void {
    const hit = findDialHit(targets, point);
    const tappedTask =
      hit.kind === 'segment' ? findTaskSegment(model, hit.segment.taskId)?.task : undefined;
    setSelectedTaskId(null);
    if (selection && selection.task !== tappedTask) return;
    if (tappedTask) handlers.onPressTask?.(tappedTask);
    if (hit.kind === 'badge') handlers.onPressOverflow?.();
    if (hit.kind === 'freeTime') handlers.onPressFreeTime?.(hit.startMin);
  }

  function handleDragStart(taskId: string, slot: TimeSlot): void {
    playHaptic('lift');
    setIsEditing(true);
    setSelectedTaskId(taskId);
    setDraggedSlot(slot);
  }

  function handleSnap(slot: TimeSlot): void {
    playHaptic('tick');
    setDraggedSlot(slot);
  }

  async function finishDrag(taskId: string, slot: TimeSlot | null): Promise<void> {
    setDraggedSlot(null);
    const task = findTaskSegment(model, taskId)?.task;
    if (task && slot) {
      // Storing a virtual occurrence gives it a new id.
      const savedTaskId = await handlers.onChangeSlot(task, slot);
      setSelectedTaskId(savedTaskId);
      preview.set(null);
    }
    setIsEditing(false);
  }

  const gesture = useDialGesture({
    layout: model.layout,
    targets,
    selectedSegment: selection?.segment,
    scale,
    preview,
    pointer,
    onTap: handleTap,
    onDragStart: handleDragStart,
    onSnap: handleSnap,
    onDragEnd: (taskId, slot) => void finishDrag(taskId, slot),
  });

  return { gesture, preview, pointer, selection, draggedSlot };
}
