import { expect } from '@playwright/test';
import { createRouteLine, getPositionAlongLine, SECOND_MS } from '@yau-lok/domain';

import { test } from './fixtures.js';
import { runAdmin } from '../../dev/runAdmin.js';
import { readNetwork } from '../../server/db/network.js';
import { NOW_MS } from '../fixtures/time.js';

const SPEED_METERS_PER_SECOND = 10;
const REPORT_INTERVAL_SECONDS = 10;

/** Returns `driveFor(seconds)`, which reports a vehicle on 11M southwards from campus. */
async function createTracker(app, database) {
  const { stdout } = await runAdmin(database.url, 'add-vehicle', 'bus-1', '--route', '11M');
  const token = stdout.trim().split('\n').at(-1);
  const { routes } = await readNetwork(database.pool);
  const { shape } = routes.flatMap((route) => route.directions).find(({ id }) => id === '11M_1');
  const line = createRouteLine(shape);
  let elapsedSeconds = 0;

  return async function driveFor(seconds) {
    const endSeconds = elapsedSeconds + seconds;
    while (elapsedSeconds < endSeconds) {
      elapsedSeconds += REPORT_INTERVAL_SECONDS;
      await app.setTime(NOW_MS + elapsedSeconds * SECOND_MS);
      const { lat, lon } = getPositionAlongLine(line, elapsedSeconds * SPEED_METERS_PER_SECOND);
      await app.page.request.post(`${app.server.url}/vehicle-reports`, {
        form: { id: token, lat, lon },
        failOnStatusCode: true,
      });
    }
    await app.server.refresh();
    // The app refetches when it reconnects, which spares the test a polling interval.
    await app.page.context().setOffline(true);
    await app.page.getByRole('alert', { name: /^Offline/ }).waitFor();
    await app.page.context().setOffline(false);
  };
}

async function getTop(locator) {
  return (await locator.boundingBox()).y;
}

test('tracker reports move the marker of a vehicle', async ({ launchApp, database }) => {
  const app = await launchApp({ path: 'route/11M', database });
  const marker = app.page.getByRole('img', { name: /^Route 11-M, heading/ });
  const driveFor = await createTracker(app, database);
  await driveFor(80);
  const initialTop = await getTop(marker);

  await driveFor(80);

  await expect.poll(() => getTop(marker)).toBeGreaterThan(initialTop);
});

test('the stop list opens at campus, part-way along the route', async ({ launchApp }) => {
  const { page } = await launchApp({ path: 'route/11' });

  await page
    .getByText(/^Minibus ·/)
    .first()
    .waitFor();

  await expect(page.getByRole('button', { name: /^HKUST \(South\)/ })).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Junk Bay Villa/ })).not.toBeInViewport();
});

test('the stop list opens at the stop that the rider came from', async ({ launchApp }) => {
  const { page, pressControl } = await launchApp({ path: 'stop/hkust-north', failure: 'offline' });

  await pressControl('Route 11, To Hang Hau Village');

  await expect(page.getByRole('button', { name: /^HKUST \(North\)/ })).toBeInViewport();
});

test.describe('at 320 pt and 200% text', () => {
  test.use({ textScale: 2, locale: 'zh-HK', viewport: { width: 320, height: 568 } });

  test('the timeline has no gap after the stop that it opens at', async ({ launchApp }) => {
    const { page, t } = await launchApp({ path: 'route/792M' });
    const getItem = (stopName) => page.getByTestId('stop-list-item').filter({ hasText: stopName });
    await expect(getItem('香港科技大學')).toContainText(t('arrivals.estimated'));

    async function measureGap() {
      const campusBox = await getItem('香港科技大學').boundingBox();
      const nextBox = await getItem('大埔仔坳').boundingBox();
      return Math.abs(nextBox.y - campusBox.y - campusBox.height);
    }

    await expect.poll(measureGap).toBeLessThan(2);
  });
});
