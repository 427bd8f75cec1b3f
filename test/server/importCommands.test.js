import { addCalendarDays } from '@yau-lok/domain';
import { readFile } from 'node:fs/promises';

import { campusNetwork } from './campus.js';
import { SHUTTLES_HEADER } from './contentFiles.js';
import { buildFeedFiles, CALENDAR_HEADER } from './gtfsFeeds.js';
import { setUpProcesses } from './processes.js';
import { setUpTemporaryFiles } from './temporaryFiles.js';
import { setUpTestServers } from './testServers.js';
import { waitUntil } from './waitUntil.js';
import { ADMIN_PATH, runAdmin } from '../../dev/runAdmin.js';
import { countDiagnosticEvent } from '../../server/db/diagnostics.js';
import { readNetwork } from '../../server/db/network.js';

const fixture = setUpTestServers();
const { startProcess } = setUpProcesses();
const { writeDirectory, writeTemporaryFile } = setUpTemporaryFiles();

function runCommand(...args) {
  return runAdmin(fixture.database.url, ...args);
}

function writeShuttles(departuresByOrigin) {
  const rows = Object.entries(departuresByOrigin).map(
    ([origin, departures]) => `campus,To HKUST,${origin},weekday,${departures}`
  );
  return writeTemporaryFile('shuttles.csv', [SHUTTLES_HEADER, ...rows].join('\n'));
}

async function importShuttles(departuresByOrigin, ...options) {
  return runCommand('import-shuttles', await writeShuttles(departuresByOrigin), ...options);
}

// The command reads the system clock, so the calendar's end is relative to it.
async function importFeedEndingIn(dayCount) {
  const endDate = addCalendarDays(new Date().toISOString(), dayCount);
  const calendar = [CALENDAR_HEADER, `weekday,1,1,1,1,1,0,0,20000101,${endDate}`];
  return runCommand('import-gtfs', await writeDirectory(buildFeedFiles({ calendar })));
}

test.each([
  [60, /^$/],
  [10, /^Warning: The calendar ends on/],
  [-10, /^Warning: The calendar ended on/],
])(
  'import-gtfs of a calendar that ends in %i days writes %s to stderr',
  async (dayCount, pattern) => {
    expect(await importFeedEndingIn(dayCount)).toMatchObject({
      exitCode: 0,
      stderr: expect.stringMatching(pattern),
    });
  }
);

test('import-gtfs of a bad feed fails and leaves the stored network', async () => {
  const directory = await writeDirectory(buildFeedFiles({ trips: null }));

  const result = await runCommand('import-gtfs', directory);

  expect(result).toMatchObject({ exitCode: 1, stderr: 'trips.txt: is missing or has no rows\n' });
  expect(await readNetwork(fixture.database.pool)).toEqual(campusNetwork);
});

test('an import prints what it added, changed and removed', async () => {
  await importShuttles({ A: '08:00', B: '08:00', C: '08:00' });

  const { stdout } = await importShuttles({ A: '08:00', B: '09:00', D: '08:00' });

  expect(stdout.trim().split('\n')).toEqual([
    'Changed To HKUST from B (campus, weekday): departures',
    'Added   To HKUST from D (campus, weekday)',
    'Removed To HKUST from C (campus, weekday)',
    'Published shuttles: 1 added, 1 changed, 1 removed, 1 unchanged.',
  ]);
});

test('--dry-run only prints', async () => {
  const { stdout } = await importShuttles({ A: '08:00' }, '--dry-run');

  expect(stdout).toContain('Dry run, nothing published: 1 added');
  expect(await fixture.listRows('shuttle_services')).toEqual([]);
});

test('--clear lets a file with no rows remove everything', async () => {
  await importShuttles({ A: '08:00' });

  await importShuttles({}, '--clear');

  expect(await fixture.listRows('shuttle_services')).toEqual([]);
});

test('an import killed between its delete and its insert leaves the published rows', async () => {
  const { pool, url } = fixture.database;
  await importShuttles({ A: '08:00' });
  await pool.query(`
    CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
    CREATE TRIGGER wait_for_lock BEFORE INSERT ON shuttle_services EXECUTE FUNCTION wait_for_lock()`);
  const lockHolder = await pool.connect();
  await lockHolder.query('SELECT pg_advisory_lock(1)');
  const path = await writeShuttles({ B: '09:00' });
  const admin = startProcess([ADMIN_PATH, 'import-shuttles', path], { DATABASE_URL: url });
  await waitUntil(fixture.hasBlockedSession);

  await admin.sendSignal('SIGKILL');
  lockHolder.release(true);
  // This waits for the killed import's transaction to end.
  await pool.query('DROP FUNCTION wait_for_lock CASCADE');

  expect(await fixture.listRows('shuttle_services')).toMatchObject([{ origin: 'A' }]);
});

test.each([
  ['keeps an existing file', [], /^draft$/],
  ['overwrites a file with --force', ['--force'], /title,description,url/],
])('an export %s', async (_, options, expectedPattern) => {
  const path = await writeTemporaryFile('links.csv', 'draft');

  await runCommand('export-links', path, ...options);

  expect(await readFile(path, 'utf8')).toMatch(expectedPattern);
});

test("alert times ignore a clock change in the editor's own time zone", async () => {
  const csv = 'title,startsAt,endsAt\nTyphoon,2027-03-14 03:00,2027-03-15 06:00';
  const args = [ADMIN_PATH, 'import-alerts', await writeTemporaryFile('alerts.csv', csv)];

  await startProcess(args, { DATABASE_URL: fixture.database.url, TZ: 'America/Los_Angeles' }).exit;

  const [alert] = await fixture.listRows('service_alerts');
  expect(alert.starts_at.toISOString()).toBe('2027-03-13T19:00:00.000Z');
});

test('an export without a path writes to standard output', async () => {
  expect((await runCommand('export-alerts')).stdout).toContain('title,description,startsAt');
});

test('summarize-diagnostics prints the total of each event', async () => {
  const event = { name: 'feed_failed', detail: 'timeout', platform: 'ios', appVersion: '1.0.0' };
  await countDiagnosticEvent(fixture.database.pool, event, Date.now());

  const { stdout } = await runCommand('summarize-diagnostics', '--days', '7');

  expect(stdout).toMatch(/feed_failed.*timeout.*ios.*1\.0\.0.*1/);
});
