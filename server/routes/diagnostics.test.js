import { setUpTestServers } from '../../test/server/testServers.js';

const EVENT = { name: 'screen_viewed', platform: 'ios', appVersion: '1.0.0', screen: 'Home' };
const fixture = setUpTestServers();

async function postEvent(event) {
  const { api, clock } = await fixture.startServer();
  clock.nowMs = Date.parse('2027-01-11T02:02:03Z');
  return api.post('/diagnostics').send(event);
}

beforeEach(() => fixture.database.pool.query('DELETE FROM diagnostic_counts'));

test.each([
  { name: 'app_opened', language: 'zh-Hant' },
  { name: 'screen_viewed', screen: 'RouteMap' },
  { name: 'screen_crashed' },
  { name: 'feed_failed', reason: 'timeout' },
  { name: 'reminder_saved', type: 'getoff' },
])('accepts $name', async (fields) => {
  const response = await postEvent({ platform: 'android', appVersion: '1.2.3', ...fields });

  expect(response.status).toBe(204);
});

test('stores nothing but a count per day', async () => {
  await postEvent(EVENT);
  await postEvent(EVENT);

  const { rows } = await fixture.database.pool.query(
    'SELECT json_agg(diagnostic_counts) AS counts FROM diagnostic_counts'
  );

  expect(rows[0].counts).toEqual([
    {
      utc_date: '2027-01-11',
      name: 'screen_viewed',
      detail: 'Home',
      platform: 'ios',
      app_version: '1.0.0',
      event_count: 2,
    },
  ]);
});

test.each([
  ['an unknown name', { ...EVENT, name: 'stop_starred' }],
  ['an identifier', { ...EVENT, deviceId: 'abc' }],
  ['a position', { ...EVENT, lat: 22.3, lon: 114.2 }],
  ["another event's field", { ...EVENT, reason: 'timeout' }],
  ['free text in a field', { ...EVENT, screen: 'HKUST (North)' }],
  ['free text in the version', { ...EVENT, appVersion: '1.0.0-alice' }],
  ['a missing field', { ...EVENT, screen: undefined }],
  ['a list of events', [EVENT]],
  ['no body', undefined],
])('refuses %s with 400 and stores nothing', async (_, event) => {
  expect((await postEvent(event)).status).toBe(400);
  expect(await fixture.listRows('diagnostic_counts')).toEqual([]);
});
