import { createTask, TODAY, TOMORROW } from '@Test/factories';
import type { Task } from '@Types/Records';

import { findNextFreeHour } from './nextFreeHour';
import { createSchedule } from './schedule';

function findHour(
  date: string,
  currentMinute: number,
  taskOverrides: Partial<Task>[] = [],
  durationMin = 60,
) {
  const schedule = createSchedule({ tasks: taskOverrides.map(createTask), series: [] });
  return findNextFreeHour(schedule, {
    date,
    durationMin,
    now: { date: TODAY, minuteOfDay: currentMinute },
  });
}

describe('findNextFreeHour', () => {
  it('searches today from the next whole hour', () => {
    expect(findHour(TODAY, 555).minuteOfDay).toBe(600);
  });

  it('searches another date from 9:00', () => {
    expect(findHour(TOMORROW, 900).minuteOfDay).toBe(540);
  });

  it('skips each hour that overlaps a task', () => {
    expect(findHour(TODAY, 555, [{ startMin: 630 }]).minuteOfDay).toBe(720);
  });

  it('returns the first hour searched when none is free', () => {
    expect(findHour(TODAY, 555, [{ startMin: 0, durationMin: 1440 }]).minuteOfDay).toBe(600);
  });

  it('counts an overlap with a task on the next date', () => {
    expect(
      findHour(TODAY, 1300, [{ startMin: 1320 }, { date: TOMORROW, startMin: 0 }], 120).minuteOfDay,
    ).toBe(1320);
  });

  it('starts at 0:00 tomorrow after 23:00', () => {
    expect(findHour(TODAY, 1381)).toEqual({ date: TOMORROW, minuteOfDay: 0 });
  });
});
