import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { usePlannerState, useViewState } from '@Contexts/StoreProvider';
import { useToast } from '@Hooks/useToast';
import { selectUse24h } from '@Store/selectors';
import type { DateTimePickerProps } from '@Types/Dialogs';

import { confirmValue, getInitialValue, getMinimumValue } from './pickerValue';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

/** Opens the system dialog once. The library's component form reopens it when a prop changes. */
export function AndroidPicker(props: DateTimePickerProps): null {
  const use24h = usePlannerState(selectUse24h);
  const firstWeekday = useViewState((state) => state.firstWeekday);
  const showToast = useToast();

  const openPicker = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: getInitialValue(props),
      minimumDate: getMinimumValue(props),
      is24Hour: use24h,
      firstDayOfWeek: WEEKDAYS[firstWeekday],
      onValueChange: (_event, value) => confirmValue(props, value),
      onDismiss: props.onDismiss,
      onError: () => {
        showToast({ kind: 'error', message: `Could not open the ${props.mode} picker` });
        props.onDismiss();
      },
    });
  });

  useEffect(() => openPicker(), []);

  return null;
}
