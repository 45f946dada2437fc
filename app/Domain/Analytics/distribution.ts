import { TASK_COLORS, TASK_SWATCHES } from '@Constants/Colors';
import type { IconName } from '@Types/Icons';
import type { PlannedTask } from '@Types/Schedule';
import { getTaskIcon } from '@Utils/taskDisplay';

const MAX_CATEGORY_COUNT = 7;

export type Grouping = 'icon' | 'color';

export interface Category {
  label: string;
  icon: IconName;
  color: string;
  plannedMin: number;
}

/** Returns `[key, minutes]` pairs, largest first. */
function sumMinutesBy<Key>(
  tasks: readonly PlannedTask[],
  getKey: (task: PlannedTask) => Key,
): [Key, number][] {
  const minutesByKey = new Map<Key, number>();
  for (const task of tasks) {
    const key = getKey(task);
    minutesByKey.set(key, (minutesByKey.get(key) ?? 0) + task.durationMin);
  }
  return [...minutesByKey].sort((first, second) => second[1] - first[1]);
}

function getTaskColor(task: PlannedTask): string {
  return task.colorHex.toUpperCase();
}

/** Returns the first of `preferredColors`, or else the first swatch, that no category has. */
function findUnusedColor(
  categories: readonly Category[],
  preferredColors: readonly string[],
): string {
  const candidates = [...preferredColors, ...TASK_SWATCHES.map(({ hex }) => hex)];
  return (
    candidates.find((candidate) => categories.every(({ color }) => color !== candidate)) ??
    TASK_COLORS.Slate
  );
}

function groupByColor(tasks: readonly PlannedTask[]): Category[] {
  return sumMinutesBy(tasks, getTaskColor).map(([color, plannedMin]) => ({
    label: TASK_SWATCHES.find(({ hex }) => hex === color)?.name ?? color,
    icon: 'ellipse',
    color,
    plannedMin,
  }));
}

/** Each category takes the most used colour of its tasks that is still free. */
function groupByIcon(tasks: readonly PlannedTask[]): Category[] {
  const categories: Category[] = [];
  for (const [icon, plannedMin] of sumMinutesBy(tasks, (task) => getTaskIcon(task.iconKey))) {
    const iconTasks = tasks.filter((task) => getTaskIcon(task.iconKey) === icon);
    const colors = sumMinutesBy(iconTasks, getTaskColor).map(([color]) => color);
    categories.push({
      label: icon.label,
      icon: icon.name,
      color: findUnusedColor(categories, colors),
      plannedMin,
    });
  }
  return categories;
}

/** Returns the planned time by category, largest first. The smallest are merged into "Other". */
export function calculateDistribution(
  tasks: readonly PlannedTask[],
  grouping: Grouping,
): Category[] {
  const categories = grouping === 'icon' ? groupByIcon(tasks) : groupByColor(tasks);
  if (categories.length <= MAX_CATEGORY_COUNT) return categories;

  const largestCategories = categories.slice(0, MAX_CATEGORY_COUNT - 1);
  const plannedMin = categories
    .slice(MAX_CATEGORY_COUNT - 1)
    .reduce((sum, category) => sum + category.plannedMin, 0);
  const color = findUnusedColor(largestCategories, [TASK_COLORS.Slate]);
  return [
    ...largestCategories,
    { label: 'Other', icon: 'ellipsis-horizontal-circle', color, plannedMin },
  ];
}
