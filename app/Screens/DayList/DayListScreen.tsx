import { Fragment, type ReactNode, useState } from 'react';

import { DayActionsMenu } from '@Components/DayActions/DayActionsMenu';
import { AnimatedRow } from '@Components/Layout/AnimatedRow';
import { SectionHeader } from '@Components/Layout/SectionHeader';
import { TabScrollView } from '@Components/Layout/TabScrollView';
import { EmptyDay } from '@Components/Tasks/EmptyDay';
import { useViewState } from '@Contexts/StoreProvider';
import { listDayRows } from '@Domain/dayRows';
import { calculateDayTotals } from '@Domain/schedule';
import { useDayEntries } from '@Hooks/useDayEntries';
import { formatWeekdayAndDay } from '@Utils/dateFormat';
import { formatCount, joinDetails, preventQuantityBreaks } from '@Utils/text';
import { formatHours } from '@Utils/timeFormat';

import { DayListCard } from './Components/DayListCard';
import { EmptyListIllustration } from './Components/EmptyListIllustration';
import { FreeTimeRow } from './Components/FreeTimeRow';

export function DayListScreen(): ReactNode {
  const date = useViewState((state) => state.selectedDate);
  const isToday = useViewState((state) => state.today === date);
  const entries = useDayEntries(date);
  const [expandedTaskId, setExpandedTaskId] = useState<string>();
  const { taskCount, plannedMin } = calculateDayTotals(entries);
  const totalsText = joinDetails([formatCount(taskCount, 'task'), formatHours(plannedMin)]);

  if (entries.length === 0) {
    return (
      <TabScrollView testID="day-list">
        <EmptyListIllustration />
        <EmptyDay />
      </TabScrollView>
    );
  }

  return (
    <TabScrollView key={date} testID="day-list">
      <SectionHeader
        title={`${isToday ? 'Today, ' : ''}${formatWeekdayAndDay(date)}`}
        detail={taskCount > 0 ? preventQuantityBreaks(totalsText) : undefined}
        action={<DayActionsMenu date={date} />}
      />
      {listDayRows(entries).map(({ entry, precedingGap }) => {
        const isExpanded = entry.task.id === expandedTaskId;
        return (
          <Fragment key={entry.task.id}>
            {precedingGap && (
              <AnimatedRow>
                <FreeTimeRow {...precedingGap} />
              </AnimatedRow>
            )}
            <AnimatedRow>
              <DayListCard
                entry={entry}
                isExpanded={isExpanded}
                onPress={() => setExpandedTaskId(isExpanded ? undefined : entry.task.id)}
              />
            </AnimatedRow>
          </Fragment>
        );
      })}
    </TabScrollView>
  );
}
