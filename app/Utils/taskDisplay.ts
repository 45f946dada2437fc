import { DEFAULT_TASK_ICON, TASK_ICONS } from '@Constants/TaskIcons';
import type { TaskIcon } from '@Types/Icons';
import type { TaskTemplate } from '@Types/Records';

import { formatTimeRange } from './timeFormat';

const ICONS_BY_KEY = new Map(TASK_ICONS.map((icon) => [icon.key, icon]));

/** An unknown `iconKey` gives the default icon. */
export function getTaskIcon(iconKey: string): TaskIcon {
  return ICONS_BY_KEY.get(iconKey) ?? DEFAULT_TASK_ICON;
}

/** The accessible name of a task: "Title, 9:00 to 10:30". */
export function formatTaskLabel(task: TaskTemplate, use24h: boolean): string {
  return `${task.title}, ${formatTimeRange(task, use24h, 'to')}`;
}
