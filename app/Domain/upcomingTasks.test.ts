import { createEntries, YESTERDAY } from '@Test/factories';

import { findNextEntry, getRemainingMinutes } from './upcomingTasks';

describe('findNextEntry', () => {
  it('skips running and done tasks when a later one exists', () => {
    const entries = createEntries(
      { startMin: 540 },
      { startMin: 600, done: true },
      { id: 'next', startMin: 720 },
    );

    expect(findNextEntry(entries, 555)?.task.id).toBe('next');
  });

  it('returns the running task when nothing follows it', () => {
    expect(findNextEntry(createEntries({ id: 'running' }), 555)?.task.id).toBe('running');
  });

  it('prefers the first own task of another date to a continuation', () => {
    const entries = createEntries(
      { date: YESTERDAY, startMin: 1380, durationMin: 300 },
      { id: 'first' },
    );

    expect(findNextEntry(entries, undefined)?.task.id).toBe('first');
  });
});

describe('getRemainingMinutes', () => {
  it('includes the part after midnight', () => {
    expect(getRemainingMinutes(createEntries({ startMin: 1140, durationMin: 720 })[0], 1380)).toBe(
      480,
    );
  });

  it('counts to the end of a continuation', () => {
    expect(
      getRemainingMinutes(
        createEntries({ date: YESTERDAY, startMin: 1140, durationMin: 720 })[0],
        60,
      ),
    ).toBe(360);
  });
});
