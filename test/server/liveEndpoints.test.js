import { MINUTE_MS } from '@yau-lok/domain';

import { campusNetwork, getPositionOn11M, simulateReports } from './campus.js';
import { setUpTestServers } from './testServers.js';
import { measureRouteMapBytes } from '../../dev/bench/routeMapRefresh.js';
import { groupBy } from '../../server/collections.js';
import { getTimeAfter, NOW_MS } from '../fixtures/time.js';

const fixture = setUpTestServers();
let server;

beforeEach(async () => {
  server = await fixture.startServer();
});

async function runFleet(options) {
  await fixture.replayReports(simulateReports(options), server);
  await server.refresh();
}

test('lists three arrivals for each direction that serves a stop', async () => {
  const directionIds = campusNetwork.routes
    .flatMap((route) => route.directions)
    .filter((direction) => direction.stopIds.includes('hkust-north'))
    .map((direction) => direction.id);

  const arrivals = await server.getJson('/stops/hkust-north/arrivals');

  const groups = groupBy(arrivals, (arrival) => arrival.directionId);
  expect([...groups].map(([id, group]) => [id, group.length])).toEqual(
    directionIds.map((id) => [id, 3])
  );
});

test('lists scheduled arrivals when no vehicle reports', async () => {
  const [arrival] = await server.getJson('/routes/11M/arrivals');

  expect(arrival).toMatchObject({
    routeId: '11M',
    directionId: '11M_0',
    scheduledAt: expect.stringMatching(/^2027-01-11T02:0/),
    estimatedAt: null,
    vehicleId: null,
    fetchedAt: getTimeAfter(0),
  });
});

test('lists estimates from the vehicles that it publishes', async () => {
  await runFleet({ routeId: '11M', durationMinutes: 3 });

  const arrivals = await server.getJson('/stops/hkust-north/arrivals');

  const estimate = arrivals.find((arrival) => arrival.estimatedAt !== null);
  expect(await server.getJson('/routes/11M/vehicles')).toContainEqual(
    expect.objectContaining({ id: estimate.vehicleId })
  );
});

test('gives traffic as unknown when no vehicle reports', async () => {
  const traffic = await server.getJson('/routes/11M/traffic');

  expect(new Set(traffic.map(({ level }) => level))).toEqual(new Set(['unknown']));
});

test('rates traffic where vehicles have passed', async () => {
  await runFleet({ routeId: '11M', durationMinutes: 10 });

  const traffic = await server.getJson('/routes/11M/traffic');

  expect(traffic.map(({ level }) => level)).toContain('smooth');
});

test('hides a vehicle that is silent for 11 min', async () => {
  await server.sendReport(await fixture.addVehicle(), getPositionOn11M(1000)).expect(200);
  server.clock.nowMs += 11 * MINUTE_MS;
  await server.refresh();

  expect(await server.getJson('/routes/11M/vehicles')).toEqual([]);
});

test('stays healthy when an import removes a route that has vehicles', async () => {
  await runFleet({ routeId: '11M', durationMinutes: 3 });
  const { routes, timetables } = campusNetwork;
  const schedules = timetables.schedules.filter(({ tripId }) => !tripId.startsWith('11M'));

  await fixture.importNetwork({
    ...campusNetwork,
    routes: routes.filter((route) => route.id !== '11M'),
    timetables: { ...timetables, schedules },
  });
  await server.refresh();

  expect((await server.api.get('/health')).status).toBe(200);
});

test.each([
  '/stops/nowhere/arrivals',
  '/stops/constructor/arrivals',
  '/routes/99/arrivals',
  '/routes/99/vehicles',
  '/routes/99/traffic',
])('answers 404 for the unknown id in %s', async (path) => {
  const response = await server.api.get(path);

  expect([response.status, response.body.error.code]).toEqual([404, 'not_found']);
});

test.each(['/routes/11M/vehicles', '/alerts'])('forbids caching of %s', async (path) => {
  const { headers } = await server.api.get(path);

  expect(headers['cache-control']).toBe('no-store');
});

test("exposes the server's clock to other origins in the Date header", async () => {
  const { headers } = await server.api.get('/routes/11M/vehicles');

  expect(headers).toMatchObject({
    date: new Date(NOW_MS).toUTCString(),
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'Date',
  });
});

test.each(['11', '12', '792M'])('sends a Route Map refresh of %s in 5 KB', async (routeId) => {
  await runFleet({ routeId, durationMinutes: 8 });

  expect(await measureRouteMapBytes(server.url, routeId)).toBeLessThanOrEqual(5000);
});
