import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { usePalette } from '@Contexts/PaletteContext';
import { usePlannerState } from '@Contexts/StoreProvider';
import { selectUse24h } from '@Store/selectors';
import type { DateTimePickerProps } from '@Types/Dialogs';

import { Button } from '../Controls/Button';
import { Dialog } from '../Overlay/Dialog';
import { confirmValue, getInitialValue, getMinimumValue } from './pickerValue';

export function IosPicker(props: DateTimePickerProps): ReactNode {
  const palette = usePalette();
  const use24h = usePlannerState(selectUse24h);
  const [value, setValue] = useState(() => getInitialValue(props));

  return (
    <Dialog title={props.title} onDismiss={props.onDismiss}>
      <NativeDateTimePicker
        testID="ios-picker"
        mode={props.mode}
        display="spinner"
        value={value}
        minimumDate={getMinimumValue(props)}
        // iOS has no `is24Hour` option; the locale selects the clock format.
        locale={use24h ? 'en_GB' : 'en_US'}
        themeVariant={palette.isDark ? 'dark' : 'light'}
        textColor={palette.text}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => confirmValue(props, value)} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
