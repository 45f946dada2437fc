import { act, screen } from '@testing-library/react-native';

import { getStoredData, launchProApp } from '@Test/drivers/app';
import { answerDatePicker, fillField, pressButtons, pressControl } from '@Test/drivers/controls';
import { dragSegment, listSegmentLabels, openTaskAt } from '@Test/drivers/dial';
import { openNewTask, saveSheet, waitForSheetToClose } from '@Test/drivers/taskSheet';
import { createSeries } from '@Test/factories';

const data = { series: [createSeries()] };

it('removes only Wednesday from a weekdays series', async () => {
  await launchProApp();
  await pressControl(/^Monday 11/);
  await openNewTask('Stand-up');
  await pressControl('Repeat, None');
  await pressControl('Weekdays', 'radio');
  await saveSheet();

  await pressControl('Today');
  await openTaskAt(9.5);
  await pressButtons('Delete', 'This one');
  await waitForSheetToClose();

  const plannedDates = screen.getAllByLabelText(/ 1[1-7] January 2027, 1 task$/);
  expect(plannedDates.map(({ props }) => props.accessibilityLabel.split(' ')[0])).toEqual([
    'Monday',
    'Tuesday',
    'Thursday',
    'Friday',
  ]);
});

it('stores the chosen weekdays and end date', async () => {
  const services = await launchProApp();
  await openNewTask('Lab');
  await pressControl('Repeat, None');
  await pressControl('Weekly', 'radio');
  await pressControl('Sunday', 'checkbox');
  await pressControl('On a date…', 'radio');
  await answerDatePicker('2027-03-31');

  await saveSheet();

  expect(getStoredData(services).series).toMatchObject([
    { rule: 'weekly', weekdays: [0, 3], endDate: '2027-03-31' },
  ]);
});

it.each([
  ['This one', '9:00 to 10:00'],
  ['All future', '11:00 to 12:00'],
])('answering "%s" to a drop leaves tomorrow at %s', async (answer, expectedTimes) => {
  await launchProApp(data);

  await dragSegment(9.5, 11.5);
  await pressButtons(answer, /^Thursday 14/);

  expect(listSegmentLabels()).toEqual([`Stand-up, ${expectedTimes}`]);
});

it('applies an edit in the sheet to all future occurrences', async () => {
  const services = await launchProApp(data);
  await openTaskAt(9.5);
  fillField('Title', 'Check-in');

  await pressButtons('Save', 'All future');

  expect(getStoredData(services).series.map(({ template }) => template.title)).toEqual([
    'Stand-up',
    'Check-in',
  ]);
});

it('does not ask for a scope when only "Mark done" changes', async () => {
  const services = await launchProApp(data);
  await openTaskAt(9.5);

  await pressControl('Mark done', 'switch');
  await saveSheet();

  expect(getStoredData(services).tasks).toMatchObject([{ done: true }]);
});

it('keeps a series visible and read-only after a refund', async () => {
  const { billing } = await launchProApp(data);

  await act(async () => billing.emitEntitlement(false));
  await openTaskAt(9.5);

  expect(screen.getByText(/read-only without Pro/)).toBeOnTheScreen();
  expect(screen.queryByText('Save')).not.toBeOnTheScreen();
});
