import { expect } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import { test } from './fixtures.js';
import { runAdmin } from '../../dev/runAdmin.js';

async function importShuttles(database, departures, dayType = 'weekday') {
  const csvPath = test.info().outputPath('shuttles.csv');
  const lines = [
    'kind,name,origin,dayType,departures,hoursText',
    `campus,To HKUST,Diamond Hill,${dayType},${departures},In term`,
  ];
  await writeFile(csvPath, lines.join('\n'));
  expect(await runAdmin(database.url, 'import-shuttles', csvPath)).toMatchObject({ exitCode: 0 });
}

function getNextDeparture(page) {
  return page.getByRole('listitem', { name: 'next departure' });
}

test('a phone in Los Angeles marks the next departure in campus time', async ({
  launchApp,
  database,
}) => {
  await importShuttles(database, '10:00 10:15');
  const nowMs = Date.parse('2027-01-11T02:02Z');

  const { page } = await launchApp({ path: 'shuttles', database, nowMs });

  await expect(page.getByRole('radio', { name: 'Weekday' })).toBeChecked();
  await expect(getNextDeparture(page)).toContainText('10:15');
});

test('a phone whose clock repeats an hour marks the same departure', async ({
  launchApp,
  database,
}) => {
  await importShuttles(database, '17:00 17:45', 'holiday');
  // Los Angeles is in its second 01:30 of the night.
  const nowMs = Date.parse('2027-11-07T17:30:20+08:00');

  const { page } = await launchApp({ path: 'shuttles', database, nowMs });

  await expect(getNextDeparture(page)).toContainText('17:45');
});

test('an imported change shows when the rider next opens Shuttles', async ({
  launchApp,
  database,
}) => {
  await importShuttles(database, '10:00 10:15');
  const { page, server, pressControl } = await launchApp({ path: 'shuttles', database });
  await expect(getNextDeparture(page)).toContainText('10:15');
  await pressControl('More', 'tab');

  await importShuttles(database, '10:00 10:25');
  await server.refresh();
  await pressControl('Shuttles', 'tab');

  await expect(getNextDeparture(page)).toContainText('10:25');
});
