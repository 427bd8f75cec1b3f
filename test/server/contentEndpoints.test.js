import { MINUTE_MS } from '@yau-lok/domain';

import { setUpTestServers } from './testServers.js';
import { insertRows } from '../../server/db/insertRows.js';
import { getTimeAfter } from '../fixtures/time.js';

const fixture = setUpTestServers();
let server;

beforeEach(async () => {
  server = await fixture.startServer();
});

async function publishRows(tableName, rows) {
  await insertRows(fixture.database.pool, tableName, rows);
  await server.refresh();
}

function buildShuttleRow(origin, kind, dayType) {
  return { origin, kind, dayType, name: 'To HKUST', departures: ['08:15'], hoursText: 'Mornings' };
}

describe('GET /shuttles', () => {
  beforeEach(() =>
    publishRows('shuttle_services', [
      buildShuttleRow('Diamond Hill', 'campus', 'weekday'),
      buildShuttleRow('Hang Hau', 'campus', 'saturday'),
      buildShuttleRow('Sha Tin', 'staff', 'weekday'),
    ])
  );

  async function listOrigins(query) {
    return (await server.getJson(`/shuttles${query}`)).map((shuttle) => shuttle.origin);
  }

  test.each([
    ['', ['Diamond Hill', 'Hang Hau', 'Sha Tin']],
    ['?kind=&dayType=', ['Diamond Hill', 'Hang Hau', 'Sha Tin']],
    ['?kind=campus', ['Diamond Hill', 'Hang Hau']],
    ['?dayType=weekday', ['Diamond Hill', 'Sha Tin']],
    ['?kind=campus&dayType=saturday', ['Hang Hau']],
    ['?kind=staff&dayType=holiday', []],
  ])('filters by the query "%s"', async (query, expectedOrigins) => {
    expect(await listOrigins(query)).toEqual(expectedOrigins);
  });

  test('updates a filtered result after an edit', async () => {
    await listOrigins('?kind=staff');

    await publishRows('shuttle_services', [buildShuttleRow('Tai Wai', 'staff', 'weekday')]);

    expect(await listOrigins('?kind=staff')).toEqual(['Sha Tin', 'Tai Wai']);
  });

  test('answers 400 with the valid values for an unknown kind', async () => {
    const response = await server.api.get('/shuttles?kind=ferry');

    expect(response.status).toBe(400);
    expect(response.body.error.message).toMatch(/^kind: .*campus.*staff/);
  });
});

test('GET /links returns the links in display order', async () => {
  const link = { description: 'Fares', url: 'https://example.org/', icon: 'bus' };
  await publishRows('transport_links', [
    { ...link, title: 'Citybus', sortOrder: 2 },
    { ...link, title: 'MTR', sortOrder: 1 },
  ]);

  const links = await server.getJson('/links');

  expect(links.map(({ title }) => title)).toEqual(['MTR', 'Citybus']);
});

test.each([
  { period: 'before its start', elapsedMinutes: 9, expectedCount: 0 },
  { period: 'at its start', elapsedMinutes: 10, expectedCount: 1 },
  { period: 'at its end', elapsedMinutes: 20, expectedCount: 0 },
])('GET /alerts lists an alert $expectedCount times $period', async (testCase) => {
  const period = { startsAt: getTimeAfter(10), endsAt: getTimeAfter(20) };
  await publishRows('service_alerts', [{ title: 'Typhoon', description: 'No. 8', ...period }]);
  server.clock.nowMs += testCase.elapsedMinutes * MINUTE_MS;
  await server.refresh();

  expect(await server.getJson('/alerts')).toHaveLength(testCase.expectedCount);
});
