import { screen, waitFor } from '@testing-library/react-native';

import {
  advanceTime,
  commitListener,
  getStoredData,
  launchApp,
  restartApp,
} from '@Test/drivers/app';
import { pressControl } from '@Test/drivers/controls';
import {
  dragSegment,
  listSegmentLabels,
  measureSegments,
  runSegmentAction,
  startDrag,
  tapDial,
} from '@Test/drivers/dial';
import { createTask } from '@Test/factories';
import { injectWriteFaults } from '@Test/faultInjection';

const task = createTask({ startMin: 540, durationMin: 90 });
const data = { tasks: [task] };

describe('moving a task', () => {
  it('keeps the new time after a restart', async () => {
    const services = await launchApp(data);

    await dragSegment(9.5, 11.5);
    await restartApp(services);

    expect(listSegmentLabels()).toEqual(['Deep work, 11:00 to 12:30']);
  });

  it.each([
    [true, ['lift', 'tick', 'tick']],
    [false, []],
  ])('with the haptics setting %s plays %j for two snaps', async (haptics, expectedEffects) => {
    const services = await launchApp({ ...data, settings: { haptics } });

    await (await startDrag(9.5)).movePointer(10, 10.01, 10.25);

    expect(services.haptics.playEffect.mock.calls.flat()).toEqual(expectedEffects);
  });

  it('shows the snapped times in the label', async () => {
    await launchApp(data);

    await (await startDrag(9.5)).movePointer(10.52);

    expect(screen.getByTestId('drag-label')).toHaveTextContent('10:00 – 11:30');
  });

  it('moves an overlapped segment inward before the drop', async () => {
    await launchApp({ tasks: [task, createTask({ startMin: 720 })] });

    await (await startDrag(9.5)).movePointer(12);

    await waitFor(() => expect(measureSegments()[1].outerRadius).toBeCloseTo(110.5));
  });

  it('returns the segment when the gesture is cancelled', async () => {
    const services = await launchApp(data);
    const drag = await startDrag(9.5);
    await drag.movePointer(14);
    await waitFor(() => expect(measureSegments()[0].endMin).toBeGreaterThan(800));

    await drag.cancelGesture();

    await waitFor(() => expect(measureSegments()[0].startMin).toBeLessThan(542));
    expect(getStoredData(services).tasks).toEqual([task]);
  });

  it('reports a failed write and keeps the stored time', async () => {
    injectWriteFaults((await launchApp(data)).storage);

    await dragSegment(9.5, 11.5);

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect(listSegmentLabels()).toEqual(['Deep work, 9:00 to 10:30']);
  });
});

describe('the work that a drag causes', () => {
  it.each([
    ['between snaps', [10.01, 10.02, 10.03], 0],
    ['for three snaps', [10.25, 10.5, 10.75], 3],
  ])('is a bounded number of React commits %s', async (_phase, hours, commitCount) => {
    await launchApp(data);
    const drag = await startDrag(9.5);
    await drag.movePointer(10);
    await advanceTime(500);
    commitListener.mockClear();

    await drag.movePointer(...hours);
    await advanceTime(500);

    expect(commitListener).toHaveBeenCalledTimes(commitCount);
  });

  it.each([
    ['a drop', [10, 11], 1],
    ['a long press without movement', [], 0],
  ])('is a bounded number of storage writes for %s', async (_gesture, hours, writeCount) => {
    const { getWriteCount } = injectWriteFaults((await launchApp(data)).storage, () => false);
    const drag = await startDrag(9.5);

    await drag.movePointer(...hours);
    await drag.releasePointer();

    expect(getWriteCount()).toBe(writeCount);
  });
});

describe('the resize handles', () => {
  it('change the length after one long press', async () => {
    await launchApp(data);
    await (await startDrag(9.5)).releasePointer();

    await dragSegment(11, 12, 'dial-resize');

    expect(listSegmentLabels()).toEqual(['Deep work, 9:00 to 11:30']);
  });

  it('are dismissed by a tap on free time, which opens nothing', async () => {
    await launchApp(data);
    await (await startDrag(9.5)).releasePointer();

    await tapDial(16);

    expect(screen.queryAllByTestId(/resize-handle|task-sheet/)).toHaveLength(0);
  });
});

it.each([
  ['earlier', '8:45 to 10:15'],
  ['later', '9:15 to 10:45'],
  ['longer', '9:00 to 10:45'],
  ['shorter', '9:00 to 10:15'],
])('applies the screen reader action "%s"', async (actionName, expectedTimes) => {
  await launchApp(data);

  await runSegmentAction('Deep work, 9:00 to 10:30', actionName);

  expect(listSegmentLabels()).toEqual([`Deep work, ${expectedTimes}`]);
});

describe('the Undo toast', () => {
  it('reverts a move with one tap', async () => {
    const services = await launchApp(data);
    await dragSegment(9.5, 11.5);

    await pressControl('Undo');

    expect(getStoredData(services).tasks).toEqual([task]);
  });

  it('hides when the Task sheet opens', async () => {
    await launchApp(data);
    await dragSegment(9.5, 11.5);

    await tapDial(11.5);

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });

  it('hides after a later write', async () => {
    await launchApp(data);
    await dragSegment(9.5, 11.5);

    await pressControl('Mark Deep work done', 'checkbox');

    expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  });
});
