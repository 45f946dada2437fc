import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@Components/Controls/SwitchRow';
import { Icon } from '@Components/Icon';
import { InlineMessage } from '@Components/InlineMessage';
import { Card } from '@Components/Layout/Card';
import { FieldLabel } from '@Components/Layout/FieldLabel';
import { SPACING } from '@Constants/Tokens';
import { usePlannerState, usePlannerStore } from '@Contexts/StoreProvider';
import { getCalendarColor } from '@Domain/Import/importPreview';
import { useResultHandler } from '@Hooks/useResultHandler';
import { updateSettings } from '@Store/Actions/settingsActions';
import type { LoadedCalendar } from '@Types/Calendar';

export function CalendarToggles({
  calendars,
}: {
  calendars: readonly LoadedCalendar[];
}): ReactNode {
  const store = usePlannerStore();
  const disabledIds = usePlannerState((state) => state.settings.disabledCalendarIds);
  const handleResult = useResultHandler();

  function setCalendarEnabled(calendarId: string, isEnabled: boolean): void {
    const disabledCalendarIds = isEnabled
      ? disabledIds.filter((id) => id !== calendarId)
      : [...disabledIds, calendarId];
    handleResult(updateSettings(store, { disabledCalendarIds }));
  }

  return (
    <Card>
      {calendars.map((calendar) => {
        const isEnabled = !disabledIds.includes(calendar.id);
        return (
          <View key={calendar.id}>
            <SwitchRow
              label={calendar.title}
              accessibilityHint={calendar.isReadOnly ? 'Read-only' : undefined}
              leading={<Icon name="ellipse" size={15} color={getCalendarColor(calendar)} />}
              badge={calendar.isReadOnly && <FieldLabel>Read-only</FieldLabel>}
              isOn={isEnabled}
              onChange={(isOn) => setCalendarEnabled(calendar.id, isOn)}
            />
            {isEnabled && calendar.hasError && (
              <View style={styles.error}>
                <InlineMessage kind="error" message={`Could not read “${calendar.title}”`} />
              </View>
            )}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  error: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
