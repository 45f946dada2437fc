export interface Swatch {
  name: string;
  hex: string;
}

export const TASK_COLORS = {
  Blue: '#5B8CFF',
  Sky: '#45BEF5',
  Teal: '#2FCDBB',
  Green: '#4FD07D',
  Lime: '#B3DB4E',
  Yellow: '#FAD04B',
  Orange: '#FF9F4A',
  Red: '#FF6F61',
  Pink: '#FF7EB6',
  Purple: '#C184FA',
  Indigo: '#8F87F7',
  Slate: '#9AA7B8',
} as const;

export function createSwatches(hexByName: Record<string, string>): Swatch[] {
  return Object.entries(hexByName).map(([name, hex]) => ({ name, hex }));
}

export const TASK_SWATCHES: readonly Swatch[] = createSwatches(TASK_COLORS);

export const LIGHT_CONTENT_COLOR = '#FFFFFF';
export const DARK_CONTENT_COLOR = '#17191C';
export const DANGER_COLOR = '#FF5449';
export const PRO_GRADIENT = ['#405DF0', '#7745E0'] as const;
export const SHADOW_COLOR = '#000000';

/** The WCAG AA ratio for body text. */
export const MIN_TEXT_CONTRAST = 4.5;
