import { type ReactNode, useState } from 'react';

import type { DialogResultProps } from '@Types/Dialogs';
import type { IsoDate } from '@Types/Records';
import { createClampedDate, getDateParts } from '@Utils/dates';

import { Wheel } from '../Controls/Wheel';
import { WheelDialog } from '../Overlay/WheelDialog';
import { listYearOptions, MONTH_OPTIONS } from './wheelOptions';

interface MonthWheelDialogProps extends DialogResultProps<IsoDate> {
  initialDate: IsoDate;
}

/** Confirms the day of `initialDate` in the chosen month, or the last day of a shorter month. */
export function MonthWheelDialog({
  initialDate,
  onConfirm,
  onDismiss,
}: MonthWheelDialogProps): ReactNode {
  const initial = getDateParts(initialDate);
  const [month, setMonth] = useState(initial.month);
  const [year, setYear] = useState(initial.year);

  return (
    <WheelDialog
      title="Go to month"
      onDone={() => onConfirm(createClampedDate(year, month, initial.day))}
      onDismiss={onDismiss}
    >
      <Wheel label="Month" options={MONTH_OPTIONS} value={month} onChange={setMonth} />
      <Wheel label="Year" options={listYearOptions(initial.year)} value={year} onChange={setYear} />
    </WheelDialog>
  );
}
