import { campusNetwork } from './campus.js';
import { setUpTestServers } from './testServers.js';
import { waitUntil } from './waitUntil.js';

const fixture = setUpTestServers();
let server;

beforeEach(async () => {
  server = await fixture.startServer();
});

function renameFirstStop(name) {
  const [firstStop, ...otherStops] = campusNetwork.stops;
  return { ...campusNetwork, stops: [{ ...firstStop, name }, ...otherStops] };
}

test.each(['routes', 'stops', 'timetables'])('serves the imported %s', async (resource) => {
  expect(await server.getJson(`/${resource}`)).toEqual(campusNetwork[resource]);
});

test.each(['/routes', '/stops', '/timetables', '/shuttles', '/links'])(
  'answers 304 for unchanged %s, also after a refresh',
  async (path) => {
    const { headers } = await server.api.get(path);
    await server.refresh();

    const response = await server.api.get(path).set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  }
);

test('answers 200 for an ETag from before an import', async () => {
  const { headers } = await server.api.get('/stops');
  await fixture.importNetwork(renameFirstStop('Renamed'));
  await server.refresh();

  const response = await server.api.get('/stops').set('If-None-Match', headers.etag);

  expect(response.status).toBe(200);
});

test('publishes an import without a restart', async () => {
  await fixture.importNetwork(renameFirstStop('Renamed'));

  await waitUntil(async () => (await server.getJson('/stops'))[0].name === 'Renamed');

  expect(await server.getJson('/stops')).toEqual(renameFirstStop('Renamed').stops);
});

test('compresses a response for a client that accepts gzip', async () => {
  const response = await server.api.get('/routes').set('Accept-Encoding', 'gzip');

  expect(response.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
});

test.each(['identity', 'gzip;q=0'])('sends plain JSON for Accept-Encoding: %s', async (value) => {
  const response = await server.api.get('/routes').set('Accept-Encoding', value);

  expect(response.headers['content-encoding']).toBeUndefined();
  expect(response.body).toEqual(campusNetwork.routes);
});

test('answers an unknown path with a JSON 404', async () => {
  const response = await server.api.get('/trains');

  expect(response.status).toBe(404);
  expect(response.body).toEqual({ error: { code: 'not_found', message: expect.any(String) } });
});

test.each([
  ['2027-11-30', 'valid'],
  ['2027-12-01', 'expiring'],
  ['2027-12-31', 'expiring'],
  ['2028-01-01', 'expired'],
])('on %s /health calls a timetable that ends on 2027-12-31 %s', async (date, status) => {
  const timetables = { ...campusNetwork.timetables, endDate: '2027-12-31' };
  await fixture.importNetwork({ ...campusNetwork, timetables });
  server.clock.nowMs = Date.parse(`${date}T12:00:00+08:00`);
  await server.refresh();

  const health = await server.getJson('/health');

  expect(health.timetable).toEqual({ status, endDate: '2027-12-31' });
});
