import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from '@Test/drivers/app';
import { pressControl } from '@Test/drivers/controls';
import { createTask, TODAY } from '@Test/factories';

async function openAnalytics(proUnlocked: boolean) {
  await launchApp({
    tasks: [createTask({ done: true }), createTask({ startMin: 720, iconKey: 'study' })],
    settings: { proUnlocked },
  });
  await pressControl('Analytics');
}

describe('Analytics with Pro', () => {
  beforeEach(() => openAnalytics(true));

  it('shows 2 h planned, 1 h completed and a rate of 50%', () => {
    expect(screen.getByTestId('stat-Planned')).toHaveTextContent('Planned2 h');
    expect(screen.getByTestId('stat-Completed')).toHaveTextContent('Completed1 h');
    expect(screen.getByTestId('stat-Completion rate')).toHaveTextContent(/50%/);
  });

  it.each([
    ['Icon', 'Study, 1 h'],
    ['Colour', 'Blue, 2 h'],
  ])('grouped by %s has the text alternative "%s"', async (grouping, expectedLabel) => {
    await pressControl(grouping, 'radio');

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('shows the value of a tapped trend bar', () => {
    fireEvent.press(screen.getByTestId(`trend-${TODAY}`));

    expect(screen.getByText('Wed 13 Jan · 1 h of 2 h completed')).toBeOnTheScreen();
  });

  it('lets a screen reader step through the trend', () => {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
      text: 'Thu 7 Jan · 0 h of 0 h completed',
    });
  });

  it('says when a period has no tasks', async () => {
    await pressControl('Previous day');

    expect(screen.getByText('No tasks in this period')).toBeOnTheScreen();
  });
});

it('shows none of the Pro figures on the free tier', async () => {
  await openAnalytics(false);

  expect(screen.getAllByLabelText(/unlock with Pro$/)).toHaveLength(4);
  expect(screen.queryAllByText(/50%|Study/)).toHaveLength(0);
});
