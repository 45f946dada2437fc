import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { androidPickerStub, resolveAndroidPicker } from '../androidPickerStub';
import { advanceTime } from './app';

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

export function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Like a native picker, changes some fields of the value that the app passed in. */
async function answerPicker(action: string, updateValue: (value: Date) => number) {
  if (Platform.OS === 'android') {
    const [options] = androidPickerStub.open.mock.lastCall!;
    const timestamp = updateValue(new Date(options.value));
    return act(async () => resolveAndroidPicker({ action, timestamp }));
  }
  const picker = screen.getByTestId('ios-picker');
  fireEvent(picker, 'change', {
    nativeEvent: { timestamp: updateValue(new Date(picker.props.date)) },
  });
  await pressControl('Done');
}

export function answerDatePicker(date: string) {
  const [year, month, day] = date.split('-').map(Number);
  return answerPicker('dateSetAction', (value) => value.setFullYear(year, month - 1, day));
}

export function answerTimePicker(hour: number, minute: number) {
  return answerPicker('timeSetAction', (value) => value.setHours(hour, minute));
}
