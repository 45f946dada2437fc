import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@Components/Controls/Chip';
import { ChipGroup } from '@Components/Controls/ChipGroup';
import { SwitchRow } from '@Components/Controls/SwitchRow';
import { Icon } from '@Components/Icon';
import { InlineMessage } from '@Components/InlineMessage';
import { Card } from '@Components/Layout/Card';
import { MINUTES_PER_HOUR } from '@Constants/Time';
import { SPACING } from '@Constants/Tokens';
import { useDialogs } from '@Contexts/DialogContext';
import { usePlannerState, useViewState } from '@Contexts/StoreProvider';
import {
  canEndNextDay,
  getDraftDuration,
  setDraftDate,
  setDraftDuration,
  setDraftEnd,
  setDraftStart,
} from '@Domain/taskDraft';
import { selectUse24h } from '@Store/selectors';
import { formatDate } from '@Utils/dateFormat';
import { formatDuration, formatHours, formatTime } from '@Utils/timeFormat';

import type { FieldProps } from '../Hooks/useTaskForm';
import { PickerField } from './PickerField';

const DURATION_PRESETS = [15, 30, 60, 90, 120];

export function TimeFields({ draft, errors, color, onChange }: FieldProps): ReactNode {
  const use24h = usePlannerState(selectUse24h);
  const today = useViewState((state) => state.today);
  const { pickDate, pickTime } = useDialogs();
  // Without their icons, the longer 12-hour times still share a row with the date.
  const timeIcon = use24h ? 'time-outline' : undefined;

  async function editDate(): Promise<void> {
    const date = await pickDate({ title: 'Date', date: draft.date });
    if (date !== undefined) onChange(setDraftDate(draft, date));
  }

  async function editStart(): Promise<void> {
    const startMin = await pickTime({ title: 'Start time', minuteOfDay: draft.startMin });
    if (startMin !== undefined) onChange(setDraftStart(draft, startMin));
  }

  async function editEnd(): Promise<void> {
    const endMin = await pickTime({ title: 'End time', minuteOfDay: draft.endMin });
    if (endMin !== undefined) onChange(setDraftEnd(draft, endMin));
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <PickerField
          label="Date"
          icon="calendar-outline"
          value={formatDate(draft.date, today)}
          onPress={editDate}
        />
        <View style={[styles.row, styles.times]}>
          <PickerField
            label="Start"
            icon={timeIcon}
            value={formatTime(draft.startMin, use24h)}
            onPress={editStart}
          />
          <PickerField
            label="End"
            icon={timeIcon}
            value={formatTime(draft.endMin, use24h)}
            hasError={errors.time !== undefined}
            onPress={editEnd}
          />
        </View>
      </View>
      <InlineMessage kind="error" message={errors.time} />
      {canEndNextDay(draft) && (
        <Card>
          <SwitchRow
            label="Ends next day"
            leading={<Icon name="moon-outline" tone="accentText" />}
            isOn={draft.endsNextDay}
            onChange={(endsNextDay) => onChange({ ...draft, endsNextDay })}
          />
        </Card>
      )}
      <ChipGroup aria-label="Length">
        {DURATION_PRESETS.map((durationMin) => (
          <Chip
            key={durationMin}
            label={
              durationMin < MINUTES_PER_HOUR
                ? formatDuration(durationMin)
                : formatHours(durationMin)
            }
            color={color}
            isSelected={getDraftDuration(draft) === durationMin}
            onPress={() => onChange(setDraftDuration(draft, durationMin))}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  times: { flexGrow: 4, maxWidth: '100%' },
});
