export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { tile: 12, card: 18, panel: 24, pill: 999 };
export const MIN_TARGET_SIZE = 44;
export const COMPACT_WINDOW_WIDTH = 360;
export const COMPACT_WINDOW_HEIGHT = 640;

export const FONT_FAMILY = 'Figtree';
export const FONT_WEIGHTS = { regular: '400', semibold: '600', bold: '700' };

// Text follows the system's text size up to this size, so that the largest headings still fit.
export const MAX_SCALED_FONT_SIZE = 44;

export const TYPOGRAPHY = {
  caption: { fontSize: 12, lineHeight: 16, fontWeight: FONT_WEIGHTS.semibold },
  footnote: { fontSize: 13, lineHeight: 18, fontWeight: FONT_WEIGHTS.regular },
  body: { fontSize: 15, lineHeight: 21, fontWeight: FONT_WEIGHTS.regular },
  label: { fontSize: 16, lineHeight: 22, fontWeight: FONT_WEIGHTS.semibold },
  headline: { fontSize: 17, lineHeight: 23, fontWeight: FONT_WEIGHTS.semibold },
  title: { fontSize: 20, lineHeight: 26, fontWeight: FONT_WEIGHTS.bold },
  figure: { fontSize: 26, lineHeight: 32, fontWeight: FONT_WEIGHTS.bold },
  largeTitle: { fontSize: 30, lineHeight: 38, fontWeight: FONT_WEIGHTS.bold },
  display: { fontSize: 56, lineHeight: 66, fontWeight: FONT_WEIGHTS.bold },
};

export const MAP_OVERLAY_SHADOW = '0 2px 8px rgba(16, 22, 19, 0.18)';
