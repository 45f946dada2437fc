import { type ReactNode, useState } from 'react';

import { Wheel } from '@Components/Controls/Wheel';
import { listYearOptions, MONTH_OPTIONS } from '@Components/DateStrip/wheelOptions';
import { WheelDialog } from '@Components/Overlay/WheelDialog';
import type { DatePickerProps } from '@Types/Dialogs';
import { createClampedDate, getDateParts } from '@Utils/dates';
import { createRange } from '@Utils/numbers';

const DAY_OPTIONS = createRange(31).map((index) => ({
  label: String(index + 1),
  value: index + 1,
}));

export function BrowserDatePicker({
  title,
  date,
  minimumDate = '',
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactNode {
  const [parts, setParts] = useState(getDateParts(date));
  const selectedDate = createClampedDate(parts.year, parts.month, parts.day);

  return (
    <WheelDialog
      title={title}
      onDone={() => onConfirm(selectedDate < minimumDate ? minimumDate : selectedDate)}
      onDismiss={onDismiss}
    >
      <Wheel
        label="Day"
        options={DAY_OPTIONS}
        value={parts.day}
        onChange={(day) => setParts({ ...parts, day })}
      />
      <Wheel
        label="Month"
        options={MONTH_OPTIONS}
        value={parts.month}
        onChange={(month) => setParts({ ...parts, month })}
      />
      <Wheel
        label="Year"
        options={listYearOptions(getDateParts(date).year)}
        value={parts.year}
        onChange={(year) => setParts({ ...parts, year })}
      />
    </WheelDialog>
  );
}
