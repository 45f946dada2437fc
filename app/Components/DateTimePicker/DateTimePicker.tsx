import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '@Types/Dialogs';

import { AndroidPicker } from './AndroidPicker';
import { IosPicker } from './IosPicker';

export function DateTimePicker(props: DateTimePickerProps): ReactNode {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}
