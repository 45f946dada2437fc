import type { TaskTemplate } from '@Types/Records';
import type { DayEntry } from '@Types/Schedule';
import { addDays } from '@Utils/dates';

import { createSchedule, listDayEntries } from '../schedule';

export const ILLUSTRATION_DATE = '2027-01-13';

/** Returns the entries of one day on which all `templates` repeat daily. */
export function listIllustrationEntries(templates: readonly TaskTemplate[]): DayEntry[] {
  const series = templates.map((template) => ({
    id: template.title,
    rule: 'daily' as const,
    weekdays: [],
    startDate: addDays(ILLUSTRATION_DATE, -1),
    template,
    exceptions: [],
  }));
  return listDayEntries(createSchedule({ tasks: [], series }), ILLUSTRATION_DATE);
}
