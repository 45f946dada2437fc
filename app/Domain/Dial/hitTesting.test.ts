import { createHitTargets, createTasks } from '@Test/factories';

import { findDialHit, findHandleEdge } from './hitTesting';
import { getDialPoint } from './polar';

describe('findDialHit', () => {
  it('prefers the badge to the segment under it', () => {
    expect(findDialHit(createHitTargets(...createTasks(5)), getDialPoint(570, 142))).toEqual({
      kind: 'badge',
    });
  });

  it('prefers the segment under the point to a nearby short one', () => {
    const targets = createHitTargets(
      { startMin: 535, durationMin: 5 },
      { id: 'long', durationMin: 180 },
    );

    expect(findDialHit(targets, getDialPoint(545, 132))).toMatchObject({
      segment: { taskId: 'long' },
    });
  });

  it('enlarges the target of the nearest short segment', () => {
    const targets = createHitTargets(
      { startMin: 540, durationMin: 5 },
      { id: 'near', startMin: 580, durationMin: 5 },
    );

    expect(findDialHit(targets, getDialPoint(570, 132))).toMatchObject({
      segment: { taskId: 'near' },
    });
  });

  it.each([
    [852, 855],
    [841, 840],
    [1438, 1425],
  ])('reports free time at minute %i as starting at %i', (minuteOfDay, startMin) => {
    expect(findDialHit(createHitTargets(), getDialPoint(minuteOfDay, 132))).toEqual({
      kind: 'freeTime',
      startMin,
    });
  });

  it('reports nothing in the centre', () => {
    expect(findDialHit(createHitTargets(), { x: 10, y: 10 })).toEqual({ kind: 'none' });
  });
});

describe('findHandleEdge', () => {
  it.each([
    [520, 'start'],
    [547, undefined],
    [575, 'end'],
    [700, undefined],
  ])('at minute %i near 9:00–9:15 finds %s', (minuteOfDay, expectedEdge) => {
    const [segment] = createHitTargets({ durationMin: 15 }).segments;

    expect(findHandleEdge(segment, getDialPoint(minuteOfDay, 132), 44)).toBe(expectedEdge);
  });

  it('has no handle at an end that is clipped at midnight', () => {
    const [segment] = createHitTargets({ startMin: 1320, durationMin: 240 }).segments;

    expect(findHandleEdge(segment, getDialPoint(20, 132), 44)).toBeUndefined();
  });
});
