import Color from 'color';

import { DARK_THEME, LIGHT_THEME } from './themes';
import { routes } from '../api/bundledNetwork.json';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceRaised'];
const TEXT_COLORS = ['onSurface', 'onSurfaceVariant', 'primary', 'warning', 'error'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((textColor) => SURFACES.map((surface) => [textColor, surface])),
  ['onPrimary', 'primary'],
  ['primary', 'primaryContainer'],
  ['warning', 'warningContainer'],
  ['error', 'errorContainer'],
  ['onAlert', 'alert'],
  ['onBanner', 'banner'],
];

function isLowContrast(foreground, background) {
  return Color(foreground).contrast(Color(background)) < MIN_TEXT_CONTRAST;
}

test.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('text has a contrast of 4.5:1 in the %s theme', (_, { colors }) => {
  expect(
    COLOR_PAIRS.filter(([text, surface]) => isLowContrast(colors[text], colors[surface]))
  ).toEqual([]);
});

test('text has a contrast of 4.5:1 on each route colour', () => {
  expect(routes.filter(({ textColor, color }) => isLowContrast(textColor, color))).toEqual([]);
});
