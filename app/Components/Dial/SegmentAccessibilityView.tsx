import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';

import { MIN_TOUCH_TARGET } from '@Constants/Tokens';
import { usePlannerState } from '@Contexts/StoreProvider';
import { getDialPoint, getMiddleMinute, getMiddleRadius } from '@Domain/Dial/polar';
import { adjustSlot } from '@Domain/Dial/slotAdjustment';
import { areSlotsEqual } from '@Domain/timeSlots';
import { selectUse24h } from '@Store/selectors';
import type { DialHandlers, TaskSegment } from '@Types/Dial';
import { formatTaskLabel } from '@Utils/taskDisplay';

import { getPositionStyle } from './dialPosition';

const ADJUSTMENTS = [
  { name: 'earlier', label: '15 minutes earlier', mode: 'move', offsetMin: -15 },
  { name: 'later', label: '15 minutes later', mode: 'move', offsetMin: 15 },
  { name: 'longer', label: '15 minutes longer', mode: 'end', offsetMin: 15 },
  { name: 'shorter', label: '15 minutes shorter', mode: 'end', offsetMin: -15 },
] as const;

const CONTINUATION_ACTIONS = [{ name: 'activate' }];
const SEGMENT_ACTIONS = [
  ...CONTINUATION_ACTIONS,
  ...ADJUSTMENTS.map(({ name, label }) => ({ name, label })),
];

interface SegmentAccessibilityViewProps extends TaskSegment {
  scale: number;
  handlers: DialHandlers;
}

/** Represents a segment to screen readers, which cannot focus an SVG path. */
export function SegmentAccessibilityView({
  task,
  segment,
  scale,
  handlers,
}: SegmentAccessibilityViewProps): ReactNode {
  const use24h = usePlannerState(selectUse24h);
  const center = getDialPoint(getMiddleMinute(segment), getMiddleRadius(segment));

  async function handleAction({ nativeEvent }: AccessibilityActionEvent): Promise<void> {
    const adjustment = ADJUSTMENTS.find(({ name }) => name === nativeEvent.actionName);
    if (!adjustment) return handlers.onPressTask?.(task);
    const slot = adjustSlot(segment.slot, adjustment.mode, adjustment.offsetMin);
    if (!areSlotsEqual(slot, segment.slot)) await handlers.onChangeSlot(task, slot);
  }

  return (
    <View
      accessible
      role="button"
      aria-label={formatTaskLabel(task, use24h)}
      aria-valuetext={task.done ? 'Done' : undefined}
      accessibilityActions={segment.isContinuation ? CONTINUATION_ACTIONS : SEGMENT_ACTIONS}
      onAccessibilityAction={handleAction}
      onAccessibilityTap={() => handlers.onPressTask?.(task)}
      style={getPositionStyle(center, scale, MIN_TOUCH_TARGET)}
    />
  );
}
