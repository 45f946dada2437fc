import type { TaskTemplate } from '@Types/Records';

import { TASK_COLORS } from './Colors';

/** The day that onboarding, theme previews and the Paywall draw. It is never stored. */
export const ILLUSTRATION_TASKS: readonly TaskTemplate[] = [
  { title: 'Run', startMin: 420, durationMin: 60, colorHex: TASK_COLORS.Green, iconKey: 'walking' },
  {
    title: 'Deep work',
    startMin: 540,
    durationMin: 210,
    colorHex: TASK_COLORS.Blue,
    iconKey: 'work',
  },
  {
    title: 'Design review',
    startMin: 660,
    durationMin: 90,
    colorHex: TASK_COLORS.Pink,
    iconKey: 'meetings',
  },
  {
    title: 'Lunch',
    startMin: 750,
    durationMin: 60,
    colorHex: TASK_COLORS.Yellow,
    iconKey: 'meals',
  },
  {
    title: 'Statistics',
    startMin: 840,
    durationMin: 210,
    colorHex: TASK_COLORS.Teal,
    iconKey: 'study',
  },
  {
    title: 'Client call',
    startMin: 960,
    durationMin: 90,
    colorHex: TASK_COLORS.Orange,
    iconKey: 'calls',
  },
  { title: 'Gym', startMin: 1110, durationMin: 90, colorHex: TASK_COLORS.Red, iconKey: 'exercise' },
  {
    title: 'Reading',
    startMin: 1260,
    durationMin: 75,
    colorHex: TASK_COLORS.Purple,
    iconKey: 'reading',
  },
  {
    title: 'Sleep',
    startMin: 1380,
    durationMin: 450,
    colorHex: TASK_COLORS.Indigo,
    iconKey: 'sleep',
  },
];

/** The position of the now hand in those drawings: 9:15. */
export const ILLUSTRATION_MINUTE = 555;
