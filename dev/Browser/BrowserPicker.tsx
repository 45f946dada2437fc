import type { ReactNode } from 'react';

import type { DateTimePickerProps } from '@Types/Dialogs';

import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserTimePicker } from './BrowserTimePicker';

/** The stand-in for the native picker, which renders nothing in a browser. */
export function BrowserPicker(props: DateTimePickerProps): ReactNode {
  return props.mode === 'date' ? (
    <BrowserDatePicker {...props} />
  ) : (
    <BrowserTimePicker {...props} />
  );
}
