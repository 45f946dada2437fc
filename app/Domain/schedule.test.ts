import {
  createEntries,
  createSeries,
  createTask,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '@Test/factories';

import { calculateDayTotals, createSchedule, listDayEntries } from './schedule';

describe('listDayEntries', () => {
  it('gives a task from 23:00 to 1:00 one entry on each date', () => {
    const task = createTask({ startMin: 1380, durationMin: 120 });
    const schedule = createSchedule({ tasks: [task], series: [] });

    expect([TODAY, TOMORROW].flatMap((date) => listDayEntries(schedule, date))).toEqual([
      { task, startMin: 1380, endMin: 1440, isContinuation: false },
      { task, startMin: 0, endMin: 60, isContinuation: true },
    ]);
  });

  it('has no continuation for a task that ends at midnight', () => {
    expect(createEntries({ date: YESTERDAY, startMin: 1380, durationMin: 60 })).toEqual([]);
  });

  it('continues the last occurrence of an overnight series past its end date', () => {
    const series = createSeries({ endDate: YESTERDAY }, { startMin: 1140, durationMin: 720 });

    expect(listDayEntries(createSchedule({ tasks: [], series: [series] }), TODAY)).toMatchObject([
      { endMin: 420, isContinuation: true },
    ]);
  });
});

describe('calculateDayTotals', () => {
  it('counts the whole duration of a task on its own date only', () => {
    const entries = createEntries(
      { date: YESTERDAY, startMin: 1380, durationMin: 300 },
      { startMin: 1380, durationMin: 120 },
    );

    expect(calculateDayTotals(entries)).toMatchObject({ taskCount: 1, plannedMin: 120 });
  });
});
