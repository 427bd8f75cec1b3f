import { setUpTestServers } from './testServers.js';
import { readDataVersion } from '../../server/db/dataVersion.js';
import { listShuttles } from '../../server/db/shuttles.js';

const INTEGRITY_VIOLATION_CLASS = /^23/;
const UPDATED_AT = '2001-01-01T00:00:00.000Z';
const fixture = setUpTestServers();

function runSql(sql) {
  return fixture.database.pool.query(sql);
}

beforeEach(() =>
  runSql(`
    INSERT INTO shuttle_services (kind, name, origin, day_type, departures, updated_at)
    VALUES ('campus', 'To HKUST', 'Hang Hau', 'weekday', '{08:30}', '${UPDATED_AT}');
    INSERT INTO transport_links (title, url, sort_order) VALUES ('Ferry', 'https://a.example', 1);
    INSERT INTO service_alerts (title, starts_at, ends_at)
    VALUES ('Typhoon', '2027-07-20 14:00+08', '2027-07-21 06:00+08')`)
);

test.each([
  "shuttle_services SET kind = 'student'",
  "shuttle_services SET day_type = 'sunday'",
  "shuttle_services SET name = ''",
  "shuttle_services SET origin = ' '",
  "shuttle_services SET departures = '{}'",
  "shuttle_services SET departures = '{8:15}'",
  "shuttle_services SET departures = '{08:60}'",
  "shuttle_services SET departures = '{08:15,NULL}'",
  "shuttle_services SET valid_from = '2027-05-01', valid_until = '2027-02-01'",
  "transport_links SET url = 'http://a.example'",
  "transport_links SET url = 'https://'",
  "transport_links SET icon = 'ferry'",
  'service_alerts SET ends_at = starts_at',
  "service_alerts SET ends_at = 'infinity'",
  "service_alerts SET route_ids = '{91M}'",
  "service_alerts SET route_ids = '{NULL}'",
  'stops SET lat = 114',
  `stops SET translations = '{"zh-Hant": "科大"}'`,
  `stops SET translations = '{"zh-Hant": {"name": 1}}'`,
  "routes SET color = 'green'",
])('the database refuses UPDATE %s', async (update) => {
  await expect(runSql(`UPDATE ${update}`)).rejects.toMatchObject({
    code: expect.stringMatching(INTEGRITY_VIOLATION_CLASS),
  });
});

test.each([
  "UPDATE shuttle_services SET departures = '{09:00}'",
  'DELETE FROM transport_links',
  'TRUNCATE service_alerts',
  "UPDATE stops SET name = 'North Gate' WHERE id = 'hkust-north'",
  'UPDATE headway_bands SET headway_seconds = 600',
])('%s changes the data version', async (sql) => {
  const version = await readDataVersion(fixture.database.pool);

  await runSql(sql);

  expect(await readDataVersion(fixture.database.pool)).toBeGreaterThan(version);
});

test('departures written out of order are published sorted', async () => {
  await runSql("UPDATE shuttle_services SET departures = '{24:15,09:00,08:30,09:00}'");

  const [shuttle] = await listShuttles(fixture.database.pool);

  expect(shuttle.departures).toEqual(['08:30', '09:00', '24:15']);
});

test("an edit sets the shuttle's updatedAt", async () => {
  await runSql("UPDATE shuttle_services SET hours_text = 'Term time'");

  const [shuttle] = await listShuttles(fixture.database.pool);

  expect(shuttle.updatedAt).not.toBe(UPDATED_AT);
});
