import { getPositionOn11M } from './campus.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { SERVER_PATH, setUpProcesses } from './processes.js';
import { createTestDatabase } from './testDatabase.js';
import { runAdmin } from '../../dev/runAdmin.js';
import { addVehicle } from '../../server/db/vehicles.js';

const { startProcess, startServerProcess } = setUpProcesses();
const databases = [];

async function createDatabase(options) {
  databases.push(await createTestDatabase(options));
  return databases.at(-1);
}

afterAll(() => Promise.all(databases.map((database) => database.drop())));

function runServer(env) {
  return startProcess([SERVER_PATH], env).exit;
}

test('names DATABASE_URL when it is unset', async () => {
  expect(await runServer({ DATABASE_URL: '' })).toEqual({
    exitCode: 1,
    stderr: expect.stringMatching(/^Set DATABASE_URL to .*\n$/),
  });
});

test('admin names dev:admin when DATABASE_URL is unset', async () => {
  expect((await runAdmin('', 'list-vehicles')).stderr).toContain('npm run dev:admin');
});

test('names the migrate command when migrations are pending', async () => {
  const { url } = await createDatabase({ isMigrated: false });

  expect(await runServer({ DATABASE_URL: url })).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining('npm run admin -- migrate'),
  });
});

describe('on a newly migrated database', () => {
  let database;

  beforeAll(async () => {
    database = await createDatabase({ isMigrated: false });
    await runAdmin(database.url, 'migrate');
  });

  test('names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const proxy = await startDatabaseProxy(database.url);
    await proxy.stop();

    expect(await runServer({ DATABASE_URL: proxy.url })).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(/^Cannot connect to PostgreSQL: .*\n.*DATABASE_URL.*\n$/),
    });
  });

  test('names PORT when the port is in use', async () => {
    const { port } = await startServerProcess(database.url);

    expect(await runServer({ DATABASE_URL: database.url, PORT: port })).toEqual({
      exitCode: 1,
      stderr: expect.stringContaining('Set PORT'),
    });
  });

  test('serves no routes, and /health says that the timetable is missing', async () => {
    const server = await startServerProcess(database.url);

    expect(await server.getJson('/routes')).toEqual([]);
    expect(await server.getJson('/health')).toMatchObject({ timetable: { status: 'missing' } });
  });

  test('has no vehicle until one is added', async () => {
    expect((await runAdmin(database.url, 'list-vehicles')).stdout).toMatch(/^No vehicles/);
  });
});

test("refuses a development database's token, even for the same vehicle", async () => {
  const vehicle = { vehicleId: '11M-1', routeId: '11M' };
  const [development, production] = [await createDatabase(), await createDatabase()];
  const developmentToken = await addVehicle(development.pool, vehicle);
  await addVehicle(production.pool, vehicle);
  const server = await startServerProcess(production.url);

  const response = await server.sendReport(developmentToken, getPositionOn11M(1500));

  expect(response.status).toBe(401);
});
