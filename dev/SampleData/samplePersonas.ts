import type { IsoDate, RecurrenceSeries, TaskTemplate } from '@Types/Records';
import { addDays, getWeekday, listDates } from '@Utils/dates';

import { createRandom } from './random';
import {
  createSampleSeries,
  createSampleTask,
  createTemplate,
  type SampleData,
} from './sampleRecords';

const MEETINGS = [
  createTemplate('Stand-up', 9, 15, 'Sky', 'meetings'),
  createTemplate('Client check-in', 9.5, 30, 'Orange', 'calls'),
  createTemplate('Pipeline review', 10.25, 30, 'Blue', 'business'),
  createTemplate('One-to-one', 11, 15, 'Pink', 'friends'),
  createTemplate('Steering group', 11.5, 60, 'Purple', 'meetings'),
  createTemplate('Vendor call', 14, 30, 'Orange', 'calls'),
  createTemplate('Budget sign-off', 15, 15, 'Green', 'finance'),
  createTemplate('Wrap-up', 16.5, 30, 'Teal', 'writing'),
];

function createWeeklySeries(
  template: TaskTemplate,
  today: IsoDate,
  weekdays: number[],
): RecurrenceSeries {
  return createSampleSeries(template, addDays(today, -7), {
    rule: 'weekly',
    weekdays,
    endDate: addDays(today, 13),
  });
}

/** Three weeks of eight short meetings each weekday. */
export function createConsultantData(today: IsoDate): SampleData {
  const random = createRandom(11);
  const dates = listDates({ startDate: addDays(today, -7), endDate: addDays(today, 13) });
  const workDates = dates.filter((date) => ![0, 6].includes(getWeekday(date)));
  return {
    tasks: workDates.flatMap((date) =>
      MEETINGS.map((template) =>
        createSampleTask(template, date, {
          startMin: template.startMin + 15 * random.pickInteger(2),
          done: date < today,
        }),
      ),
    ),
  };
}

/** Three weeks of a repeating timetable with study sessions. */
export function createStudentData(today: IsoDate): SampleData {
  return {
    series: [
      createWeeklySeries(
        createTemplate('Linear algebra', 9, 90, 'Blue', 'study'),
        today,
        [1, 3, 5],
      ),
      createWeeklySeries(
        createTemplate('Spanish', 11, 50, 'Yellow', 'languages'),
        today,
        [2, 3, 4],
      ),
      createWeeklySeries(createTemplate('Chemistry lab', 13, 180, 'Teal', 'research'), today, [3]),
      createWeeklySeries(
        createTemplate('Library', 16.5, 180, 'Purple', 'reading'),
        today,
        [0, 1, 2, 3, 4],
      ),
      createWeeklySeries(createTemplate('Football', 20, 90, 'Green', 'sport'), today, [3, 6]),
    ],
  };
}

/** Three weeks of night shifts from 19:00 to 7:00. */
export function createNurseData(today: IsoDate): SampleData {
  return {
    series: [
      createWeeklySeries(
        createTemplate('Night shift', 19, 720, 'Teal', 'health'),
        today,
        [1, 2, 3],
      ),
      createWeeklySeries(createTemplate('Break', 1, 45, 'Yellow', 'breaks'), today, [2, 3, 4]),
      createWeeklySeries(createTemplate('Sleep', 8.5, 420, 'Indigo', 'sleep'), today, [2, 3, 4]),
      createWeeklySeries(
        createTemplate('Family dinner', 17, 60, 'Orange', 'meals'),
        today,
        [0, 1, 2, 3, 4, 5, 6],
      ),
    ],
  };
}
