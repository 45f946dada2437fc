import { createEntries, createTasks } from '@Test/factories';

import { createDialLayout, listOverflowBadges, moveSegment } from './layout';

describe('createDialLayout', () => {
  it.each([
    [0, 2],
    [1, 2],
    [3, 3],
    [6, 4],
  ])('gives %i overlapping tasks %i rings', (taskCount, ringCount) => {
    expect(createDialLayout(createEntries(...createTasks(taskCount))).ringCount).toBe(ringCount);
  });
});

describe('moveSegment', () => {
  it('reassigns the layer of a segment that the moved one now overlaps', () => {
    const layout = createDialLayout(
      createEntries({ id: 'moved', startMin: 540 }, { startMin: 720 }),
    );

    const { segments } = moveSegment(layout, 'moved', { startMin: 690, durationMin: 60 });

    expect(segments.map(({ layerIndex }) => layerIndex)).toEqual([0, 1]);
  });
});

describe('listOverflowBadges', () => {
  it('has no badge for four overlapping tasks', () => {
    expect(listOverflowBadges(createDialLayout(createEntries(...createTasks(4))))).toEqual([]);
  });

  it('counts the hidden tasks of each overlap group separately', () => {
    const layout = createDialLayout(
      createEntries(...createTasks(6), ...createTasks(5, { startMin: 900 })),
    );

    expect(listOverflowBadges(layout)).toEqual([
      { minuteOfDay: 570, hiddenCount: 2 },
      { minuteOfDay: 930, hiddenCount: 1 },
    ]);
  });
});
