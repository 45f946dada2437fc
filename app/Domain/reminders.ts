import { MILLISECONDS_PER_MINUTE } from '@Constants/Time';
import type { IsoDate } from '@Types/Records';
import type { Reminder } from '@Types/Reminders';
import type { PlannedTask } from '@Types/Schedule';
import { addDays, convertToInstant, convertToWallClock } from '@Utils/dates';
import { joinDetails } from '@Utils/text';
import { formatDuration, formatTimeRange } from '@Utils/timeFormat';

import { listDateTasks, type Schedule } from './schedule';

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;

const OVERFLOW_TEXT = {
  title: 'Open Dayring to keep your reminders coming',
  body: 'You have a task coming up, and more planned after it.',
};

interface ReminderQuery {
  now: Date;
  leadMin: number;
  use24h: boolean;
}

function createReminder(sourceId: string, content: Omit<Reminder, 'id'>): Reminder {
  return { ...content, id: [sourceId, content.triggerTime, content.title, content.body].join('|') };
}

function createTaskReminder(task: PlannedTask, { leadMin, use24h }: ReminderQuery): Reminder {
  const start = convertToInstant({ date: task.date, minuteOfDay: task.startMin });
  const leadText = leadMin === 0 ? 'Starts now' : `Starts in ${formatDuration(leadMin)}`;
  return createReminder(task.id, {
    title: task.title,
    body: joinDetails([leadText, formatTimeRange(task, use24h)]),
    triggerTime: start.getTime() - leadMin * MILLISECONDS_PER_MINUTE,
    date: task.date,
  });
}

/** Returns the first date from `fromDate` on that has a stored task or an active series. */
function findNextPlannedDate(
  schedule: Schedule,
  sortedTaskDates: readonly IsoDate[],
  fromDate: IsoDate,
): IsoDate | undefined {
  let nextDate = sortedTaskDates.find((date) => date >= fromDate);
  for (const { series } of schedule.indexedSeries) {
    const date = series.startDate > fromDate ? series.startDate : fromDate;
    const canOccur =
      date <= (series.endDate ?? date) && (series.rule !== 'weekly' || series.weekdays.length > 0);
    if (canOccur && date <= (nextDate ?? date)) nextDate = date;
  }
  return nextDate;
}

/**
 * Returns the next `MAX_REMINDER_COUNT` reminders in chronological order. If more exist, one more
 * notification, at the time of the first omitted reminder, asks the user to open the app.
 */
export function listReminders(schedule: Schedule, query: ReminderQuery): Reminder[] {
  const today = convertToWallClock(query.now).date;
  const sortedTaskDates = [...schedule.tasksByDate.keys()].filter((date) => date >= today).sort();

  const reminders: Reminder[] = [];
  let date = findNextPlannedDate(schedule, sortedTaskDates, today);
  while (date !== undefined && reminders.length <= MAX_REMINDER_COUNT) {
    for (const task of listDateTasks(schedule, date)) {
      const reminder = createTaskReminder(task, query);
      if (!task.done && reminder.triggerTime > query.now.getTime()) reminders.push(reminder);
    }
    date = findNextPlannedDate(schedule, sortedTaskDates, addDays(date, 1));
  }
  reminders.sort((first, second) => first.triggerTime - second.triggerTime);

  const firstOmitted = reminders[MAX_REMINDER_COUNT];
  if (!firstOmitted) return reminders;
  return [
    ...reminders.slice(0, MAX_REMINDER_COUNT),
    createReminder('overflow', { ...firstOmitted, ...OVERFLOW_TEXT }),
  ];
}
