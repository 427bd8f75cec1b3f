import { test as baseTest, expect } from '@playwright/test';

import { createCampusDatabase } from './support/campusDatabase.js';
import { createTranslator } from './support/createTranslator.js';
import { preparePage } from './support/preparePage.js';
import { getChromiumLaunchOptions } from '../../dev/chromium.js';
import { parseConfig } from '../../server/config.js';
import { startServer } from '../../server/startServer.js';
import { NOW_MS } from '../fixtures/time.js';
import { SERVER_ENV } from '../server/serverEnvironment.js';

function startApi(databaseUrl, getNowMs) {
  const environment = { ...SERVER_ENV, DATABASE_URL: databaseUrl, LOG_LEVEL: 'silent' };
  return startServer({ config: parseConfig(environment), getNowMs });
}

export const test = baseTest.extend({
  launchOptions: getChromiumLaunchOptions(),
  textScale: [1, { option: true }],

  /** A database without vehicles, for a test that changes data. Pass it to `launchApp`. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  database: async ({}, provide) => {
    const database = await createCampusDatabase();
    await provide(database);
    await database.drop();
  },

  /**
   * Opens the preview at `path` against a real server, both on a clock that stands at `nowMs`.
   * `failure` is "offline", "serverError" or "timeout". `prepare(app)` runs before the page loads.
   */
  launchApp: async ({ page, locale, textScale }, provide) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    let server;

    await provide(async ({ path = '', nowMs = NOW_MS, database, prepare, ...options } = {}) => {
      server = await startApi(database?.url ?? process.env.SHARED_DATABASE_URL, () => nowMs);
      const language = locale.startsWith('zh') ? 'zh-Hant' : 'en';
      const app = {
        page,
        server,
        language,
        t: await createTranslator(language),
        pressControl: (name, role = 'button') =>
          page.getByRole(role, { name, exact: true }).click(),
        async setTime(timeMs) {
          nowMs = timeMs;
          await server.refresh();
          await page.clock.setFixedTime(timeMs);
        },
      };
      await preparePage(page, { apiUrl: server.url, nowMs, textScale, ...options });
      await prepare?.(app);
      await page.goto(`${process.env.PREVIEW_URL}/${path}`);
      await page
        .locator('[role="heading"], [role="button"]')
        .first()
        .waitFor({ state: 'attached' });
      return app;
    });

    await page.close();
    await server?.stop();
    expect(pageErrors).toEqual([]);
  },
});
