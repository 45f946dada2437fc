import { TASK_ICONS } from '@Constants/TaskIcons';
import { createSeries, createTask, TODAY } from '@Test/factories';
import type { RecurrenceSeries, Task } from '@Types/Records';

import { createSchedule } from '../schedule';
import type { PeriodUnit } from './periods';
import { createReport, formatCompletionRate } from './report';

function reportTasks(
  taskOverrides: Partial<Task>[],
  unit: PeriodUnit = 'day',
  series: RecurrenceSeries[] = [],
) {
  return createReport(
    createSchedule({ tasks: taskOverrides.map(createTask), series }),
    { unit, date: TODAY },
    1,
  );
}

describe('totals', () => {
  it('counts virtual occurrences as planned but not completed', () => {
    expect(reportTasks([], 'week', [createSeries({ rule: 'weekdays' })]).totals).toEqual({
      taskCount: 5,
      doneCount: 0,
      plannedMin: 300,
      completedMin: 0,
    });
  });

  it('bases the completion rate on counts, not hours', () => {
    expect(formatCompletionRate(reportTasks([{ done: true }, { durationMin: 600 }]).totals)).toBe(
      '50%',
    );
  });

  it('has no completion rate without tasks', () => {
    expect(formatCompletionRate(reportTasks([]).totals)).toBe('—');
  });
});

describe('the busiest hour', () => {
  it('is the clock hour with the most planned minutes', () => {
    expect(
      reportTasks([{ startMin: 570 }, { startMin: 600, durationMin: 45 }]).busiestHour,
    ).toEqual({ hour: 10, plannedMin: 75 });
  });

  it('is the earliest of a tie, including hours after midnight', () => {
    expect(reportTasks([{ startMin: 1380, durationMin: 120 }]).busiestHour?.hour).toBe(0);
  });
});

describe('the trend', () => {
  it.each([
    ['day', '2027-01-07', '2027-01-13'],
    ['week', '2027-01-11', '2027-01-17'],
    ['month', '2027-01-02', '2027-01-31'],
  ] as const)('of a %s runs from %s to %s', (unit, startDate, endDate) => {
    expect(reportTasks([], unit).trendRange).toEqual({ startDate, endDate });
  });
});

describe('the distribution', () => {
  it('names colours by swatch, or by hex value, largest first', () => {
    expect(
      reportTasks([{ colorHex: '#123456' }, {}, { colorHex: '#5b8cff' }]).distributions.color,
    ).toMatchObject([
      { label: 'Blue', plannedMin: 120 },
      { label: '#123456', plannedMin: 60 },
    ]);
  });

  it('gives icon categories distinct colours when their tasks share one', () => {
    const [first, second] = reportTasks([{ iconKey: 'work' }, { iconKey: 'study' }]).distributions
      .icon;

    expect(first.color).not.toBe(second.color);
  });

  it('merges the smallest categories into "Other"', () => {
    const { icon } = reportTasks(
      TASK_ICONS.slice(0, 10).map(({ key }) => ({ iconKey: key })),
    ).distributions;

    expect(icon.slice(6)).toMatchObject([{ label: 'Other', plannedMin: 240 }]);
  });
});
