import { type ReactNode, useState } from 'react';

import { ScreenBody } from '@Components/Layout/ScreenBody';
import { StackScreen } from '@Components/Layout/StackScreen';
import { StatusView } from '@Components/StatusView';
import { usePlannerState, useViewState } from '@Contexts/StoreProvider';
import type { Period } from '@Domain/Analytics/periods';
import { createReport } from '@Domain/Analytics/report';
import { selectIsPro } from '@Store/selectors';
import { formatHours } from '@Utils/timeFormat';

import { LockedInsights } from './Components/LockedInsights';
import { PeriodSelector } from './Components/PeriodSelector';
import { ProInsights } from './Components/ProInsights';
import { StatCard } from './Components/StatCard';
import { StatRow } from './Components/StatRow';

export function AnalyticsScreen(): ReactNode {
  const schedule = usePlannerState((state) => state.schedule);
  const isPro = usePlannerState(selectIsPro);
  const selectedDate = useViewState((state) => state.selectedDate);
  const firstWeekday = useViewState((state) => state.firstWeekday);
  const [period, setPeriod] = useState<Period>({ unit: 'day', date: selectedDate });
  const report = createReport(schedule, period, firstWeekday);
  const { plannedMin, completedMin, taskCount } = report.totals;

  return (
    <StackScreen title="Analytics">
      <ScreenBody>
        <PeriodSelector period={period} onChange={setPeriod} />
        <StatRow>
          <StatCard label="Planned" value={formatHours(plannedMin)} />
          <StatCard label="Completed" value={formatHours(completedMin)} />
          <StatCard label="Tasks" value={taskCount} />
        </StatRow>
        {taskCount === 0 && (
          <StatusView
            icon="pie-chart-outline"
            badgeIcon="time"
            title="No tasks in this period"
            message="Plan something on the dial, or choose another period."
          />
        )}
        {isPro && <ProInsights report={report} />}
        {!isPro && taskCount > 0 && <LockedInsights />}
      </ScreenBody>
    </StackScreen>
  );
}
