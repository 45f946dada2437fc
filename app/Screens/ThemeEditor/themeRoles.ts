import { createSwatches, type Swatch } from '@Constants/Colors';
import type { ThemeColors } from '@Types/Records';

export type ColorRole = keyof ThemeColors;

export const COLOR_ROLES: readonly ColorRole[] = ['bg', 'face', 'text', 'accent'];

export const ROLE_LABELS: Record<ColorRole, string> = {
  bg: 'Background',
  face: 'Dial face',
  text: 'Text',
  accent: 'Accent',
};

export const ROLE_SWATCHES: Record<ColorRole, readonly Swatch[]> = {
  bg: createSwatches({
    Black: '#000000',
    Charcoal: '#303334',
    Navy: '#111D36',
    Pine: '#16261F',
    Plum: '#2A1833',
    Espresso: '#2E211B',
    White: '#FFFFFF',
    Cream: '#FBF5EA',
    Blush: '#FFF5F7',
    Mint: '#EFFAF3',
    Ice: '#EEF6FF',
    Lilac: '#F6F1FF',
  }),
  face: createSwatches({
    Ink: '#131416',
    Graphite: '#242627',
    Ocean: '#0B1426',
    Moss: '#0F1B16',
    Aubergine: '#1E1025',
    Cocoa: '#211712',
    Cloud: '#F1F2F6',
    Linen: '#F1E6D2',
    Rose: '#FBE4EA',
    Sage: '#DAF0E2',
    Frost: '#DBEAFB',
    Lavender: '#E8DFFA',
  }),
  text: createSwatches({
    White: '#FFFFFF',
    Silver: '#DDE1E6',
    Ice: '#DCEBFF',
    Mint: '#DDF5E6',
    Lilac: '#EEE2FF',
    Cream: '#FFF1D6',
    Black: '#000000',
    Charcoal: '#303334',
    Navy: '#14264D',
    Pine: '#143324',
    Wine: '#40222C',
    Walnut: '#3B2F22',
  }),
  accent: createSwatches({
    'Royal blue': '#405DF0',
    Sky: '#45BEF5',
    Teal: '#0F9B8E',
    Jade: '#5BD69A',
    Lime: '#B3DB4E',
    Gold: '#FAD04B',
    Orange: '#FF9F4A',
    Rust: '#B9501E',
    Coral: '#FF6F61',
    Berry: '#C72C66',
    Violet: '#7C45E0',
    Lavender: '#9B8CFF',
  }),
};
