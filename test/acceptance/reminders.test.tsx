import { act, screen } from '@testing-library/react-native';

import {
  createServices,
  enterForeground,
  getStoredData,
  launchApp,
  renderApp,
} from '@Test/drivers/app';
import { pressButtons, pressControl } from '@Test/drivers/controls';
import { createTask } from '@Test/factories';

async function enableReminders() {
  await pressButtons('Settings', 'Reminders, Off');
  await pressControl('10 min before', 'radio');
}

it('does not request permission until reminders are turned on', async () => {
  const services = createServices();
  const requestPermission = jest.spyOn(services.notifications, 'requestPermission');
  await renderApp(services);

  await pressButtons('Settings', 'Reminders, Off');

  expect(requestPermission).not.toHaveBeenCalled();
});

it('schedules reminders when they are turned on', async () => {
  const { notifications } = await launchApp({ tasks: [createTask()] });

  await enableReminders();

  expect(notifications.listScheduledReminders()).toMatchObject([
    { triggerTime: Date.parse('2027-01-13T08:50') },
  ]);
});

it('stays off and links to the system settings when permission is denied', async () => {
  const services = await launchApp();
  services.notifications.setPermission(false);

  await enableReminders();
  await pressControl('Open settings');

  expect(services.system.openSystemSettings).toHaveBeenCalled();
  expect(getStoredData(services).settings.reminderLeadMin).toBeNull();
});

it('reconciles the scheduled reminders on foreground', async () => {
  const { notifications } = await launchApp({
    tasks: [createTask()],
    settings: { reminderLeadMin: 0 },
  });
  await notifications.cancelReminder(notifications.listScheduledReminders()[0].id);

  await enterForeground();

  expect(notifications.listScheduledReminders()).toHaveLength(1);
});

describe('a tap on a reminder', () => {
  it('opens its date from a cold start', async () => {
    const services = createServices();
    services.notifications.emitTap('2027-02-02');

    await renderApp(services);

    expect(screen.getByLabelText(/^Tuesday 2 February/)).toBeSelected();
  });

  it('opens its date from another screen', async () => {
    const { notifications } = await launchApp();
    await pressControl('Settings');

    await act(async () => notifications.emitTap('2027-02-02'));

    expect(screen.getByLabelText(/^Tuesday 2 February/)).toBeSelected();
  });
});
