import { screen, waitFor } from '@testing-library/react-native';

import { advanceTime, getStoredData, launchApp } from '@Test/drivers/app';
import { fillField, pressControl } from '@Test/drivers/controls';
import { listSegmentLabels, measureSegments, openTaskAt, tapDial } from '@Test/drivers/dial';
import { openNewTask, saveSheet, setTimeField } from '@Test/drivers/taskSheet';
import { createTask, createTasks, YESTERDAY } from '@Test/factories';

describe('a new task', () => {
  it.each([
    ['Blue', '#5B8CFF'],
    ['Pink', '#FF7EB6'],
  ])('is drawn as a %s segment from 9:00 to 10:30', async (colorName, fill) => {
    await launchApp();
    await openNewTask('Essay');
    await setTimeField('Start', 9);
    await setTimeField('End', 10, 30);
    await pressControl(colorName, 'radio');

    await saveSheet();

    expect(listSegmentLabels()).toEqual(['Essay, 9:00 to 10:30']);
    await waitFor(() =>
      expect(measureSegments()).toMatchObject([
        { fill, startMin: expect.closeTo(540, -0.6), endMin: expect.closeTo(630, -0.6) },
      ]),
    );
  });

  it('is not drawn until the sheet has closed', async () => {
    await launchApp();
    await openNewTask('Essay');

    await saveSheet();

    expect(measureSegments()[0].endMin).toBeLessThan(570);
  });

  it('pops outward after it has filled, and springs back', async () => {
    await launchApp();
    await openNewTask('Essay');

    await saveSheet();

    await waitFor(() => expect(measureSegments()[0].outerRadius).toBeGreaterThan(153), {
      interval: 16,
    });
    await waitFor(() => expect(measureSegments()[0].outerRadius).toBeCloseTo(151));
  });

  it('is created from a tap on free time and a suggestion', async () => {
    const template = {
      title: 'Piano practice',
      colorHex: '#FF7EB6',
      iconKey: 'music',
      durationMin: 45,
    };
    const services = await launchApp({ tasks: [createTask({ ...template, date: YESTERDAY })] });

    await openTaskAt(14.3);
    fillField('Title', 'pia');
    await pressControl('Piano practice, 45 min');
    await saveSheet();

    expect(getStoredData(services).tasks[1]).toMatchObject({ ...template, startMin: 855 });
  });
});

describe('overlapping tasks', () => {
  it('draws the second one at a smaller radius', async () => {
    await launchApp({
      tasks: [540, 600].map((startMin) => createTask({ startMin, durationMin: 120 })),
    });

    await waitFor(() =>
      expect(measureSegments().map(({ outerRadius }) => outerRadius)).toEqual([
        expect.closeTo(151),
        expect.closeTo(110.5),
      ]),
    );
  });

  it('opens the Day list from the overflow badge', async () => {
    await launchApp({ tasks: createTasks(5) });
    expect(screen.getByText('+1')).toBeOnTheScreen();

    await tapDial(9.5);

    expect(screen.getByTestId('day-list')).toBeOnTheScreen();
  });
});

it('labels a continuation with the times of the whole task', async () => {
  await launchApp({ tasks: [createTask({ date: YESTERDAY, startMin: 1380, durationMin: 120 })] });

  expect(listSegmentLabels()).toEqual(['Deep work, 23:00 to 1:00']);
});

it('shows the next task and the planned hours in the centre', async () => {
  await launchApp({ tasks: [createTask({ durationMin: 90 })] });

  expect(screen.getByTestId('dial-summary')).toHaveTextContent(
    /Next in 45 min.*Deep work.*1\.5 h planned/,
  );
});

it('updates the remaining time each minute', async () => {
  await launchApp({ tasks: [createTask({ startMin: 480 })] });

  await advanceTime(60_000);

  expect(screen.getByText('8:00 – 9:00 · 44 min left')).toBeOnTheScreen();
});

it('marks a task done with one tap', async () => {
  const services = await launchApp({ tasks: [createTask()] });

  await pressControl('Mark Deep work done', 'checkbox');

  expect(getStoredData(services).tasks).toMatchObject([{ done: true }]);
});

it('shows a completed card briefly before removing it', async () => {
  await launchApp({ tasks: [createTask()] });

  await pressControl('Mark Deep work done', 'checkbox');

  expect(screen.getByRole('checkbox')).toBeChecked();
  expect(await screen.findByText('All done for today')).toBeOnTheScreen();
});
