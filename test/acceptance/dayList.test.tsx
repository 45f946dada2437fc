import { screen } from '@testing-library/react-native';

import { getStoredData, launchApp } from '@Test/drivers/app';
import { answerDatePicker, fillField, pressButtons, pressControl } from '@Test/drivers/controls';
import { layOutSheet, saveSheet } from '@Test/drivers/taskSheet';
import { createTask, TODAY, TOMORROW } from '@Test/factories';

async function openDayList() {
  const services = await launchApp({
    tasks: [createTask({ title: 'Coffee', startMin: 630 }), createTask()],
  });
  await pressControl('List', 'tab');
  return services;
}

describe('the Day list', () => {
  it('is in chronological order, with free time between tasks', async () => {
    await openDayList();

    expect(screen.getByTestId('day-list')).toHaveTextContent(/Deep work.*30 min free.*Coffee/);
  });

  it('creates a task that fits the free time', async () => {
    const services = await openDayList();

    await pressControl('30 min free, add a task at 10:00');
    await layOutSheet();
    fillField('Title', 'Inbox');
    await saveSheet();

    expect(getStoredData(services).tasks[2]).toMatchObject({ startMin: 600, durationMin: 30 });
  });

  it('edits a task', async () => {
    const services = await openDayList();

    await pressButtons(/Coffee/, 'Edit');
    await layOutSheet();
    fillField('Title', 'Tea');
    await saveSheet();

    expect(getStoredData(services).tasks).toMatchObject([{ title: 'Tea' }, { title: 'Deep work' }]);
  });

  it('duplicates a task to a date', async () => {
    const services = await openDayList();

    await pressButtons(/Coffee/, 'Duplicate');
    await answerDatePicker('2027-01-20');

    expect(getStoredData(services).tasks[2]).toMatchObject({ title: 'Coffee', date: '2027-01-20' });
  });

  it('deletes a task', async () => {
    const services = await openDayList();

    await pressButtons(/Coffee/, 'Delete', 'Delete');

    expect(getStoredData(services).tasks).toMatchObject([{ title: 'Deep work' }]);
  });
});

describe('the day actions', () => {
  it('shift the rest of the day in three taps, and say what stayed', async () => {
    await launchApp({
      tasks: [createTask(), createTask({ startMin: 720, sourceEventId: 'event' })],
    });

    await pressControl('Day actions');
    await pressControl('Running late', 'menuitem');
    await pressControl('15 min');

    expect(screen.getByText('Moved 1 task by 15 min')).toBeOnTheScreen();
    expect(screen.getByText('Not moved: 1 imported event')).toBeOnTheScreen();
  });

  it('copy the day from the List', async () => {
    await openDayList();

    await pressControl('Day actions');
    await pressControl('Copy day to…', 'menuitem');
    await answerDatePicker('2027-01-15');

    expect(screen.getByLabelText('Friday 15 January 2027, 2 tasks')).toBeOnTheScreen();
  });

  it.each([
    [TODAY, 'tomorrow', TOMORROW],
    ['2027-01-11', 'today', TODAY],
  ])('move the incomplete tasks of %s to %s', async (date, targetName, expectedDate) => {
    const services = await launchApp({ tasks: [createTask({ date })] });

    await pressButtons(/, 1 task$/, 'Day actions');
    await pressControl(`Move unfinished to ${targetName}`, 'menuitem');

    expect(getStoredData(services).tasks).toMatchObject([{ date: expectedDate }]);
  });
});
