import { DAYS_PER_WEEK } from '@Constants/Time';
import type { RecurrencePattern, RecurrenceRule } from '@Types/Records';
import { getWeekdayName } from '@Utils/dateFormat';
import { listWeekdays } from '@Utils/dates';

export const RULE_LABELS: Record<RecurrenceRule, string> = {
  daily: 'Daily',
  weekdays: 'Weekdays',
  weekly: 'Weekly',
  monthly: 'Monthly',
};

/** "Daily", "Weekdays", "Monthly" or "Every Mon, Wed". */
export function formatRecurrence(
  { rule, weekdays }: RecurrencePattern,
  firstWeekday: number,
): string {
  if (rule !== 'weekly' || weekdays.length === 0) return RULE_LABELS[rule];
  if (weekdays.length === DAYS_PER_WEEK) return RULE_LABELS.daily;
  const weekdayNames = listWeekdays(firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => getWeekdayName(weekday, 'short'));
  return `Every ${weekdayNames.join(', ')}`;
}
