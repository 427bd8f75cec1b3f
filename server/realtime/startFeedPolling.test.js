import { SECOND_MS } from '@yau-lok/domain';

import { driveVehicle, listRows } from '../../test/server/liveScenario.js';
import { encodeFeed, NEXT_TRIP, setUpMockFeeds } from '../../test/server/operatorFeed.js';
import { setUpTestServers } from '../../test/server/testServers.js';
import { waitUntil } from '../../test/server/waitUntil.js';

const TRIP_UPDATES = [{ tripUpdate: { trip: NEXT_TRIP, delay: 60 } }];
const EXPECTED_ROWS = ['10:15 estimated', '10:45 scheduled', '11:15 scheduled'];

const startMockFeed = setUpMockFeeds();
const fixture = setUpTestServers();

function serveEntities(entities) {
  return startMockFeed((request, response) => response.end(encodeFeed(entities)));
}

function toPositionEntity({ vehicleId, routeId, reportedAtMs, lat, lon, heading }) {
  return {
    vehicle: {
      trip: { routeId },
      vehicle: { id: vehicleId },
      timestamp: reportedAtMs / SECOND_MS,
      position: { latitude: lat, longitude: lon, bearing: heading },
    },
  };
}

async function waitForRecord(server, path, isExpected) {
  await waitUntil(async () => {
    await server.refresh();
    return (await server.getJson(path)).some(isExpected);
  });
  return server.getJson(path);
}

async function listRowsFromFeeds(urls) {
  const server = await fixture.startServer({ GTFS_REALTIME_URLS: urls.join(',') });
  const arrivals = await waitForRecord(
    server,
    '/routes/792M/arrivals',
    (arrival) => arrival.estimatedAt
  );
  return listRows({ arrivals }, '792M_0', 0);
}

test("riders get the estimates of an operator's feed", async () => {
  expect(await listRowsFromFeeds([await serveEntities(TRIP_UPDATES)])).toEqual(EXPECTED_ROWS);
});

test('a feed that never answers does not affect another', async () => {
  const urls = [await startMockFeed(() => {}), await serveEntities(TRIP_UPDATES)];

  expect(await listRowsFromFeeds(urls)).toEqual(EXPECTED_ROWS);
});

test('a trip that two feeds report is listed once', async () => {
  const urls = [
    await serveEntities([...TRIP_UPDATES, ...TRIP_UPDATES]),
    await serveEntities(TRIP_UPDATES),
  ];

  expect(await listRowsFromFeeds(urls)).toEqual(EXPECTED_ROWS);
});

test('two servers that poll the same positions learn the trip once', async () => {
  const reports = driveVehicle('7', '792M_0', { '10:00:30': 14_700, '10:02': 15_649 });
  const env = { GTFS_REALTIME_URLS: await serveEntities(reports.map(toPositionEntity)) };
  const servers = await Promise.all([fixture.startServer(env), fixture.startServer(env)]);
  const isLastPosition = (vehicle) =>
    Date.parse(vehicle.reportedAt) === reports.at(-1).reportedAtMs;

  for (const server of servers)
    await waitForRecord(server, '/routes/792M/vehicles', isLastPosition);

  expect(await fixture.listRows('completed_trips')).toHaveLength(1);
});
