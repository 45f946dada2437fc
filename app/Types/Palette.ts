export interface Palette {
  isDark: boolean;
  background: string;
  gradientTop: string;
  face: string;
  /** The rings and the centre disc of the dial. */
  track: string;
  surface: string;
  /** A translucent `surface`, for controls that lie on the gradient or on a card. */
  controlFill: string;
  border: string;
  scrim: string;
  shadow: string;
  text: string;
  mutedText: string;
  accent: string;
  accentText: string;
  onAccent: string;
  danger: string;
  dangerText: string;
}

export type TextTone = 'text' | 'mutedText' | 'accentText' | 'dangerText';
