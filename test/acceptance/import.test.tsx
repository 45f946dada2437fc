import { screen } from '@testing-library/react-native';

import type { FakeCalendarOptions } from '@Dev/Fakes/fakeCalendar';
import type { SampleData } from '@Dev/SampleData/sampleRecords';
import {
  createServices,
  enterForeground,
  getStoredData,
  launchApp,
  renderApp,
  restartApp,
} from '@Test/drivers/app';
import { pressButtons, pressControl } from '@Test/drivers/controls';
import { createCalendar, createEvent, createTasks } from '@Test/factories';

function createEvents(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createEvent(`2027-01-13T${10 + index}:00`, `2027-01-13T${11 + index}:00`, {
      id: `event-${index}`,
      title: `Event ${index}`,
    }),
  );
}

async function openImport(options: Partial<FakeCalendarOptions>, data: SampleData = {}) {
  const services = await launchApp(data);
  services.calendar.setOptions(options);
  await pressControl('Import');
  return services;
}

describe('calendar permission', () => {
  it('is not requested at launch', async () => {
    const services = createServices();
    const requestPermission = jest.spyOn(services.calendar, 'requestPermission');

    await renderApp(services);

    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('has an explanation and a link to the system settings when denied', async () => {
    const { system } = await openImport({ mode: 'denied' });

    await pressControl('Open settings');

    expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();
    expect(system.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('is checked again on return from the system settings', async () => {
    const { calendar } = await openImport({ mode: 'denied', events: createEvents(1) });
    calendar.setOptions({ mode: undefined });

    await enterForeground();

    expect(screen.getByText('Event 0')).toBeOnTheScreen();
  });
});

it('marks three events as already imported the second time', async () => {
  const services = await openImport({ events: createEvents(3) });

  await pressButtons('Import 3 events', 'Import');

  expect(screen.getAllByText('already imported')).toHaveLength(3);
  expect(getStoredData(services).tasks).toHaveLength(3);
});

it('skips an unchecked event', async () => {
  const services = await openImport({ events: createEvents(2) });

  await pressControl(/Event 0/, 'checkbox');
  await pressControl('Import 1 event');

  expect(getStoredData(services).tasks).toMatchObject([{ title: 'Event 1' }]);
});

it('includes the seventh date but not the eighth in the 7-day range', async () => {
  await openImport({
    events: [19, 20].map((day) => createEvent(`2027-01-${day}T00:00`, `2027-01-${day}T01:00`)),
  });

  await pressControl('7 days', 'radio');

  expect(screen.getByText('Import 1 event')).toBeOnTheScreen();
});

it('leaves one task, at 14:00, when an event moves from 10:00 to 14:00', async () => {
  const services = await openImport({ events: createEvents(1) });
  await pressControl('Import 1 event');
  services.calendar.setOptions({
    events: [createEvent('2027-01-13T14:00', '2027-01-13T15:00', { id: 'event-0' })],
  });

  await pressControl('Import');
  await pressControl(/Update from 10:00 – 11:00/, 'checkbox');
  await pressControl('Import 1 event');

  expect(getStoredData(services).tasks).toMatchObject([{ startMin: 840 }]);
});

it('reports a failing calendar and lists the events of the others', async () => {
  await openImport({
    calendars: [
      createCalendar({ id: 'team', title: 'Team' }),
      createCalendar({ isReadOnly: true }),
    ],
    failingCalendarId: 'team',
    events: createEvents(1),
  });

  expect(screen.getByRole('alert')).toHaveTextContent('Could not read “Team”');
  expect(screen.getByText('Event 0')).toBeOnTheScreen();
});

it('remembers a calendar toggle after a restart', async () => {
  const services = await openImport({});
  await pressControl('Work', 'switch');

  await restartApp(services);
  await pressControl('Import');

  expect(screen.getByRole('switch', { name: 'Work' })).not.toBeChecked();
});

it('stops at the free limit and says how many were imported', async () => {
  await openImport({ events: createEvents(8) }, { tasks: createTasks(12, { date: '2027-01-01' }) });

  await pressControl('Import 8 events');

  expect(screen.getByText('Imported 3 of 8 — upgrade for more')).toBeOnTheScreen();
});

it.each<[string, Partial<FakeCalendarOptions>]>([
  ['Reading your calendars…', { mode: 'timeout' }],
  ['Could not read your calendars', { mode: 'fail' }],
  ['No calendars found', { calendars: [] }],
  ['No events to import', { events: [] }],
])('shows "%s" for %j', async (expectedText, options) => {
  await openImport(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
