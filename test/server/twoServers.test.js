import { SECOND_MS } from '@yau-lok/domain';

import { campusNetwork, getPositionOn11M, simulateReports } from './campus.js';
import { setUpProcesses } from './processes.js';
import { setUpTestServers } from './testServers.js';
import { waitUntil } from './waitUntil.js';
import { matchReport } from '../../server/tracking/matchReport.js';
import { indexNetwork } from '../../server/tracking/networkIndex.js';
import { NOW_MS } from '../fixtures/time.js';

const REPORTS = simulateReports({ routeId: '11M', durationMinutes: 8 });

const fixture = setUpTestServers();
const { startServerProcess } = setUpProcesses();

async function getLiveData(server) {
  await server.refresh();
  const resources = ['arrivals', 'vehicles', 'traffic'];
  return Promise.all(resources.map((resource) => server.getJson(`/routes/11M/${resource}`)));
}

function listCompletedTrips(reports) {
  const networkIndex = indexNetwork(campusNetwork);
  const states = {};
  return reports.flatMap((report) => {
    const result = matchReport({ networkIndex, state: states[report.vehicleId] ?? null, report });
    states[report.vehicleId] = result.state;
    return result.completedTrips;
  });
}

test('a report to one process appears on another', async () => {
  const first = await startServerProcess(fixture.database.url);
  const second = await startServerProcess(fixture.database.url);
  const position = getPositionOn11M(1500);

  await first.sendReport(await fixture.addVehicle(), position).expect(200);

  await waitUntil(async () => (await second.getJson('/routes/11M/vehicles')).length > 0);
  expect(await second.getJson('/routes/11M/vehicles')).toMatchObject([position]);
});

test('two servers agree, whichever receives the reports', async () => {
  const [first, second] = [await fixture.startServer(), await fixture.startServer()];

  await fixture.replayReports(REPORTS, first);

  expect(await getLiveData(second)).toEqual(await getLiveData(first));
});

test('a server that starts later agrees with the one that received the reports', async () => {
  const first = await fixture.startServer();
  await fixture.replayReports(REPORTS, first);
  await first.refresh();

  const second = await fixture.startServer();

  expect(await getLiveData(second)).toEqual(await getLiveData(first));
});

test('a trip is stored once when both servers receive every report', async () => {
  await fixture.replayReports(REPORTS, await fixture.startServer(), await fixture.startServer());

  const storedTrips = await fixture.listRows('completed_trips');

  expect(storedTrips.length).toBeGreaterThan(0);
  expect(storedTrips).toHaveLength(listCompletedTrips(REPORTS).length);
});

test('vehicles that report to different servers at once claim different departures', async () => {
  const servers = [await fixture.startServer(), await fixture.startServer()];
  const tokens = [await fixture.addVehicle(), await fixture.addVehicle({ vehicleId: '11M-2' })];

  for (let step = 0; step < 10; step++) {
    const reportedAtMs = NOW_MS - (10 - step) * 10 * SECOND_MS;
    const report = { ...getPositionOn11M(1000 + step * 80), reportedAtMs };
    await Promise.all(servers.map((server, index) => server.sendReport(tokens[index], report)));
  }

  const states = (await fixture.listRows('vehicle_states')).map((row) => row.state);
  const departureTimesMs = states.map((state) => state.claims[0].departureMs);
  expect(new Set(departureTimesMs).size).toBe(2);
});
