import type { DateTimePickerProps } from '@Types/Dialogs';
import type { IsoDate } from '@Types/Records';
import { convertToInstant, convertToWallClock } from '@Utils/dates';

/** No time zone has a transition on this date, so every minute of it exists. */
const TIME_REFERENCE_DATE = '2021-06-15';
const NOON_MIN = 720;

function convertDateToInstant(date: IsoDate): Date {
  return convertToInstant({ date, minuteOfDay: NOON_MIN });
}

export function getInitialValue(props: DateTimePickerProps): Date {
  if (props.mode === 'date') return convertDateToInstant(props.date);
  return convertToInstant({ date: TIME_REFERENCE_DATE, minuteOfDay: props.minuteOfDay });
}

export function getMinimumValue(props: DateTimePickerProps): Date | undefined {
  return props.mode === 'date' && props.minimumDate
    ? convertDateToInstant(props.minimumDate)
    : undefined;
}

export function confirmValue(props: DateTimePickerProps, value: Date): void {
  const { date, minuteOfDay } = convertToWallClock(value);
  if (props.mode === 'date') props.onConfirm(date);
  else props.onConfirm(minuteOfDay);
}
