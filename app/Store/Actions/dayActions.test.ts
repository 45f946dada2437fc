import { createSeries, createTask, TODAY, TOMORROW, YESTERDAY } from '@Test/factories';
import { createFreeStore, createProStore, listStartTimes } from '@Test/testStore';

import { copyDayTasks, rescheduleIncompleteTasks, shiftRemainingTasks } from './dayActions';

const NOW = { date: TODAY, minuteOfDay: 555 };

describe('shiftRemainingTasks', () => {
  it('moves running and later tasks, but not ended ones', () => {
    const store = createFreeStore({
      tasks: [420, 540, 720].map((startMin) => createTask({ startMin })),
    });

    shiftRemainingTasks(store, NOW, 15);

    expect(listStartTimes(store, TODAY, TODAY)).toEqual([
      '01-13 7:00',
      '01-13 9:15',
      '01-13 12:15',
    ]);
  });

  it('changes an occurrence for today only', () => {
    const store = createProStore({ series: [createSeries()] });

    shiftRemainingTasks(store, NOW, 30);

    expect(listStartTimes(store, TODAY, TOMORROW)).toEqual(['01-13 9:30', '01-14 9:00']);
  });

  it('moves a task that already crosses midnight', () => {
    const store = createFreeStore({ tasks: [createTask({ startMin: 1140, durationMin: 720 })] });

    shiftRemainingTasks(store, NOW, 60);

    expect(listStartTimes(store, TODAY, TODAY)).toEqual(['01-13 20:00']);
  });

  it.each([
    ['done', { tasks: [createTask({ done: true })] }],
    ['imported', { tasks: [createTask({ sourceEventId: 'event' })] }],
    ['midnight', { tasks: [createTask({ startMin: 1370 })] }],
    ['midnight', { tasks: [createTask({ startMin: 1430 })] }],
    [
      'continuation',
      { tasks: [createTask({ date: YESTERDAY, startMin: 1380, durationMin: 720 })] },
    ],
    ['readOnly', { series: [createSeries()] }],
  ])('leaves a task unchanged with the reason %s', (reason, data) => {
    expect(shiftRemainingTasks(createFreeStore(data), NOW, 15)).toMatchObject({
      tasks: [],
      skipReasons: [reason],
    });
  });
});

describe('a day with standalone, imported and recurring tasks', () => {
  const data = {
    tasks: [
      createTask({ startMin: 60 }),
      createTask({ startMin: 120, done: true }),
      createTask({ sourceEventId: 'event' }),
      createTask({ seriesId: 'series' }),
    ],
    series: [createSeries({ id: 'series', endDate: TODAY })],
  };

  it('copies only the standalone tasks', () => {
    const store = createProStore(data);

    copyDayTasks(store, TODAY, TOMORROW);

    expect(listStartTimes(store, TOMORROW, TOMORROW)).toEqual(['01-14 1:00', '01-14 2:00']);
  });

  it('reschedules only the incomplete standalone tasks', () => {
    const store = createProStore(data);

    rescheduleIncompleteTasks(store, TODAY, TOMORROW);

    expect(store.getState().tasks.map(({ date }) => date)).toEqual([TOMORROW, TODAY, TODAY, TODAY]);
  });
});
