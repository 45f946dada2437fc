import { MONTH_NAMES } from '@Constants/Time';
import { createRange } from '@Utils/numbers';

/** The number of years on each side of the initial one. */
const YEAR_SPAN = 30;

export const MONTH_OPTIONS = MONTH_NAMES.map((label, index) => ({ label, value: index + 1 }));

export function listYearOptions(initialYear: number): { label: string; value: number }[] {
  return createRange(2 * YEAR_SPAN + 1).map((index) => {
    const value = initialYear - YEAR_SPAN + index;
    return { label: String(value), value };
  });
}
