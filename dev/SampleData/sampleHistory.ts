import type { IsoDate, Task } from '@Types/Records';
import { addDays } from '@Utils/dates';
import { createRange } from '@Utils/numbers';

import { createRandom } from './random';
import { createSampleDay } from './sampleDays';
import {
  createSampleSeries,
  createSampleTask,
  createTemplate,
  SAMPLE_THEME,
  type SampleData,
} from './sampleRecords';

const ROUTINE_TEMPLATES = [
  createTemplate('Morning run', 7, 45, 'Green', 'exercise'),
  createTemplate('Inbox', 8.5, 30, 'Sky', 'work'),
  createTemplate('Deep work', 9, 150, 'Blue', 'work'),
  createTemplate('Team sync', 11, 60, 'Pink', 'meetings'),
  createTemplate('Café with Zoé', 12.5, 45, 'Yellow', 'meals'),
  createTemplate('Write report', 13.5, 90, 'Blue', 'work'),
  createTemplate('Statistics', 15, 120, 'Teal', 'study'),
  createTemplate('Design critique', 16.5, 45, 'Pink', 'meetings'),
  createTemplate('Gym', 18.5, 60, 'Red', 'exercise'),
  createTemplate('Reading', 21, 45, 'Purple', 'reading'),
];

/** Returns `taskCount` tasks, ten a day, up to `lastDate`, whose tasks are incomplete. */
export function createHistory(lastDate: IsoDate, taskCount: number, seed = 1): Task[] {
  const random = createRandom(seed);
  const dayCount = taskCount / ROUTINE_TEMPLATES.length;
  return createRange(dayCount).flatMap((dayIndex) =>
    ROUTINE_TEMPLATES.map((template) =>
      createSampleTask(template, addDays(lastDate, dayIndex + 1 - dayCount), {
        startMin: template.startMin + 15 * random.pickInteger(4),
        durationMin: template.durationMin + 15 * (random.pickInteger(4) - 1),
        done: random.pickInteger(4) > 0 && dayIndex < dayCount - 1,
      }),
    ),
  );
}

/** Four months of history, two series and a custom theme. */
export function createLongTermData(today: IsoDate): SampleData {
  const random = createRandom(3);
  const history = createHistory(today, 1200).filter(
    ({ date }) => date < today && random.pickInteger(5) > 0,
  );
  return {
    tasks: [...history, ...createSampleDay(today)],
    series: [
      createSampleSeries(createTemplate('Commute', 8.25, 45, 'Slate', 'commute'), today, {
        rule: 'weekdays',
      }),
      createSampleSeries(
        createTemplate('Project time', 10, 240, 'Blue', 'work'),
        addDays(today, 1),
      ),
    ],
    themes: [SAMPLE_THEME],
  };
}
