import { MINUTE_MS } from '@yau-lok/domain';

import { getPositionOn11M } from './campus.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { setUpTestServers } from './testServers.js';
import { waitUntil } from './waitUntil.js';
import { DIAGNOSTIC_EVENT, RIDER_PATHS } from '../../dev/bench/requests.js';
import { getTimeAfter } from '../fixtures/time.js';

const POSITION = getPositionOn11M(1500);

const fixture = setUpTestServers();
let proxy;
let server;
let token;

// With the short timeout, a request to a healthy database can fail too. A tracker also retries.
async function publishReport() {
  await waitUntil(async () => (await server.sendReport(token, POSITION)).ok);
  await waitUntil(async () => {
    await server.refresh();
    return (await server.api.get('/health')).ok;
  });
}

describe.each(['stop', 'hang'])('after a database %s', (fault) => {
  beforeEach(async () => {
    proxy = await startDatabaseProxy(fixture.database.url);
    server = await fixture.startServer({ DATABASE_URL: proxy.url, DATABASE_TIMEOUT_MS: '1000' });
    token = await fixture.addVehicle();
    await publishReport();
    await proxy[fault]();
    server.clock.nowMs += 30 * MINUTE_MS;
  });

  afterEach(() => proxy.stop());

  test('riders get 200 while /health gets 503', async () => {
    await server.refresh();

    for (const path of RIDER_PATHS) await server.api.get(path).expect(200);
    expect((await server.api.get('/health')).status).toBe(503);
  });

  test('scheduled times advance while fetchedAt stays at the last read', async () => {
    await server.refresh();

    const [arrival] = await server.getJson('/routes/11M/arrivals');

    expect(Date.parse(arrival.scheduledAt)).toBeGreaterThanOrEqual(Date.parse(getTimeAfter(28)));
    expect(arrival.fetchedAt).toBe(getTimeAfter(0));
  });

  test('every write gets 503', async () => {
    const responses = await Promise.all([
      ...Array.from({ length: 50 }, () => server.sendReport(token, POSITION)),
      server.api.post('/diagnostics').send(DIAGNOSTIC_EVENT),
    ]);

    const outcomes = responses.map(({ status, body }) => `${status} ${body.error.code}`);
    expect(new Set(outcomes)).toEqual(new Set(['503 database_unavailable']));
  });

  test('reports reach riders again without a restart', async () => {
    await Promise.all([server.refresh(), server.sendReport(token, POSITION).expect(503)]);

    await proxy.recover();
    await publishReport();

    const vehicles = await server.getJson('/routes/11M/vehicles');
    expect(vehicles).toMatchObject([{ reportedAt: getTimeAfter(30) }]);
  });
});
