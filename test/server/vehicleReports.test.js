import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import { getPositionOn11M } from './campus.js';
import { setUpTestServers } from './testServers.js';
import { revokeVehicle } from '../../server/db/vehicles.js';
import { getTimeAfter, NOW_MS } from '../fixtures/time.js';

const POSITION = getPositionOn11M(1500);
const REPORTED_AT_MS = NOW_MS - MINUTE_MS;
const EXPECTED_VEHICLE = { id: '11M-1', ...POSITION, reportedAt: getTimeAfter(-1) };

const fixture = setUpTestServers();
let server;
let token;

beforeEach(async () => {
  server = await fixture.startServer();
  token = await fixture.addVehicle();
});

async function listPublishedVehicles(routeId = '11M') {
  await server.refresh();
  return server.getJson(`/routes/${routeId}/vehicles`);
}

describe('formats', () => {
  test("publishes OsmAnd's GET, whose timestamp is in milliseconds", async () => {
    const query = { id: token, ...POSITION, timestamp: REPORTED_AT_MS, hdop: '4.0', speed: '8.3' };

    await server.api.get('/vehicle-reports').query(query);

    expect(await listPublishedVehicles()).toMatchObject([EXPECTED_VEHICLE]);
  });

  test("publishes Traccar Client's form, whose timestamp is in seconds", async () => {
    const form = { id: token, ...POSITION, timestamp: REPORTED_AT_MS / SECOND_MS, batt: 80 };

    await server.api.post('/vehicle-reports').type('form').send(form);

    expect(await listPublishedVehicles()).toMatchObject([EXPECTED_VEHICLE]);
  });

  test("publishes Traccar Client's JSON", async () => {
    const coords = { latitude: POSITION.lat, longitude: POSITION.lon, accuracy: 5, heading: -1 };
    const location = { timestamp: getTimeAfter(-1), coords, is_moving: true, extras: {} };

    await server.api.post('/vehicle-reports').send({ device_id: token, location });

    expect(await listPublishedVehicles()).toMatchObject([EXPECTED_VEHICLE]);
  });

  test('moves a vehicle to the route in routeId', async () => {
    await server.sendReport(token, POSITION).query({ routeId: '11' });

    expect(await listPublishedVehicles('11')).toMatchObject([{ id: '11M-1', routeId: '11' }]);
  });
});

describe('discarded reports', () => {
  test.each([
    ['invalid_coordinates', {}],
    ['future_timestamp', { ...POSITION, timestamp: getTimeAfter(5) }],
    ['unknown_route', { ...POSITION, routeId: '99' }],
  ])('answers 200 and publishes nothing for %s', async (reason, parameters) => {
    const response = await server.api.post('/vehicle-reports').query({ id: token, ...parameters });

    expect([response.status, response.body]).toEqual([200, { status: 'discarded', reason }]);
    expect(await listPublishedVehicles()).toEqual([]);
  });

  test.each([
    ['a duplicate', REPORTED_AT_MS],
    ['an older', REPORTED_AT_MS - MINUTE_MS],
  ])('answers 200 and keeps the position for %s timestamp', async (_, reportedAtMs) => {
    await server.sendReport(token, { ...POSITION, reportedAtMs: REPORTED_AT_MS });

    await server.sendReport(token, { ...getPositionOn11M(1200), reportedAtMs }).expect(200);

    expect(await listPublishedVehicles()).toMatchObject([EXPECTED_VEHICLE]);
  });

  test('neither stores nor publishes the position of an off-duty vehicle', async () => {
    await server.sendReport(token, { ...POSITION, reportedAtMs: REPORTED_AT_MS });

    await server.sendReport(token, { lat: 22.44551, lon: 114.02221 }).expect(200);

    expect(JSON.stringify(await fixture.listRows('vehicle_states'))).not.toMatch(
      /22\.44551|114\.02221/
    );
    expect(await listPublishedVehicles()).toEqual([]);
  });
});

describe('tokens', () => {
  test.each([undefined, '', 'wrong', '11M-1'])('answers 401 for the token %p', async (value) => {
    const response = await server.sendReport(value, POSITION);

    expect([response.status, response.body.error.code]).toEqual([401, 'invalid_token']);
  });

  test('accepts a token that was pasted with whitespace', async () => {
    const response = await server.sendReport(` ${token}\n`, POSITION);

    expect(response.body).toEqual({ status: 'accepted' });
  });

  test('accepts a new token at once', async () => {
    await server.sendReport(token, POSITION);
    const newToken = await fixture.addVehicle({ vehicleId: '11M-2' });

    expect((await server.sendReport(newToken, POSITION)).body).toEqual({ status: 'accepted' });
  });

  test('refuses a revoked token at once', async () => {
    await server.sendReport(token, POSITION).expect(200);
    await revokeVehicle(fixture.database.pool, '11M-1');

    expect((await server.sendReport(token, POSITION)).status).toBe(401);
  });

  test('removes a revoked vehicle from the map', async () => {
    await server.sendReport(token, POSITION).expect(200);
    await revokeVehicle(fixture.database.pool, '11M-1');

    expect(await listPublishedVehicles()).toEqual([]);
  });

  test('stores nothing that works as a token', async () => {
    const [vehicle] = await fixture.listRows('vehicles');

    expect(JSON.stringify(vehicle)).not.toContain(token);
    expect((await server.sendReport(vehicle.token_hash, POSITION)).status).toBe(401);
  });
});
