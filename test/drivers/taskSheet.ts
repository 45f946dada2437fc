import { act, screen, waitFor } from '@testing-library/react-native';

import { advanceTime, WINDOW_METRICS } from './app';
import { answerTimePicker, fillField, pressControl } from './controls';

/** Jest has no layout engine, and the sheet does not animate until it has been measured. */
export async function layOutSheet() {
  const sheet = await screen.findByTestId('task-sheet');
  const measuredViews = sheet.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout,
  );
  act(() =>
    measuredViews.forEach((view) =>
      view.props.onLayout({ nativeEvent: { layout: WINDOW_METRICS.frame } }),
    ),
  );
  await advanceTime(1000);
}

export async function openNewTask(title: string) {
  await pressControl('Add task');
  await layOutSheet();
  fillField('Title', title);
}

export async function setTimeField(label: 'Start' | 'End', hour: number, minute = 0) {
  await pressControl(new RegExp(`^${label}, `));
  await answerTimePicker(hour, minute);
}

export async function waitForSheetToClose() {
  await waitFor(
    () =>
      expect(screen.queryAllByTestId('task-sheet', { includeHiddenElements: true }).length).toBe(0),
    { timeout: 3000 },
  );
}

export async function saveSheet() {
  await pressControl('Save');
  await waitForSheetToClose();
}
