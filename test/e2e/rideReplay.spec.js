import { expect } from '@playwright/test';

import { test } from './fixtures.js';
import { buildGetOffReminder, buildTrip } from '../fixtures/reminders.js';

const RIDE_TIMEOUT_MS = 60_000;

test('the preview replays a started trip to its final notification', async ({ launchApp }) => {
  const reminder = buildGetOffReminder({ state: 'tracking', boardStopId: 'east-point-city' });

  const { page } = await launchApp({
    path: 'trip',
    storedValues: { reminders: [reminder], trip: buildTrip() },
    sessionValues: { locationPermission: 'granted' },
  });

  await expect(page.getByRole('button', { name: /^This is your stop.*call out/ })).toBeVisible({
    timeout: RIDE_TIMEOUT_MS,
  });
});
