import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Chip } from '@Components/Controls/Chip';
import { ChipGroup } from '@Components/Controls/ChipGroup';
import { FieldLabel } from '@Components/Layout/FieldLabel';
import { MIN_REGULAR_WIDTH, SPACING } from '@Constants/Tokens';
import { useDialogs } from '@Contexts/DialogContext';
import { useViewState } from '@Contexts/StoreProvider';
import { RULE_LABELS } from '@Domain/Recurrence/formatRecurrence';
import { setDraftEndDate, setDraftRule, toggleDraftWeekday } from '@Domain/taskDraft';
import { formatDate, getWeekdayName } from '@Utils/dateFormat';
import { addMonths, listWeekdays } from '@Utils/dates';

import type { FieldProps } from '../Hooks/useTaskForm';

const RULES = [undefined, 'daily', 'weekdays', 'weekly', 'monthly'] as const;

export function RecurrenceOptions({ draft, color, onChange }: FieldProps): ReactNode {
  const firstWeekday = useViewState((state) => state.firstWeekday);
  const today = useViewState((state) => state.today);
  const { pickDate } = useDialogs();
  const fitsWeekInRow = useSafeAreaFrame().width >= MIN_REGULAR_WIDTH;
  const { recurrence } = draft;
  const endDate = recurrence?.endDate;

  async function editEndDate(): Promise<void> {
    const date = await pickDate({
      title: 'Repeat until',
      date: endDate && endDate >= draft.date ? endDate : addMonths(draft.date, 1),
      minimumDate: draft.date,
    });
    if (date !== undefined) onChange(setDraftEndDate(draft, date));
  }

  return (
    <View style={styles.container}>
      <ChipGroup aria-label="Frequency">
        {RULES.map((rule) => (
          <Chip
            key={rule ?? 'none'}
            label={rule ? RULE_LABELS[rule] : 'None'}
            color={color}
            isSelected={recurrence?.rule === rule}
            onPress={() => onChange(setDraftRule(draft, rule))}
            style={styles.rule}
          />
        ))}
      </ChipGroup>
      {recurrence?.rule === 'weekly' && (
        <>
          <FieldLabel>On</FieldLabel>
          <View style={styles.weekdays}>
            {listWeekdays(firstWeekday).map((weekday) => (
              <Chip
                key={weekday}
                role="checkbox"
                label={getWeekdayName(weekday, 'narrow')}
                aria-label={getWeekdayName(weekday)}
                color={color}
                isSelected={recurrence.weekdays.includes(weekday)}
                onPress={() => onChange(toggleDraftWeekday(draft, weekday))}
                style={[styles.weekday, { flexBasis: fitsWeekInRow ? '14.28%' : '25%' }]}
              />
            ))}
          </View>
        </>
      )}
      {recurrence && (
        <>
          <FieldLabel>Ends</FieldLabel>
          <ChipGroup aria-label="Ends">
            <Chip
              label="Never"
              color={color}
              isSelected={!endDate}
              onPress={() => onChange(setDraftEndDate(draft, undefined))}
            />
            <Chip
              label={endDate ? `On ${formatDate(endDate, today)}` : 'On a date…'}
              color={color}
              isSelected={Boolean(endDate)}
              onPress={editEndDate}
            />
          </ChipGroup>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  rule: { minWidth: '30%' },
  weekdays: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  weekday: { flexGrow: 0, paddingHorizontal: 3 },
});
