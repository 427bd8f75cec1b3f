import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';

import { getPositionOn11M } from './campus.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { setUpTestServers } from './testServers.js';
import { DIAGNOSTIC_EVENT } from '../../dev/bench/requests.js';
import { revokeVehicle } from '../../server/db/vehicles.js';

const POSITION = getPositionOn11M(1500);
const RATE_LIMIT = 600;
const BATCH_SIZE = 50;

const fixture = setUpTestServers();
let server;
let token;

beforeEach(async () => {
  server = await fixture.startServer();
  token = await fixture.addVehicle();
});

async function exhaustRateLimit(sendRequest) {
  for (let sentCount = 0; sentCount < RATE_LIMIT; sentCount += BATCH_SIZE) {
    await Promise.all(Array.from({ length: BATCH_SIZE }, sendRequest));
  }
}

function startJsonPost(path, headers) {
  return createRequest(server.url + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
  });
}

describe.each([
  ['/vehicle-reports', 8192],
  ['/diagnostics', 1024],
])('the body of %s', (path, maxBytes) => {
  test(`is refused before its upload if it declares over ${maxBytes} bytes`, async () => {
    const request = startJsonPost(path, { 'Content-Length': maxBytes + 1 });
    request.flushHeaders();

    const [response] = await once(request, 'response');
    const { error } = await json(response);
    request.destroy();

    expect(response.statusCode).toBe(413);
    expect(error.message).toContain(`${maxBytes} bytes`);
  });

  test('is refused if its chunks exceed the limit', async () => {
    const request = startJsonPost(path, { 'Transfer-Encoding': 'chunked' });

    const [response] = await once(request.end(' '.repeat(maxBytes + 1)), 'response');

    expect(await json(response)).toMatchObject({ error: { code: 'body_too_large' } });
  });

  test('is refused if it is compressed', async () => {
    const request = startJsonPost(path, { 'Content-Encoding': 'gzip' });

    const [response] = await once(request.end(gzipSync('{}')), 'response');

    expect(await json(response)).toMatchObject({ error: { code: 'unsupported_encoding' } });
  });
});

test('a tracker over its rate gets 429 with Retry-After, and another tracker gets 200', async () => {
  const otherToken = await fixture.addVehicle({ vehicleId: '11M-2' });

  await exhaustRateLimit(() => server.sendReport(token, {}));

  const response = await server.sendReport(token, POSITION);
  expect([response.status, response.body.error.code]).toEqual([429, 'rate_limited']);
  expect(response.headers).toHaveProperty('retry-after');
  expect((await server.sendReport(otherToken, POSITION)).status).toBe(200);
});

test.each([
  ['wrong tokens', () => server.sendReport('wrong', POSITION)],
  ['diagnostics', () => server.api.post('/diagnostics')],
  ['rider requests', () => server.api.get('/routes/11M/vehicles')],
])('a burst of %s locks out no rider or tracker at its address', async (_, sendRequest) => {
  await exhaustRateLimit(sendRequest);

  expect((await server.api.get('/routes/11M/vehicles')).status).toBe(200);
  expect((await server.sendReport(token, POSITION)).body).toEqual({ status: 'accepted' });
});

test('a revoked tracker does not cost a database connection per retry', async () => {
  const proxy = await startDatabaseProxy(fixture.database.url);
  const { sendReport } = await fixture.startServer({ DATABASE_URL: proxy.url });
  await sendReport(token, POSITION);
  await revokeVehicle(fixture.database.pool, '11M-1');

  for (let index = 0; index < BATCH_SIZE; index++) await sendReport(token, POSITION);
  await proxy.stop();

  expect(proxy.getConnectionCount()).toBeLessThan(BATCH_SIZE);
});

test.each([
  { behaviour: 'ignores', env: {}, expectedStatus: 429 },
  { behaviour: 'follows', env: { TRUST_PROXY: 'loopback' }, expectedStatus: 204 },
])('the diagnostics limit $behaviour X-Forwarded-For with $env', async (testCase) => {
  const { api } = await fixture.startServer(testCase.env);
  const postFrom = (address) => api.post('/diagnostics').set('X-Forwarded-For', address);
  await exhaustRateLimit(() => postFrom('192.0.2.1'));

  const response = await postFrom('192.0.2.2').send(DIAGNOSTIC_EVENT);

  expect(response.status).toBe(testCase.expectedStatus);
});
