import { TASK_SWATCHES } from '@Constants/Colors';
import { ILLUSTRATION_TASKS } from '@Constants/IllustrationTasks';
import { FREE_TASK_LIMIT } from '@Constants/Limits';
import { TASK_ICONS } from '@Constants/TaskIcons';
import { crossesMidnight } from '@Domain/timeSlots';
import type { IsoDate, Task } from '@Types/Records';
import { addDays } from '@Utils/dates';
import { createRange } from '@Utils/numbers';

import { createRandom } from './random';
import { createSampleTask, createTemplate } from './sampleRecords';

const LONGEST_TITLES = [
  'Quarterly planning workshop with the whole leadership team!!',
  'Donaudampfschifffahrtsgesellschaftskapitänsmützenanprobetag!',
];
const NON_LATIN_TITLES = [
  '🎉 Birthday lunch with Zoë 👨‍👩‍👧‍👦',
  '週次ミーティングと資料の準備',
  'مراجعة خطة المشروع',
  'Встреча с командой',
];

export function createSampleDay(today: IsoDate): Task[] {
  return [
    ...ILLUSTRATION_TASKS.filter(crossesMidnight).map((template) =>
      createSampleTask(template, addDays(today, -1)),
    ),
    ...ILLUSTRATION_TASKS.map((template, index) =>
      createSampleTask(template, today, { done: index === 0 }),
    ),
  ];
}

export function createTasksAtLimit(today: IsoDate): Task[] {
  const nextDayTasks = ILLUSTRATION_TASKS.map((template) =>
    createSampleTask(template, addDays(today, 1)),
  );
  return [...createSampleDay(today), ...nextDayTasks].slice(0, FREE_TASK_LIMIT);
}

/** Six tasks overlap at noon, two more than the dial has layers. */
export function createOverlappingDay(today: IsoDate): Task[] {
  return [
    createTemplate('Train', 6, 90, 'Slate', 'commute'),
    createTemplate('Conference', 8, 540, 'Blue', 'business'),
    createTemplate('Workshop', 9, 270, 'Teal', 'study'),
    createTemplate('Panel', 10, 240, 'Pink', 'meetings'),
    createTemplate('Call home', 10.5, 120, 'Orange', 'calls'),
    createTemplate('Inbox', 11, 60, 'Sky', 'email'),
    createTemplate('Coffee', 11.25, 30, 'Red', 'breaks'),
    createTemplate('Dinner', 19, 120, 'Yellow', 'meals'),
  ].map((template) => createSampleTask(template, today));
}

/** Thirty tasks with 60-character titles, other scripts and emoji. */
export function createFullDay(today: IsoDate, seed = 7): Task[] {
  const random = createRandom(seed);
  return createRange(30).map((index) =>
    createSampleTask(
      {
        title: random.pickItem(index % 2 === 0 ? NON_LATIN_TITLES : LONGEST_TITLES),
        startMin: 60 + index * 45,
        durationMin: random.pickItem([5, 15, 30, 45, 60, 90, 240]),
        colorHex: random.pickItem(TASK_SWATCHES).hex,
        iconKey: random.pickItem(TASK_ICONS).key,
        notes: 'Bring the printed agenda, the spare adapter and last quarter’s figures.',
      },
      today,
    ),
  );
}
