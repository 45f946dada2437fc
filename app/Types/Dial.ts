import type { TimeSlot } from './Records';
import type { Interval, PlannedTask } from './Schedule';

/** In dial units, relative to the centre of the dial. */
export interface Point {
  x: number;
  y: number;
}

export interface Ring {
  innerRadius: number;
  outerRadius: number;
}

export interface Sector extends Interval, Ring {}

export interface SegmentLayout extends Sector {
  /** `MAX_LAYER_COUNT` or more for a segment that the overflow badge represents. */
  layerIndex: number;
}

/** A day entry reduced to what the UI thread needs. */
export interface Segment extends SegmentLayout {
  taskId: string;
  /** The time of the whole task, which may extend beyond this date. */
  slot: TimeSlot;
  isContinuation: boolean;
}

export interface TaskSegment {
  task: PlannedTask;
  segment: Segment;
}

export interface OverflowBadge {
  minuteOfDay: number;
  hiddenCount: number;
}

export interface DialLayout {
  ringCount: number;
  segments: readonly Segment[];
}

export type SegmentEdge = 'start' | 'end';

/** The layout as it would be if the dragged segment were dropped now. */
export interface DragPreview extends DialLayout {
  taskId: string;
  /** False after the drop, while the change awaits confirmation. */
  isLifted: boolean;
}

export interface DialHandlers {
  onPressTask?: (task: PlannedTask) => void;
  onPressFreeTime?: (startMin: number) => void;
  onPressOverflow?: () => void;
  /** Resolves to the id that the task has afterwards. The segment stays at `slot` until then. */
  onChangeSlot: (task: PlannedTask, slot: TimeSlot) => Promise<string>;
}
