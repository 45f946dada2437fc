import type { DialLayout, OverflowBadge, TaskSegment } from '@Types/Dial';
import type { DayEntry } from '@Types/Schedule';

import { createDialLayout, listOverflowBadges } from './layout';

/** Everything that the dial derives from a day's entries. */
export interface DialModel {
  layout: DialLayout;
  badges: readonly OverflowBadge[];
  taskSegments: readonly TaskSegment[];
}

export function createDialModel(entries: readonly DayEntry[]): DialModel {
  const layout = createDialLayout(entries);
  const taskSegments = entries.flatMap(({ task }, index) => {
    const segment = layout.segments[index];
    return segment ? [{ task, segment }] : [];
  });
  return { layout, badges: listOverflowBadges(layout), taskSegments };
}
