import { expect } from '@playwright/test';
import { MINUTE_MS } from '@yau-lok/domain';

import { test } from './fixtures.js';
import { NOW_MS } from '../fixtures/time.js';

const ESTIMATE_LABEL = /^Route 11-M, arriving in (\d+) minutes?, estimated, at HKUST \(North\)/;

async function starNorthGate(app) {
  await app.pressControl(/^HKUST \(North\), served by/);
  await app.pressControl('Add to favourites');
  await app.pressControl('Back');
}

test('starring HKUST (North) puts its counting-down estimates on Home', async ({ launchApp }) => {
  const app = await launchApp();
  await starNorthGate(app);
  const lastEstimate = app.page.getByLabel(ESTIMATE_LABEL).last();
  const [, waitMinutes] = (await lastEstimate.getAttribute('aria-label')).match(ESTIMATE_LABEL);
  // With the same records in every response, only the clock can change the wait.
  const response = await fetch(`${app.server.url}/stops/hkust-north/arrivals`);
  const json = await response.json();
  await app.page.route('**/arrivals', (route) => route.fulfill({ json }));

  await app.setTime(NOW_MS + MINUTE_MS);

  await expect(lastEstimate).toContainText(`${waitMinutes - 1} min`);
});

test('a favourite survives a restart', async ({ launchApp }) => {
  const app = await launchApp();
  await starNorthGate(app);

  await app.page.reload();

  await expect(app.page.getByLabel(ESTIMATE_LABEL).first()).toBeVisible();
});

test('losing the connection leaves scheduled times', async ({ launchApp, context }) => {
  const { page } = await launchApp({ path: 'stop/hkust-north' });
  await page.getByLabel(ESTIMATE_LABEL).first().waitFor();

  await context.setOffline(true);

  await expect(page.getByText('Offline').filter({ visible: true })).toBeVisible();
  await expect(page.getByLabel(/^Route 11-M, arriving .*, scheduled/)).toHaveCount(3);
});
