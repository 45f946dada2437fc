import * as fc from 'fast-check';
import * as v from 'valibot';

import { PROPERTY_OPTIONS, slotArbitrary } from '@Test/arbitraries';
import { createHitTargets, createTask, YESTERDAY } from '@Test/factories';
import type { TimeSlot } from '@Types/Records';

import { taskSchema } from '../recordSchemas';
import { startLongPressDrag, updateDrag } from './drag';
import { getDialPoint } from './polar';
import { adjustSlot } from './slotAdjustment';

/** Presses the selected task, or its handle, at the first minute and moves through the others. */
function dragThroughMinutes(slot: TimeSlot, ...minutes: number[]) {
  const targets = createHitTargets(slot);
  const [firstPoint, ...points] = minutes.map((minute) => getDialPoint(minute, 132));
  return points.reduce(updateDrag, startLongPressDrag(targets, targets.segments[0], firstPoint)!)
    .slot;
}

describe('moving a segment', () => {
  it('keeps its offset from the pointer and snaps to 5 minutes', () => {
    expect(dragThroughMinutes({ startMin: 540, durationMin: 90 }, 600, 722)).toEqual({
      startMin: 660,
      durationMin: 90,
    });
  });

  it('stops at midnight with its duration unchanged', () => {
    expect(dragThroughMinutes({ startMin: 1320, durationMin: 90 }, 1350, 1410)).toEqual({
      startMin: 1350,
      durationMin: 90,
    });
  });

  it('stays at the limit when the pointer passes the top of the dial', () => {
    expect(dragThroughMinutes({ startMin: 1320, durationMin: 90 }, 1350, 60, 300).startMin).toBe(
      1350,
    );
  });

  it('lets an overnight task start as late as 23:55', () => {
    expect(dragThroughMinutes({ startMin: 1380, durationMin: 120 }, 1400, 120).startMin).toBe(1435);
  });

  it('ignores movement within the touch slop', () => {
    expect(dragThroughMinutes({ startMin: 547, durationMin: 60 }, 570, 575).startMin).toBe(547);
  });

  it('restores an unsnapped start when the pointer returns', () => {
    expect(dragThroughMinutes({ startMin: 547, durationMin: 60 }, 570, 700, 571).startMin).toBe(
      547,
    );
  });

  it('starts on a neighbour that lies under a handle of the selected segment', () => {
    const targets = createHitTargets(
      { durationMin: 30 },
      { id: 'neighbour', startMin: 600, durationMin: 15 },
    );

    expect(startLongPressDrag(targets, targets.segments[0], getDialPoint(607, 132))).toMatchObject({
      taskId: 'neighbour',
      mode: 'move',
    });
  });

  it('does not start on a continuation', () => {
    const targets = createHitTargets({ date: YESTERDAY, startMin: 1380, durationMin: 240 });

    expect(startLongPressDrag(targets, undefined, getDialPoint(60, 132))).toBeNull();
  });
});

describe('resizing a segment', () => {
  it('keeps the end when the start handle moves', () => {
    expect(dragThroughMinutes({ startMin: 540, durationMin: 60 }, 520, 490)).toEqual({
      startMin: 510,
      durationMin: 90,
    });
  });

  it('stops at 5 minutes', () => {
    expect(dragThroughMinutes({ startMin: 540, durationMin: 60 }, 620, 400)).toEqual({
      startMin: 540,
      durationMin: 5,
    });
  });
});

it('adjusts any slot to one that can be stored', () => {
  fc.assert(
    fc.property(
      slotArbitrary,
      fc.constantFrom('move', 'start', 'end'),
      fc.integer({ min: -3000, max: 3000 }),
      (slot, mode, offsetMin) => {
        expect(v.is(taskSchema, createTask(adjustSlot(slot, mode, offsetMin)))).toBe(true);
      },
    ),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});
