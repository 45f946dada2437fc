import type { ReactNode } from 'react';

import { AnimatedRow } from '@Components/Layout/AnimatedRow';
import { TaskCard } from '@Components/Tasks/TaskCard';
import { usePlannerState, useViewState } from '@Contexts/StoreProvider';
import { formatRecurrence } from '@Domain/Recurrence/formatRecurrence';
import { findTaskSeries } from '@Domain/Recurrence/seriesRecords';
import type { DayEntry } from '@Types/Schedule';
import { formatDuration } from '@Utils/timeFormat';

import { TaskActions } from './TaskActions';

interface DayListCardProps {
  entry: DayEntry;
  isExpanded: boolean;
  onPress: () => void;
}

export function DayListCard({
  entry: { task, isContinuation },
  isExpanded,
  onPress,
}: DayListCardProps): ReactNode {
  const series = usePlannerState((state) => findTaskSeries(state.series, task));
  const firstWeekday = useViewState((state) => state.firstWeekday);
  const detail = series ? formatRecurrence(series, firstWeekday) : formatDuration(task.durationMin);

  return (
    <TaskCard
      task={task}
      detail={isContinuation ? 'Overnight' : detail}
      isExpanded={isExpanded}
      onPress={onPress}
    >
      {isExpanded && (
        <AnimatedRow>
          <TaskActions task={task} />
        </AnimatedRow>
      )}
    </TaskCard>
  );
}
