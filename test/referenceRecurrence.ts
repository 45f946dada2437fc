import { type Options, RRule, RRuleSet } from 'rrule';

import type { RecurrenceSeries } from '@Types/Records';
import type { DateRange } from '@Types/Schedule';

function getRuleOptions(series: RecurrenceSeries): Partial<Options> {
  switch (series.rule) {
    case 'daily':
      return { freq: RRule.DAILY };
    case 'weekdays':
      return { freq: RRule.WEEKLY, byweekday: [0, 1, 2, 3, 4] };
    case 'weekly':
      // rrule numbers Monday as 0.
      return { freq: RRule.WEEKLY, byweekday: series.weekdays.map((weekday) => (weekday + 6) % 7) };
    case 'monthly':
      // The earlier of the requested day and the last day of the month.
      return {
        freq: RRule.MONTHLY,
        bymonthday: [series.dayOfMonth ?? Number(series.startDate.slice(8)), -1],
        bysetpos: 1,
      };
  }
}

/** Expands `series` with rrule, uncached. Each result is a UTC midnight. */
export function expandWithRrule(series: RecurrenceSeries, range: DateRange): Date[] {
  const ruleSet = new RRuleSet(true);
  const until = series.endDate === undefined ? null : new Date(series.endDate);
  ruleSet.rrule(
    new RRule({ ...getRuleOptions(series), dtstart: new Date(series.startDate), until }, true),
  );
  for (const date of series.exceptions) ruleSet.exdate(new Date(date));
  return ruleSet.between(new Date(range.startDate), new Date(range.endDate), true);
}
