import { TASK_COLORS } from '@Constants/Colors';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '@Constants/Limits';
import type { CalendarEvent, DeviceCalendar, LoadedCalendar } from '@Types/Calendar';
import type { IsoDate, Task, TaskTemplate, TimeSlot } from '@Types/Records';
import type { DateRange } from '@Types/Schedule';
import { parseHexColor } from '@Utils/colors';
import { normalizeLine, truncateText } from '@Utils/text';

import { areSlotsEqual } from '../timeSlots';
import { listEventSlots } from './eventSlots';

const IMPORTED_ICON_KEY = 'planning';

type ImportStatus =
  { status: 'new' | 'imported' } | { status: 'changed'; taskId: string; previousSlot: TimeSlot };

export type ImportCandidate = ImportStatus & {
  /** The de-duplication key: the event id and the date. */
  key: string;
  eventId: string;
  calendarId: string;
  date: IsoDate;
  template: TaskTemplate;
};

export interface ImportPreview {
  /** In chronological order. */
  candidates: ImportCandidate[];
  allDayCount: number;
}

export function getCalendarColor(calendar: DeviceCalendar): string {
  return parseHexColor(calendar.color ?? '') ?? TASK_COLORS.Blue;
}

function createImportKey(eventId: string, date: IsoDate): string {
  return `${date}/${eventId}`;
}

function indexImportedTasks(tasks: readonly Task[]): Map<string, Task> {
  const tasksByKey = new Map<string, Task>();
  for (const task of tasks) {
    if (task.sourceEventId !== undefined) {
      tasksByKey.set(createImportKey(task.sourceEventId, task.sourceDate ?? task.date), task);
    }
  }
  return tasksByKey;
}

/** Compares with the event's time at import, so that moving the task is not a change. */
function getImportStatus(task: Task | undefined, slot: TimeSlot): ImportStatus {
  if (!task) return { status: 'new' };
  const previousSlot = {
    startMin: task.sourceStartMin ?? slot.startMin,
    durationMin: task.sourceDurationMin ?? slot.durationMin,
  };
  return areSlotsEqual(previousSlot, slot)
    ? { status: 'imported' }
    : { status: 'changed', taskId: task.id, previousSlot };
}

function createEventTemplate(
  event: CalendarEvent,
  calendar: DeviceCalendar,
  slot: TimeSlot,
): TaskTemplate {
  return {
    ...slot,
    title:
      truncateText(normalizeLine(event.title ?? ''), MAX_TITLE_LENGTH).trim() || 'Untitled event',
    colorHex: getCalendarColor(calendar),
    iconKey: IMPORTED_ICON_KEY,
    notes: truncateText((event.notes ?? '').trim(), MAX_NOTES_LENGTH) || undefined,
  };
}

export function createImportPreview(
  calendars: readonly LoadedCalendar[],
  range: DateRange,
  tasks: readonly Task[],
): ImportPreview {
  const importedTasks = indexImportedTasks(tasks);
  const candidatesByKey = new Map<string, ImportCandidate>();
  let allDayCount = 0;

  for (const calendar of calendars) {
    for (const event of calendar.events) {
      const slots = listEventSlots(event, range);
      if (event.allDay) {
        if (slots.length > 0) allDayCount += 1;
        continue;
      }
      for (const { date, ...slot } of slots) {
        const key = createImportKey(event.id, date);
        if (candidatesByKey.has(key)) continue;
        const template = createEventTemplate(event, calendar, slot);
        const status = getImportStatus(importedTasks.get(key), slot);
        candidatesByKey.set(key, {
          ...status,
          key,
          eventId: event.id,
          calendarId: calendar.id,
          date,
          template,
        });
      }
    }
  }

  const candidates = [...candidatesByKey.values()].sort(
    (first, second) =>
      Date.parse(first.date) - Date.parse(second.date) ||
      first.template.startMin - second.template.startMin,
  );
  return { candidates, allDayCount };
}
