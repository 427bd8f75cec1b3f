import { getPositionOn11M } from './campus.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { setUpTestServers } from './testServers.js';
import { hashToken } from '../../server/db/vehicles.js';

const POSITION = getPositionOn11M(1500);
const CLIENT_ADDRESS = '192.0.2.77';

const fixture = setUpTestServers();
let proxy;
let server;
let token;

beforeEach(async () => {
  proxy = await startDatabaseProxy(fixture.database.url);
  server = await fixture.startServer({ DATABASE_URL: proxy.url, TRUST_PROXY: 'loopback' });
  token = await fixture.addVehicle();
});

afterEach(() => proxy.stop());

async function sendRequests() {
  const requests = [
    server.api.get('/stops/hkust-north/arrivals'),
    server.api.get('/stops/hkust-north%E0/arrivals'),
    server.sendReport(token, POSITION),
    server.sendReport(`${token}0`, POSITION),
    server.api.post('/vehicle-reports').type('json').send(`{"device_id":${token}`),
  ];
  for (const request of requests) await request.set('X-Forwarded-For', CLIENT_ADDRESS);
}

function listLoggedSecrets() {
  const secrets = [token, hashToken(token), CLIENT_ADDRESS, '127.0.0.1', 'hkust-north'];
  return secrets.filter((secret) => server.logLines.join('').includes(secret));
}

test("logs no token, address or rider's stop", async () => {
  await sendRequests();

  expect(listLoggedSecrets()).toEqual([]);
});

test('logs an outage without them', async () => {
  await proxy.stop();

  await server.refresh();
  await sendRequests();

  expect(server.logLines.join('')).toContain('ECONNREFUSED');
  expect(listLoggedSecrets()).toEqual([]);
});

test('logs a failed query without them', async () => {
  const { pool } = fixture.database;
  await pool.query('ALTER TABLE vehicles ADD CONSTRAINT no_reports CHECK (last_report_at IS NULL)');

  await sendRequests();
  await pool.query('ALTER TABLE vehicles DROP CONSTRAINT no_reports');

  expect(server.logLines.join('')).toContain('no_reports');
  expect(listLoggedSecrets()).toEqual([]);
});
