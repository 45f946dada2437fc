import { test } from '../support/fixtures';
import { captureScreen, defineScreen } from './captureScreen';

const PAYWALL_PATH = ['Settings', /^Get Dayring Pro/];

defineScreen('paywall-loading', 'billing-timeout', ...PAYWALL_PATH);
defineScreen('paywall-unavailable', 'billing-fail', ...PAYWALL_PATH);
defineScreen('paywall-buying', 'billing-late', ...PAYWALL_PATH, /^Buy/);
defineScreen('paywall-cancelled', 'billing-cancel', ...PAYWALL_PATH, /^Buy/);
defineScreen('paywall-pending', 'billing-pending', ...PAYWALL_PATH, /^Buy/);
defineScreen('paywall-not-owned', 'sample', ...PAYWALL_PATH, 'Restore');
defineScreen('paywall-success', 'sample', ...PAYWALL_PATH, /^Buy/);
defineScreen('paywall-limit', 'limit', 'Import', 'Import 4 events');
defineScreen('analytics-free', 'sample', 'Analytics');
defineScreen('analytics-empty', 'pro,empty', 'Analytics');

test('analytics with Pro', async ({ app }) => {
  await app.openScenario('pro');
  await app.tapControl('Analytics');
  await captureScreen(app, 'analytics-day');
  await app.tapControl('Week', 'radio');
  await app.tapControl('Previous week');
  await app.page.getByTestId('trend-2027-01-06').tap();
  await captureScreen(app, 'analytics-week');
  await app.tapControl('Month', 'radio');
  await app.tapControl('Previous month');
  await app.tapControl('Colour', 'radio');
  await captureScreen(app, 'analytics-month');
});
