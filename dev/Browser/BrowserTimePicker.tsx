import { type ReactNode, useState } from 'react';

import { Wheel } from '@Components/Controls/Wheel';
import { WheelDialog } from '@Components/Overlay/WheelDialog';
import { HOURS_PER_DAY, MINUTES_PER_HOUR } from '@Constants/Time';
import { usePlannerState } from '@Contexts/StoreProvider';
import { selectUse24h } from '@Store/selectors';
import type { TimePickerProps } from '@Types/Dialogs';
import { createRange } from '@Utils/numbers';
import { formatTime } from '@Utils/timeFormat';

const MINUTE_OPTIONS = createRange(MINUTES_PER_HOUR).map((value) => ({
  label: String(value).padStart(2, '0'),
  value,
}));

export function BrowserTimePicker({
  title,
  minuteOfDay,
  onConfirm,
  onDismiss,
}: TimePickerProps): ReactNode {
  const use24h = usePlannerState(selectUse24h);
  const [hour, setHour] = useState(Math.floor(minuteOfDay / MINUTES_PER_HOUR));
  const [minute, setMinute] = useState(minuteOfDay % MINUTES_PER_HOUR);
  const hourOptions = createRange(HOURS_PER_DAY).map((value) => ({
    label: formatTime(value * MINUTES_PER_HOUR, use24h).replace(':00', ''),
    value,
  }));

  return (
    <WheelDialog
      title={title}
      onDone={() => onConfirm(hour * MINUTES_PER_HOUR + minute)}
      onDismiss={onDismiss}
    >
      <Wheel label="Hour" options={hourOptions} value={hour} onChange={setHour} />
      <Wheel label="Minute" options={MINUTE_OPTIONS} value={minute} onChange={setMinute} />
    </WheelDialog>
  );
}
