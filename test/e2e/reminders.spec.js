import { expect } from '@playwright/test';

import { test } from './fixtures.js';

const STOP_PATH = 'stop/hkust-north?routeId=11M';

test('a reminder to leave notifies at its time, and the notification opens the stop', async ({
  launchApp,
}) => {
  const { page, pressControl, setTime } = await launchApp({ path: STOP_PATH });
  await pressControl('Remind me to leave');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Reminders', 'tab');
  const title = await page.getByText(/^Leave at \d\d:\d\d$/).textContent();

  await setTime(Date.parse(`2027-01-11T${title.replace('Leave at ', '')}:59+08:00`));
  await page.getByRole('button', { name: /^Time to leave for the 11M/ }).click();

  await expect(page.getByRole('heading', { name: 'HKUST (North)' })).toBeVisible();
});

test('a ride gives both alerts and ends under past reminders', async ({ launchApp }) => {
  const { page, pressControl } = await launchApp({
    path: STOP_PATH,
    sessionValues: { ride: 'manual', notificationBanner: 'off' },
  });
  const rideToStop = (stopIndex) =>
    page.evaluate((routePoint) => window.previewRide.moveTo(routePoint), { stopIndex });
  await pressControl('Remind me to get off');
  await pressControl('Hang Hau Station', 'radio');
  await pressControl('Start now');
  await expect(page.getByLabel('6 stops to go')).toBeVisible();

  await rideToStop(5);
  await expect(page.getByRole('heading', { name: 'Get ready to get off' })).toBeVisible();
  await pressControl('Done');
  await rideToStop(6);
  await expect(page.getByRole('heading', { name: 'This is your stop' })).toBeVisible();
  await pressControl('Done');

  await pressControl('Back');
  await pressControl('Reminders', 'tab');
  await expect(page.getByText('Alerted today, 10:02')).toBeVisible();
});
