import { chromium } from '@playwright/test';
import path from 'node:path';

import { COLOR_MARK, MONOCHROME_MARK } from './minibusMark.js';
import { getChromiumLaunchOptions } from '../chromium.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../assets');
const SQUARE_BACKGROUND = '<rect width="100" height="100" fill="#0B6B45"/>';
const ROUND_BACKGROUND = '<circle cx="50" cy="50" r="50" fill="#0B6B45"/>';

// A launcher may crop an adaptive icon to its central 66 of 108 dp, hence the smaller scale.
const ICONS = [
  { name: 'icon', size: 1024, mark: COLOR_MARK, scale: 0.92, background: SQUARE_BACKGROUND },
  { name: 'splash-icon', size: 1024, mark: COLOR_MARK, scale: 0.8, background: ROUND_BACKGROUND },
  { name: 'adaptive-icon', size: 1024, mark: COLOR_MARK, scale: 0.6 },
  { name: 'monochrome-icon', size: 1024, mark: MONOCHROME_MARK, scale: 0.6 },
  { name: 'notification-icon', size: 96, mark: MONOCHROME_MARK, scale: 1.25 },
];

function buildSvg({ size, mark, scale, background = '' }) {
  return `<svg width="${size}" height="${size}" viewBox="0 0 100 100">
    ${background}<g transform="scale(${scale})" transform-origin="50 50">${mark}</g>
  </svg>`;
}

const browser = await chromium.launch(getChromiumLaunchOptions());
const page = await browser.newPage();
for (const icon of ICONS) {
  await page.setContent(buildSvg(icon));
  const outputPath = path.join(OUTPUT_DIRECTORY, `${icon.name}.png`);
  await page.locator('svg').screenshot({ path: outputPath, omitBackground: true });
}
await browser.close();
