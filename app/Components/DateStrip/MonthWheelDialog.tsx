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
  const initialParts = getDateParts(initialDate);
  const [month, setMonth] = useState(initialParts.month);
  const [year, setYear] = useState(initialParts.year);

  return (
    <WheelDialog
      title="Go to month"
      onDone={() => onConfirm(createClampedDate(year, month, initialParts.day))}
      onDismiss={onDismiss}
    >
      <Wheel label="Month" options={MONTH_OPTIONS} value={month} onChange={setMonth} />
      <Wheel
        label="Year"
        options={listYearOptions(initialParts.year)}
        value={year}
        onChange={setYear}
      />
    </WheelDialog>
  );
}
