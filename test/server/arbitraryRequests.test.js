import { HOUR_MS, MINUTE_MS } from '@yau-lok/domain';
import * as fc from 'fast-check';

import { campusNetwork, getPositionOn11M } from './campus.js';
import { setUpTestServers } from './testServers.js';
import { DIAGNOSTIC_EVENT, RIDER_PATHS } from '../../dev/bench/requests.js';
import { NOW_MS } from '../fixtures/time.js';

const RUN_OPTIONS = { seed: 20270111, numRuns: 150 };
const WRITE_PATHS = ['/vehicle-reports', '/diagnostics'];
const ROUTE_IDS = campusNetwork.routes.map((route) => route.id);
const KNOWN_IDS = [...ROUTE_IDS, ...campusNetwork.stops.map((stop) => stop.id)];

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom('\0', '__proto__', 'toString', 'NaN', '1e999', '-0', "'; DROP TABLE vehicles; --")
);
const anyValue = fc.oneof(anyText, fc.double(), fc.integer(), fc.jsonValue({ maxDepth: 2 }));

/** Generates objects in which each field of `validFields` is valid, arbitrary or absent. */
function varyFields(validFields) {
  const fields = Object.entries(validFields).map(([name, value]) => {
    const arbitrary = value instanceof fc.Arbitrary ? value : fc.constant(value);
    return [name, fc.oneof({ arbitrary, weight: 3 }, anyValue)];
  });
  return fc.record(Object.fromEntries(fields), { requiredKeys: [] });
}

const fixture = setUpTestServers();
let server;
let token;

beforeEach(async () => {
  server = await fixture.startServer();
  token = await fixture.addVehicle();
});

function checkProperty(arbitrary, checkValue) {
  return fc.assert(fc.asyncProperty(arbitrary, checkValue), RUN_OPTIONS);
}

test.each([
  ['stops', 'arrivals'],
  ['routes', 'arrivals'],
  ['routes', 'vehicles'],
  ['routes', 'traffic'],
])('any unknown id in /%s/:id/%s gets 404', async (collection, resource) => {
  const unknownId = anyText.filter((id) => !KNOWN_IDS.includes(id));

  await checkProperty(unknownId, async (id) => {
    const response = await server.api.get(`/${collection}/${encodeURIComponent(id)}/${resource}`);
    expect(response.status).toBe(404);
  });
});

test('no method, query or header gets a 5xx', async () => {
  const headerNames = ['Accept-Encoding', 'Content-Type', 'If-None-Match', 'X-Forwarded-For'];
  const anyRequest = fc.record({
    method: fc.constantFrom('get', 'get', 'head', 'options', 'post', 'put', 'delete'),
    path: fc.constantFrom(...RIDER_PATHS, ...WRITE_PATHS, '/health', '/stops/%E0%A4/arrivals'),
    query: fc.dictionary(fc.oneof(fc.constantFrom('id', 'kind', 'dayType'), anyText), anyValue),
    headers: fc.dictionary(fc.constantFrom(...headerNames), fc.string()),
  });

  await checkProperty(anyRequest, async ({ method, path, query, headers }) => {
    const response = await server.api[method](path).query(query).set(headers);
    expect(response.status).toBeLessThan(500);
  });
});

test.each(WRITE_PATHS)('any bytes posted to %s get a 4xx', async (path) => {
  const anyBody = fc.record({
    type: fc.constantFrom('application/json', 'application/x-www-form-urlencoded', 'text/plain'),
    charset: fc.constantFrom('utf-8', 'utf-16', 'utf-99', 'iso-8859-1', '"', ''),
    body: fc.oneof(fc.uint8Array(), fc.json()),
  });

  await checkProperty(anyBody, async ({ type, charset, body }) => {
    const headers = { 'Content-Type': `${type}; charset=${charset}` };
    const response = await fetch(server.url + path, { method: 'POST', headers, body });
    expect([400, 401, 413, 415]).toContain(response.status);
    expect(await response.json()).toHaveProperty('error.code');
  });
});

test('any diagnostic event gets 204 or 400', async () => {
  await checkProperty(varyFields(DIAGNOSTIC_EVENT), async (event) => {
    expect([204, 400]).toContain((await server.api.post('/diagnostics').send(event)).status);
  });
});

test('any OsmAnd parameters with a valid token get 200', async () => {
  const timestamp = fc.integer({ min: 0, max: HOUR_MS }).map((ageMs) => NOW_MS - ageMs);
  const fields = { ...getPositionOn11M(1500), timestamp, bearing: 9, accuracy: 5, routeId: '11M' };

  await checkProperty(varyFields(fields), async (parameters) => {
    const response = await server.api.get('/vehicle-reports').query({ ...parameters, id: token });
    expect(response.status).toBe(200);
  });
});

test('any Traccar location with a valid token gets 200', async () => {
  const { lat: latitude, lon: longitude } = getPositionOn11M(1500);
  const coords = varyFields({ latitude, longitude, accuracy: 5, heading: -1 });
  const location = varyFields({ timestamp: NOW_MS, coords });

  await checkProperty(varyFields({ location }), async (body) => {
    const response = await server.api.post('/vehicle-reports').send({ ...body, device_id: token });
    expect(response.status).toBe(200);
  });
});

test('no sequence of positions and routes breaks the snapshot', async () => {
  const createRange = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const anyStep = fc.record({
    elapsedMs: fc.oneof(fc.nat(10), fc.nat(MINUTE_MS), fc.nat(15 * MINUTE_MS)),
    routeId: fc.oneof({ arbitrary: fc.constant('11M'), weight: 9 }, fc.constantFrom(...ROUTE_IDS)),
    position: fc.oneof(
      { arbitrary: fc.nat(3000).map(getPositionOn11M), weight: 5 },
      fc.record({ lat: createRange(90), lon: createRange(180) })
    ),
  });

  await checkProperty(anyStep, async ({ elapsedMs, routeId, position }) => {
    server.clock.nowMs += elapsedMs;
    await server.sendReport(token, position).query({ routeId }).expect(200);
    await server.refresh();
    expect((await server.api.get('/health')).status).toBe(200);
  });
});
