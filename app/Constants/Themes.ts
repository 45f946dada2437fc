import type { Theme } from '@Types/Records';

export const DEFAULT_THEME: Theme = {
  id: 'graphite',
  name: 'Graphite',
  builtIn: true,
  bg: '#303334',
  face: '#242627',
  text: '#FFFFFF',
  accent: '#405DF0',
};

export const BUILT_IN_THEMES: readonly Theme[] = [
  DEFAULT_THEME,
  {
    id: 'daylight',
    name: 'Daylight',
    builtIn: true,
    bg: '#FFFFFF',
    face: '#F1F2F6',
    text: '#303334',
    accent: '#405DF0',
  },
  {
    id: 'midnight',
    name: 'Midnight',
    builtIn: true,
    bg: '#0B0D17',
    face: '#171A2B',
    text: '#F2F3FF',
    accent: '#9B8CFF',
  },
  {
    id: 'forest',
    name: 'Forest',
    builtIn: true,
    bg: '#16261F',
    face: '#0F1B16',
    text: '#EEF7F1',
    accent: '#5BD69A',
  },
  {
    id: 'sand',
    name: 'Sand',
    builtIn: true,
    bg: '#FBF5EA',
    face: '#F1E6D2',
    text: '#3B2F22',
    accent: '#B9501E',
  },
  {
    id: 'blossom',
    name: 'Blossom',
    builtIn: true,
    bg: '#FFF5F7',
    face: '#FBE4EA',
    text: '#40222C',
    accent: '#C72C66',
  },
];
