import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { MonthWheelDialog } from '@Components/DateStrip/MonthWheelDialog';
import { Icon } from '@Components/Icon';
import { MIN_REGULAR_WIDTH, MIN_TOUCH_TARGET, SPACING } from '@Constants/Tokens';
import { useDialogs } from '@Contexts/DialogContext';
import { useViewState, useViewStore } from '@Contexts/StoreProvider';
import { selectDate } from '@Store/Actions/viewActions';
import type { IsoDate } from '@Types/Records';
import { formatMonthAndYear } from '@Utils/dateFormat';

/** `isCompact` makes room for the "Today" button. */
export function MonthButton({ isCompact }: { isCompact: boolean }): ReactNode {
  const viewStore = useViewStore();
  const selectedDate = useViewState((state) => state.selectedDate);
  const { openDialog } = useDialogs();
  const isNarrow = useSafeAreaFrame().width < MIN_REGULAR_WIDTH;

  async function chooseMonth(): Promise<void> {
    const date = await openDialog<IsoDate>((props) => (
      <MonthWheelDialog initialDate={selectedDate} {...props} />
    ));
    if (date) selectDate(viewStore, date);
  }

  return (
    <Touchable
      aria-label={`${formatMonthAndYear(selectedDate)}, choose month`}
      onPress={chooseMonth}
      style={styles.button}
    >
      <AppText
        variant={isCompact && isNarrow ? 'heading' : 'title'}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.label}
      >
        {formatMonthAndYear(selectedDate, isCompact || isNarrow ? 'short' : 'long')}
      </AppText>
      <Icon name="chevron-down" size={17} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
