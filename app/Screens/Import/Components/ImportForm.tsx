import { type ReactNode, useState } from 'react';

import { Button } from '@Components/Controls/Button';
import { SegmentedControl } from '@Components/Controls/SegmentedControl';
import { InlineMessage } from '@Components/InlineMessage';
import { ScreenBody } from '@Components/Layout/ScreenBody';
import { SectionHeader } from '@Components/Layout/SectionHeader';
import { StatusView } from '@Components/StatusView';
import { usePlannerState } from '@Contexts/StoreProvider';
import { createImportPreview } from '@Domain/Import/importPreview';
import { useRootNavigation } from '@Hooks/useRootNavigation';
import type { LoadedCalendar } from '@Types/Calendar';
import type { DateRange } from '@Types/Schedule';
import { formatShortDate } from '@Utils/dateFormat';
import { formatCount } from '@Utils/text';

import { useImportSelection } from '../Hooks/useImportSelection';
import { CalendarToggles } from './CalendarToggles';
import { EventSection } from './EventSection';

interface ImportFormProps {
  calendars: readonly LoadedCalendar[];
  /** The seven days that `calendars` were loaded for. */
  weekRange: DateRange;
}

export function ImportForm({ calendars, weekRange }: ImportFormProps): ReactNode {
  const navigation = useRootNavigation();
  const tasks = usePlannerState((state) => state.tasks);
  const disabledIds = usePlannerState((state) => state.settings.disabledCalendarIds);
  const { startDate } = weekRange;
  const [endDate, setEndDate] = useState(startDate);
  const enabledCalendars = calendars.filter(({ id }) => !disabledIds.includes(id));
  const { candidates, allDayCount } = createImportPreview(
    enabledCalendars,
    { startDate, endDate },
    tasks,
  );
  const selection = useImportSelection(candidates);
  const checkedCount = selection.checkedCandidates.length;
  const areAllImported = candidates.every(({ status }) => status === 'imported');

  const footer = areAllImported ? (
    <Button variant="secondary" label="Done" onPress={() => navigation.goBack()} />
  ) : (
    <Button
      label={checkedCount > 0 ? `Import ${formatCount(checkedCount, 'event')}` : 'Import'}
      disabled={checkedCount === 0}
      onPress={selection.importChecked}
    />
  );

  return (
    <ScreenBody footer={footer}>
      <SegmentedControl
        label="Date range"
        options={[
          { label: formatShortDate(startDate), value: startDate },
          { label: '7 days', value: weekRange.endDate },
        ]}
        value={endDate}
        onChange={setEndDate}
      />
      <SectionHeader title="Calendars" />
      <CalendarToggles calendars={calendars} />
      {[...new Set(candidates.map(({ date }) => date))].map((date) => (
        <EventSection
          key={date}
          date={date}
          candidates={candidates.filter((candidate) => candidate.date === date)}
          selection={selection}
        />
      ))}
      {allDayCount > 0 && (
        <InlineMessage
          kind="info"
          message={`${formatCount(allDayCount, 'all-day event')} skipped`}
        />
      )}
      {areAllImported && candidates.length > 0 && (
        <InlineMessage kind="info" message="You are up to date. Everything here is on your dial." />
      )}
      {candidates.length === 0 && (
        <StatusView
          icon="calendar-clear-outline"
          badgeIcon="search"
          title="No events to import"
          message={
            enabledCalendars.length === 0
              ? 'Turn on a calendar to see its events.'
              : 'There are no timed events on these dates. Try another date or calendar.'
          }
        />
      )}
    </ScreenBody>
  );
}
