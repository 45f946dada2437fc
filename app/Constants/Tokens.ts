export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { tile: 12, card: 15, sheet: 24, pill: 999 } as const;

export const SCREEN_MARGIN = 16;
/** A narrower screen fits neither the longest month name nor seven weekday chips in a row. */
export const MIN_REGULAR_WIDTH = 360;
export const MIN_TOUCH_TARGET = 44;
export const CARD_TINT_OPACITY = 0.15;

export const FONTS = {
  regular: 'BricolageGrotesque_400Regular',
  medium: 'BricolageGrotesque_500Medium',
  semiBold: 'BricolageGrotesque_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.semiBold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21 },
  paragraph: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 17 },
} as const;

export const MAX_FONT_SCALE = 2;

/** `maxFontSizeMultiplier` for display text, and for a grid or bar that cannot wrap or scroll. */
export const COMPACT_FONT_SCALE = 1.3;

export const TRANSITION_DURATION_MS = 200;

/** `topInset` is the space above the bar that its raised "+" button extends into. */
export const TAB_BAR = { height: 52, topInset: 34, addButtonSize: 58 } as const;
