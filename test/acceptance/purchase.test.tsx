import { act, screen } from '@testing-library/react-native';

import { type BillingMode, createFakeBilling } from '@Dev/Fakes/fakeBilling';
import {
  advanceTime,
  createServices,
  getStoredData,
  launchApp,
  launchProApp,
  renderApp,
  restartApp,
} from '@Test/drivers/app';
import { pressButtons, pressControl } from '@Test/drivers/controls';
import { openNewTask, saveSheet } from '@Test/drivers/taskSheet';
import { createTask, createTasks } from '@Test/factories';

const BUY_LABEL = 'Buy for $9.99';
const UNAVAILABLE_TEXT = 'Store unavailable, try again';

async function openPaywall(mode: BillingMode = 'succeed') {
  const services = await renderApp({ ...createServices(), billing: createFakeBilling(mode) });
  await pressButtons('Settings', /Get Dayring Pro/);
  return services;
}

describe('the free limit', () => {
  it('opens the Paywall for the 16th task and keeps 15', async () => {
    const services = await launchApp();
    for (let taskNumber = 1; taskNumber <= 15; taskNumber++) {
      await openNewTask(`Task ${taskNumber}`);
      await saveSheet();
    }

    await openNewTask('Task 16');
    await pressControl('Save');

    expect(screen.getByText('You have used all 15 free tasks.')).toBeOnTheScreen();
    expect(getStoredData(services).tasks).toHaveLength(15);
  });

  it('returns to the draft after a purchase', async () => {
    const services = await launchApp({ tasks: createTasks(15, { date: '2027-01-01' }) });
    await openNewTask('Task 16');

    await pressButtons('Save', BUY_LABEL, 'Continue');
    await saveSheet();

    expect(getStoredData(services).tasks[15].title).toBe('Task 16');
  });

  it.each([
    [10, 0],
    [11, 1],
  ])('with %i stored tasks is mentioned %i times in the sheet', async (taskCount, mentionCount) => {
    await launchApp({ tasks: createTasks(taskCount, { date: '2027-01-01' }) });

    await openNewTask('');

    expect(screen.queryAllByText(/free tasks left/)).toHaveLength(mentionCount);
  });
});

describe('the Paywall', () => {
  it.each([
    ['Repeating tasks are part of Pro.', ['Add task', 'Repeat, None']],
    ['See exactly where your hours go.', ['Analytics', 'Trend, unlock with Pro']],
    ['Custom themes are part of Pro.', ['Settings', 'Themes, Graphite', 'Create custom']],
  ])('says "%s" after %j', async (expectedText, buttonNames) => {
    await launchApp({ tasks: [createTask()] });

    await pressButtons(...buttonNames);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['succeed', 'Pro is yours', true],
    ['cancel', /Purchase cancelled/, false],
    ['pending', /Purchase pending/, false],
    ['fail', UNAVAILABLE_TEXT, false],
    ['timeout', UNAVAILABLE_TEXT, false],
  ] as const)(
    'reports a purchase in billing mode "%s"',
    async (mode, expectedText, proUnlocked) => {
      const services = await openPaywall();
      services.billing.setMode(mode);

      await pressControl(BUY_LABEL);
      await advanceTime(15_000);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(getStoredData(services).settings.proUnlocked).toBe(proUnlocked);
    },
  );

  it('unlocks Pro when a purchase completes after the timeout', async () => {
    await openPaywall('late');
    await pressControl(BUY_LABEL);
    await advanceTime(15_000);
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();

    await screen.findByText('Pro is yours', {}, { timeout: 10_000, interval: 1000 });

    expect(screen.queryByText(UNAVAILABLE_TEXT)).not.toBeOnTheScreen();
  });

  it('unlocks Pro when a pending purchase is approved after it has closed', async () => {
    const services = await openPaywall('pending');
    await pressButtons(BUY_LABEL, 'Close');

    await act(async () => services.billing.emitEntitlement(true));

    expect(getStoredData(services).settings).toMatchObject({
      proUnlocked: true,
      proVerifiedAt: expect.any(String),
    });
  });

  it('loads the price again after a timeout', async () => {
    const { billing } = await openPaywall('timeout');
    await advanceTime(15_000);
    billing.setMode('succeed');

    await pressControl('Try again');

    expect(screen.getByText(BUY_LABEL)).toBeOnTheScreen();
  });
});

describe('restoring a purchase', () => {
  it('unlocks Pro after a reinstall', async () => {
    const { billing } = await openPaywall();
    await pressControl(BUY_LABEL);
    await restartApp({ ...createServices(), billing });

    await pressButtons('Settings', /Get Dayring Pro/, 'Restore', 'Continue');

    expect(screen.getByText('You have Dayring Pro')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();

    await pressControl('Restore');

    expect(screen.getByText(/No purchase to restore/)).toBeOnTheScreen();
  });

  it('keeps Pro when the store is unavailable', async () => {
    const services = await launchProApp();
    services.billing.setMode('fail');

    await pressButtons('Settings', 'Restore purchase');

    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
    expect(getStoredData(services).settings.proUnlocked).toBe(true);
  });
});
