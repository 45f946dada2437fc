import { fireEvent, screen } from '@testing-library/react-native';

import { getStoredData, launchApp, pressHardwareBack } from '@Test/drivers/app';
import { answerDatePicker, fillField, pressButtons, pressControl } from '@Test/drivers/controls';
import { openTaskAt } from '@Test/drivers/dial';
import { openNewTask, saveSheet, setTimeField, waitForSheetToClose } from '@Test/drivers/taskSheet';
import { createTask } from '@Test/factories';
import { injectWriteFaults } from '@Test/faultInjection';

async function launchWithDraft(title = 'Essay') {
  const services = await launchApp();
  await openNewTask(title);
  return services;
}

describe('saving', () => {
  it('stores the value of every field', async () => {
    const services = await launchWithDraft(' <b>Essay</b> ');
    await pressControl('30 min', 'radio');
    await pressControl('Custom colour', 'radio');
    fillField('Hex colour', ' a1b2c3');
    await pressControl('Show all 40');
    await pressControl('Music', 'radio');
    await pressControl('Mark done', 'switch');
    fillField('Notes', 'Chapter 2');

    await saveSheet();

    expect(getStoredData(services).tasks).toMatchObject([
      {
        title: '<b>Essay</b>',
        startMin: 540,
        durationMin: 30,
        colorHex: '#A1B2C3',
        iconKey: 'music',
        done: true,
        notes: 'Chapter 2',
      },
    ]);
  });

  it('stores a time that daylight saving skips', async () => {
    const services = await launchWithDraft();
    await pressControl(/^Date, /);
    await answerDatePicker('2027-03-14');
    await setTimeField('Start', 2, 30);

    await saveSheet();

    expect(getStoredData(services).tasks).toMatchObject([{ date: '2027-03-14', startMin: 150 }]);
  });

  it('selects the date of the task', async () => {
    await launchWithDraft();
    await pressControl(/^Date, /);
    await answerDatePicker('2027-02-02');

    await saveSheet();

    expect(screen.getByRole('button', { name: 'Tuesday 2 February 2027, 1 task' })).toBeSelected();
  });

  it('stores one task for a double tap', async () => {
    const services = await launchWithDraft();

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await saveSheet();

    expect(getStoredData(services).tasks).toHaveLength(1);
  });

  it('reports a failed write and keeps the draft', async () => {
    injectWriteFaults((await launchWithDraft()).storage);

    await pressControl('Save');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Essay');
  });

  it('shows an error for a title of spaces', async () => {
    await launchWithDraft('   ');

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a title');
  });
});

describe('an end before the start', () => {
  it('shows an error at once', async () => {
    await launchWithDraft();

    await setTimeField('End', 7);

    expect(screen.getByRole('alert')).toHaveTextContent('End time must be later than start time');
  });

  it('is stored as one overnight task with "Ends next day"', async () => {
    const services = await launchWithDraft();
    await setTimeField('Start', 23);
    await setTimeField('End', 1);

    await pressControl('Ends next day', 'switch');
    await saveSheet();

    expect(getStoredData(services).tasks).toMatchObject([{ startMin: 1380, durationMin: 120 }]);
  });
});

describe('dismissing', () => {
  it('does not prompt without changes', async () => {
    await launchWithDraft('');

    await pressControl('Cancel');
    await waitForSheetToClose();

    expect(screen.getByText('Your day is wide open')).toBeOnTheScreen();
  });

  it('prompts on the back button when there are changes', async () => {
    await launchWithDraft();

    await pressHardwareBack();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('closes only the prompt on the back button', async () => {
    await launchWithDraft();
    await pressControl('Cancel');

    await pressHardwareBack();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Essay');
  });

  it('stores nothing after "Discard"', async () => {
    const services = await launchWithDraft();

    await pressButtons('Cancel', 'Discard');
    await waitForSheetToClose();

    expect(getStoredData(services).tasks).toEqual([]);
  });
});

it.each([
  ['Delete', 0],
  ['Cancel', 1],
])('answering "%s" to the delete confirmation leaves %i tasks', async (answer, taskCount) => {
  const services = await launchApp({ tasks: [createTask()] });
  await openTaskAt(9.5);

  await pressButtons('Delete', answer);

  expect(getStoredData(services).tasks).toHaveLength(taskCount);
});
