import { type ReactNode, useEffect, useState } from 'react';

import { DayActionsMenu } from '@Components/DayActions/DayActionsMenu';
import { AnimatedRow } from '@Components/Layout/AnimatedRow';
import { SectionHeader } from '@Components/Layout/SectionHeader';
import { TaskCard } from '@Components/Tasks/TaskCard';
import { calculateDayTotals } from '@Domain/schedule';
import { getRemainingMinutes, listUpcomingEntries } from '@Domain/upcomingTasks';
import { useCurrentMinute } from '@Hooks/useCurrentMinute';
import { useTaskNavigation } from '@Hooks/useTaskNavigation';
import type { IsoDate } from '@Types/Records';
import type { DayEntry } from '@Types/Schedule';
import { formatDuration } from '@Utils/timeFormat';

import { DayEndCard } from './DayEndCard';

const MAX_CARD_COUNT = 2;
/** A completed card stays this long, so that a double tap cannot reach the one after it. */
const REMOVAL_DELAY_MS = 700;

interface UpcomingTaskListProps {
  date: IsoDate;
  entries: readonly DayEntry[];
}

export function UpcomingTaskList({ date, entries }: UpcomingTaskListProps): ReactNode {
  const currentMinute = useCurrentMinute(date);
  const { openTask } = useTaskNavigation();
  const { taskCount, doneCount } = calculateDayTotals(entries);
  // Indexes, because completing a virtual occurrence changes its id.
  const [toggledIndexes, setToggledIndexes] = useState<number[]>([]);
  const upcomingEntries = listUpcomingEntries(entries, currentMinute);
  const visibleEntries = entries
    .filter((entry, index) => toggledIndexes.includes(index) || upcomingEntries.includes(entry))
    .slice(0, MAX_CARD_COUNT);

  useEffect(() => {
    if (toggledIndexes.length === 0) return;
    const timer = setTimeout(() => setToggledIndexes([]), REMOVAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [toggledIndexes]);

  return (
    <>
      <SectionHeader
        title={currentMinute === undefined ? 'First up' : 'Now and next'}
        detail={taskCount > 0 ? `${doneCount} of ${taskCount} done` : undefined}
        action={<DayActionsMenu date={date} />}
      />
      {visibleEntries.map((entry) => {
        const index = entries.indexOf(entry);
        const remainingMin = getRemainingMinutes(entry, currentMinute);
        return (
          <AnimatedRow key={index}>
            <TaskCard
              task={entry.task}
              detail={
                remainingMin === undefined ? undefined : `${formatDuration(remainingMin)} left`
              }
              onPress={() => openTask(entry.task)}
              onDoneToggled={() => setToggledIndexes([...toggledIndexes, index])}
            />
          </AnimatedRow>
        );
      })}
      {visibleEntries.length === 0 && <DayEndCard incompleteCount={taskCount - doneCount} />}
    </>
  );
}
