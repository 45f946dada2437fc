import { fireEvent, screen, within } from '@testing-library/react-native';

import * as dialFace from '@Components/Dial/DialFace';
import * as segmentShape from '@Components/Dial/SegmentShape';
import {
  advanceTime,
  createServices,
  enterForeground,
  launchApp,
  renderApp,
} from '@Test/drivers/app';
import { pressButtons, pressControl } from '@Test/drivers/controls';
import { openNewTask, saveSheet } from '@Test/drivers/taskSheet';
import { createSeries, createTask, TOMORROW } from '@Test/factories';
import { LOCALE_SETTINGS } from '@Test/fakeSystem';

const LAST_MINUTE = new Date('2027-01-13T23:59');

function getSelectedDate() {
  return screen.getByRole('button', { selected: true });
}

describe('date navigation', () => {
  it('jumps from March to August of the next year, and back to today', async () => {
    jest.setSystemTime(new Date('2027-03-10T10:00'));
    await launchApp();

    await pressControl('March 2027, choose month');
    await pressControl('August', 'radio');
    await pressControl('2028', 'radio');
    await pressControl('Done');
    expect(getSelectedDate()).toHaveAccessibleName(/10 August 2028/);

    await pressControl('Today');
    expect(getSelectedDate()).toHaveAccessibleName(/10 March 2027/);
  });

  it('hides the now hand on another date', async () => {
    await launchApp();
    const queryNowHand = () => screen.queryByTestId('now-hand', { includeHiddenElements: true });
    expect(queryNowHand()).toBeOnTheScreen();

    await pressControl(/^Thursday 14/);

    expect(queryNowHand()).not.toBeOnTheScreen();
  });

  it('marks virtual occurrences in the month grid', async () => {
    await launchApp({ series: [createSeries({ rule: 'weekly', weekdays: [1] })] });

    await pressControl('Show month');

    expect(within(screen.getByTestId('month-grid')).getAllByLabelText(/, 1 task$/)).toHaveLength(4);
  });

  it('opens the Day list on a long press of a date', async () => {
    await launchApp({ tasks: [createTask({ date: TOMORROW })] });
    await pressControl('Show month');

    fireEvent(screen.getByLabelText(/^Thursday 14/), 'longPress');

    expect(await screen.findByTestId('day-list')).toHaveTextContent(/Thursday 14.*Deep work/);
  });

  it.each([
    [1, '4 – 10 January'],
    [0, '10 – 16 January'],
  ])('with firstWeekday %i shows the Analytics week %s', async (firstWeekday, expectedRange) => {
    const services = createServices();
    services.system.getLocaleSettings.mockReturnValue({ ...LOCALE_SETTINGS, firstWeekday });
    await renderApp(services);

    await pressButtons(/^Sunday 10 January/, 'Analytics');
    await pressControl('Week', 'radio');

    expect(screen.getByText(expectedRange)).toBeOnTheScreen();
  });
});

describe('the clock', () => {
  it.each([
    ['follows today', /^Today, /, /14 January/],
    ['keeps another selected date', /^Monday 11/, /11 January/],
  ])('%s at midnight', async (_behavior, dateButtonName, expectedName) => {
    jest.setSystemTime(LAST_MINUTE);
    await launchApp();
    await pressControl(dateButtonName);

    await advanceTime(60_000);

    expect(getSelectedDate()).toHaveAccessibleName(expectedName);
  });

  it('defers the rollover until a dialog has closed', async () => {
    jest.setSystemTime(LAST_MINUTE);
    await launchApp();
    await pressControl(/choose month/);

    await advanceTime(60_000);
    expect(screen.getByLabelText(/^Wednesday 13/, { includeHiddenElements: true })).toBeSelected();

    await pressControl('Cancel');
    expect(getSelectedDate()).toHaveAccessibleName(/14 January/);
  });

  it('updates on return to the foreground', async () => {
    await launchApp();
    jest.setSystemTime(new Date('2027-01-16T07:00'));

    await enterForeground();

    expect(getSelectedDate()).toHaveAccessibleName(/^Today, Saturday 16/);
  });

  it('re-renders neither the dial face nor the segments on a minute tick', async () => {
    const componentSpies = [
      jest.spyOn(dialFace, 'DialFace'),
      jest.spyOn(segmentShape, 'SegmentShape'),
    ];
    await launchApp({ tasks: [createTask()] });

    await advanceTime(60_000);

    expect(componentSpies.map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
  });

  it('reloads after a time zone change, once no draft is open', async () => {
    const { system } = await launchApp();
    await openNewTask('Essay');
    system.getLocaleSettings.mockReturnValue({ ...LOCALE_SETTINGS, timeZone: 'Europe/Paris' });

    await enterForeground();
    expect(system.reloadApp).not.toHaveBeenCalled();

    await saveSheet();
    expect(system.reloadApp).toHaveBeenCalledTimes(1);
  });
});
