import type { ReactNode } from 'react';

import { MINUTES_PER_HOUR } from '@Constants/Time';
import { usePlannerState } from '@Contexts/StoreProvider';
import { formatCompletionRate, type Report } from '@Domain/Analytics/report';
import { selectUse24h } from '@Store/selectors';
import { formatCount } from '@Utils/text';
import { formatHours, formatTime } from '@Utils/timeFormat';

import { DistributionCard } from './DistributionCard';
import { StatCard } from './StatCard';
import { StatRow } from './StatRow';
import { TrendCard } from './TrendCard';

export function ProInsights({ report }: { report: Report }): ReactNode {
  const use24h = usePlannerState(selectUse24h);
  const { totals, busiestHour } = report;
  const hasTasks = totals.taskCount > 0;

  return (
    <>
      {hasTasks && <DistributionCard report={report} />}
      {hasTasks && <TrendCard report={report} />}
      <StatRow>
        <StatCard
          label="Completion rate"
          value={formatCompletionRate(totals)}
          detail={
            hasTasks ? `${totals.doneCount} of ${formatCount(totals.taskCount, 'task')}` : undefined
          }
        />
        <StatCard
          label="Busiest hour"
          value={busiestHour ? formatTime(busiestHour.hour * MINUTES_PER_HOUR, use24h) : '—'}
          detail={busiestHour && `${formatHours(busiestHour.plannedMin)} planned`}
        />
      </StatRow>
    </>
  );
}
