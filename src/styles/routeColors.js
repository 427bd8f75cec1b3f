import Color from 'color';

const DARK_THEME_WHITE_RATIO = 0.3;

/** Returns the colour of a route's line. A feed's colours are too dark for the dark theme. */
export function getLineColor(route, theme) {
  if (!theme.dark) return route.color;
  return Color(route.color).mix(Color('white'), DARK_THEME_WHITE_RATIO).hex();
}
