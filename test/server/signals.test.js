import { MINUTE_MS } from '@yau-lok/domain';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';

import { campusNetwork, getPositionOn11M } from './campus.js';
import { setUpProcesses } from './processes.js';
import { setUpTestServers } from './testServers.js';
import { waitUntil } from './waitUntil.js';
import { CAMPUS_FEED_PATH } from '../../dev/paths.js';
import { ADMIN_PATH } from '../../dev/runAdmin.js';

const POSITION = getPositionOn11M(1500);

const fixture = setUpTestServers();
const { startProcess, startServerProcess } = setUpProcesses();

/** Sends ever later reports until one fails, and records each acknowledged time in `timesMs`. */
async function reportUntilFailure(server, { token, timesMs }) {
  for (let reportedAtMs = Date.now() - MINUTE_MS; ; reportedAtMs++) {
    const response = await server
      .sendReport(token, { ...POSITION, reportedAtMs })
      .catch(() => null);
    if (!response?.ok) return;
    timesMs.push(reportedAtMs);
  }
}

test('SIGKILL loses no acknowledged report', async () => {
  const server = await startServerProcess(fixture.database.url);
  const trackers = [];
  for (const vehicleId of ['11M-1', '11M-2', '11M-3']) {
    trackers.push({ vehicleId, token: await fixture.addVehicle({ vehicleId }), timesMs: [] });
  }
  const reporting = Promise.all(trackers.map((tracker) => reportUntilFailure(server, tracker)));
  await waitUntil(() => trackers.every(({ timesMs }) => timesMs.length >= 10));

  await server.sendSignal('SIGKILL');
  await reporting;

  const restartedServer = await startServerProcess(fixture.database.url);
  const vehicles = await restartedServer.getJson('/routes/11M/vehicles');
  for (const { vehicleId, timesMs } of trackers) {
    const { reportedAt } = vehicles.find((vehicle) => vehicle.id === vehicleId);
    expect(Date.parse(reportedAt)).toBeGreaterThanOrEqual(timesMs.at(-1));
  }
});

test('SIGKILL during an import leaves the previous network', async () => {
  const { pool, url } = fixture.database;
  const previousStops = campusNetwork.stops.map((stop) => ({ ...stop, name: 'Previous' }));
  await fixture.importNetwork({ ...campusNetwork, stops: previousStops });
  // The import empties the stops table last, so this lock halts it with the others emptied.
  const lockHolder = await pool.connect();
  await lockHolder.query('BEGIN; LOCK TABLE stops IN SHARE MODE');
  const admin = startProcess([ADMIN_PATH, 'import-gtfs', CAMPUS_FEED_PATH], { DATABASE_URL: url });
  await waitUntil(fixture.hasBlockedSession);

  await admin.sendSignal('SIGKILL');
  lockHolder.release(true);

  const server = await fixture.startServer();
  expect(await server.getJson('/stops')).toEqual(previousStops);
  expect(await server.getJson('/routes')).toEqual(campusNetwork.routes);
});

test('SIGTERM lets a request in progress finish, then exits with 0', async () => {
  const token = await fixture.addVehicle();
  const server = await startServerProcess(fixture.database.url);
  const request = createRequest(`http://127.0.0.1:${server.port}/vehicle-reports`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded', Expect: '100-continue' },
  });
  await once(request, 'continue');

  const exit = server.sendSignal('SIGTERM');
  await waitUntil(async () => (await server.api.get('/health').catch(() => null)) === null);
  request.end(new URLSearchParams({ id: token, ...POSITION }).toString());

  const [response] = await once(request, 'response');
  expect(await json(response)).toEqual({ status: 'accepted' });
  expect(await exit).toMatchObject({ exitCode: 0 });
});
