import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '@Constants/Time';
import type { IsoDate } from '@Types/Records';
import type { DateRange, PlannedTask } from '@Types/Schedule';
import { listDates } from '@Utils/dates';

import { calculateTotals, listDateTasks, type Schedule, type TaskTotals } from '../schedule';
import { calculateDistribution, type Category, type Grouping } from './distribution';
import { getPeriodRange, getTrendRange, type Period } from './periods';

export interface TrendDay extends TaskTotals {
  date: IsoDate;
}

interface BusiestHour {
  hour: number;
  plannedMin: number;
}

export interface Report {
  totals: TaskTotals;
  distributions: Record<Grouping, Category[]>;
  trendRange: DateRange;
  trendDays: TrendDay[];
  /** `undefined` if the period has no tasks. */
  busiestHour: BusiestHour | undefined;
}

/** Minutes after midnight count toward their clock hour. The earliest hour wins a tie. */
function findBusiestHour(tasks: readonly PlannedTask[]): BusiestHour | undefined {
  const minutesByHour = new Array<number>(HOURS_PER_DAY).fill(0);
  for (const { startMin, durationMin } of tasks) {
    const endMin = startMin + durationMin;
    for (
      let hour = Math.floor(startMin / MINUTES_PER_HOUR);
      hour * MINUTES_PER_HOUR < endMin;
      hour++
    ) {
      const overlapMin =
        Math.min(endMin, (hour + 1) * MINUTES_PER_HOUR) -
        Math.max(startMin, hour * MINUTES_PER_HOUR);
      const clockHour = hour % HOURS_PER_DAY;
      minutesByHour[clockHour] = (minutesByHour[clockHour] ?? 0) + overlapMin;
    }
  }
  const plannedMin = Math.max(...minutesByHour);
  return plannedMin === 0 ? undefined : { hour: minutesByHour.indexOf(plannedMin), plannedMin };
}

export function createReport(schedule: Schedule, period: Period, firstWeekday: number): Report {
  const tasks = listDates(getPeriodRange(period, firstWeekday)).flatMap((date) =>
    listDateTasks(schedule, date),
  );
  const trendRange = getTrendRange(period, firstWeekday);
  return {
    totals: calculateTotals(tasks),
    distributions: {
      icon: calculateDistribution(tasks, 'icon'),
      color: calculateDistribution(tasks, 'color'),
    },
    trendRange,
    trendDays: listDates(trendRange).map((date) => ({
      date,
      ...calculateTotals(listDateTasks(schedule, date)),
    })),
    busiestHour: findBusiestHour(tasks),
  };
}

/** "75%", or "—" when there are no tasks. */
export function formatCompletionRate({ doneCount, taskCount }: TaskTotals): string {
  return taskCount === 0 ? '—' : `${Math.round((100 * doneCount) / taskCount)}%`;
}
