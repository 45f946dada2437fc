import { TASK_COLORS } from '@Constants/Colors';
import { MINUTES_PER_DAY } from '@Constants/Time';
import type { CalendarEvent, DeviceCalendar } from '@Types/Calendar';
import type { IsoDate } from '@Types/Records';
import { addDays, convertToInstant } from '@Utils/dates';
import { createRange } from '@Utils/numbers';

export const SAMPLE_CALENDARS: readonly DeviceCalendar[] = [
  { id: 'work', title: 'Work', color: TASK_COLORS.Blue, isReadOnly: false },
  { id: 'personal', title: 'Personal', color: TASK_COLORS.Green, isReadOnly: false },
  { id: 'holidays', title: 'Holidays', color: TASK_COLORS.Orange, isReadOnly: true },
];

function createSampleEvent(
  calendarId: string,
  title: string,
  date: IsoDate,
  startMin: number,
  durationMin: number,
): CalendarEvent {
  return {
    id: `event-${title}`,
    calendarId,
    title,
    notes: null,
    startDate: convertToInstant({ date, minuteOfDay: startMin }).toISOString(),
    endDate: convertToInstant({ date, minuteOfDay: startMin + durationMin }).toISOString(),
    allDay: false,
  };
}

/** `dentistStartMin` lets a scenario move one event after it has been imported. */
export function createSampleEvents(today: IsoDate, dentistStartMin = 900): CalendarEvent[] {
  return [
    ...createRange(5).map((dayOffset) =>
      createSampleEvent('work', 'Stand-up', addDays(today, dayOffset), 570, 15),
    ),
    createSampleEvent('work', 'Roadmap planning', today, 810, 60),
    createSampleEvent('personal', 'Dentist', today, dentistStartMin, 45),
    createSampleEvent('personal', 'Choir', today, 1140, 90),
    createSampleEvent('work', 'Team social', addDays(today, 2), 1050, 60),
    { ...createSampleEvent('holidays', 'Founders’ Day', today, 0, MINUTES_PER_DAY), allDay: true },
  ];
}
