import type { ReactNode } from 'react';

import type { IsoDate } from './Records';

interface DialogText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

export interface ConfirmRequest extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface ChoiceRequest<Value> extends DialogText {
  options: readonly { label: string; value: Value; isDestructive?: boolean }[];
}

export interface SelectionRequest<Value> extends DialogText {
  options: readonly { label: string; value: Value }[];
  selectedValue: Value;
}

interface DateRequest {
  title: string;
  date: IsoDate;
  minimumDate?: IsoDate;
}

interface TimeRequest {
  title: string;
  minuteOfDay: number;
}

/** A dismissed dialog resolves to `false` or `undefined`. */
export interface Dialogs {
  openDialog: <Value>(
    renderDialog: (props: DialogResultProps<Value>) => ReactNode,
  ) => Promise<Value | undefined>;
  confirmAction: (request: ConfirmRequest) => Promise<boolean>;
  chooseOption: <Value>(request: ChoiceRequest<Value>) => Promise<Value | undefined>;
  selectValue: <Value>(request: SelectionRequest<Value>) => Promise<Value | undefined>;
  showNotice: (request: DialogText) => Promise<undefined>;
  pickDate: (request: DateRequest) => Promise<IsoDate | undefined>;
  pickTime: (request: TimeRequest) => Promise<number | undefined>;
}

export interface DialogResultProps<Value> {
  onConfirm: (value: Value) => void;
  onDismiss: () => void;
}

export type DatePickerProps = DateRequest & DialogResultProps<IsoDate> & { mode: 'date' };
export type TimePickerProps = TimeRequest & DialogResultProps<number> & { mode: 'time' };

/** The picker is open for as long as it is mounted. */
export type DateTimePickerProps = DatePickerProps | TimePickerProps;
