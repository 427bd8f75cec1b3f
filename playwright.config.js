const { defineConfig } = require('@playwright/test');

const LOCALES = { en: 'en-HK', zh: 'zh-HK' };
const VIEWPORTS = { 390: { width: 390, height: 844 }, 320: { width: 320, height: 568 } };
const APPEARANCES = [
  { name: 'light', colorScheme: 'light', textScale: 1, widths: [390, 320] },
  { name: 'dark', colorScheme: 'dark', textScale: 1, widths: [390, 320] },
  { name: 'large', colorScheme: 'light', textScale: 2, widths: [320] },
];

const screenshotProjects = APPEARANCES.flatMap(({ name, colorScheme, textScale, widths }) =>
  Object.entries(LOCALES).flatMap(([language, locale]) =>
    widths.map((width) => ({
      name: `screenshots-${name}-${language}-${width}`,
      testMatch: 'screenshots.js',
      use: { colorScheme, textScale, locale, viewport: VIEWPORTS[width], deviceScaleFactor: 2 },
    }))
  )
);

module.exports = defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  // A phone far from campus shows that every time is campus time.
  use: {
    timezoneId: 'America/Los_Angeles',
    locale: LOCALES.en,
    viewport: VIEWPORTS[390],
    actionTimeout: 30_000,
  },
  projects: [{ name: 'e2e', testMatch: '*.spec.js' }, ...screenshotProjects],
});
