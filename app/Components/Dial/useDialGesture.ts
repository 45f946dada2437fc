import { type ComposedGesture, Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LONG_PRESS_DURATION_MS } from '@Constants/Dial';
import { type DragState, startHandleDrag, startLongPressDrag, updateDrag } from '@Domain/Dial/drag';
import type { HitTargets } from '@Domain/Dial/hitTesting';
import { moveSegment } from '@Domain/Dial/layout';
import { areSlotsEqual } from '@Domain/timeSlots';
import type { DialLayout, DragPreview, Point, Segment } from '@Types/Dial';
import type { TimeSlot } from '@Types/Records';

import { convertToDialPoint } from './dialPosition';

const MAX_TAP_DISTANCE = 10;
/** Less than the scroll view's touch slop, so that a handle drag wins over a scroll. */
const HANDLE_ACTIVATION_DISTANCE = 3;

/** The callbacks run on the JavaScript thread. */
interface DialGestureOptions {
  layout: DialLayout;
  targets: HitTargets;
  selectedSegment: Segment | undefined;
  scale: number;
  preview: SharedValue<DragPreview | null>;
  pointer: SharedValue<Point>;
  onTap: (point: Point) => void;
  onDragStart: (taskId: string, slot: TimeSlot) => void;
  onSnap: (slot: TimeSlot) => void;
  /** `slot` is `null` if the drag was cancelled or changed nothing. */
  onDragEnd: (taskId: string, slot: TimeSlot | null) => void;
}

function createDragGesture(
  options: DialGestureOptions,
  drag: SharedValue<DragState | null>,
  startDrag: typeof startHandleDrag,
): PanGesture {
  const {
    layout,
    targets,
    selectedSegment,
    scale,
    preview,
    pointer,
    onDragStart,
    onSnap,
    onDragEnd,
  } = options;

  function showPreview({ taskId, slot }: DragState, isLifted: boolean): void {
    'worklet';
    preview.set({ ...moveSegment(layout, taskId, slot), taskId, isLifted });
  }

  return Gesture.Pan()
    .maxPointers(1)
    .onTouchesDown(({ allTouches }, stateManager) => {
      // Failing early leaves a touch on free time to the tap gesture and the scroll view.
      const touch = allTouches[0];
      if (touch && !startDrag(targets, selectedSegment, convertToDialPoint(touch, scale))) {
        stateManager.fail();
      }
    })
    .onBegin((event) => pointer.set(convertToDialPoint(event, scale)))
    .onStart(() => {
      const initialDrag = startDrag(targets, selectedSegment, pointer.get());
      drag.set(initialDrag);
      if (!initialDrag) return;
      showPreview(initialDrag, true);
      scheduleOnRN(onDragStart, initialDrag.taskId, initialDrag.slot);
    })
    .onUpdate((event) => {
      const previousDrag = drag.get();
      if (!previousDrag) return;
      pointer.set(convertToDialPoint(event, scale));
      const nextDrag = updateDrag(previousDrag, pointer.get());
      drag.set(nextDrag);
      if (areSlotsEqual(nextDrag.slot, previousDrag.slot)) return;
      showPreview(nextDrag, true);
      scheduleOnRN(onSnap, nextDrag.slot);
    })
    .onEnd((_event, isCompleted) => {
      const finalDrag = drag.get();
      if (!finalDrag) return;
      drag.set(null);
      const isDropped = isCompleted && !areSlotsEqual(finalDrag.slot, finalDrag.originalSlot);
      if (isDropped) showPreview(finalDrag, false);
      else preview.set(null);
      scheduleOnRN(onDragEnd, finalDrag.taskId, isDropped ? finalDrag.slot : null);
    });
}

/** Returns the dial's tap, move and resize gestures. A drag updates `preview` on the UI thread. */
export function useDialGesture(options: DialGestureOptions): ComposedGesture {
  const { scale, onTap } = options;
  const drag = useSharedValue<DragState | null>(null);

  return Gesture.Race(
    createDragGesture(options, drag, startHandleDrag)
      .minDistance(HANDLE_ACTIVATION_DISTANCE)
      .withTestId('dial-resize'),
    createDragGesture(options, drag, startLongPressDrag)
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .withTestId('dial-drag'),
    Gesture.Tap()
      .maxDistance(MAX_TAP_DISTANCE)
      .onEnd((event, isCompleted) => {
        if (isCompleted) scheduleOnRN(onTap, convertToDialPoint(event, scale));
      })
      .withTestId('dial-tap'),
  );
}
