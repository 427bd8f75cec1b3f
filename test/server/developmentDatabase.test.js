import { jest } from '@jest/globals';
import pg from 'pg';

import { startDatabaseProxy } from './databaseProxy.js';
import { createTestDatabase } from './testDatabase.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/database.js';
import { createPool } from '../../server/db/pool.js';

let database;

beforeAll(async () => {
  database = await createTestDatabase({ isMigrated: false });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => database.drop());

function setDatabaseUrl(databaseUrl) {
  jest.replaceProperty(process, 'env', { ...process.env, DATABASE_URL: databaseUrl });
}

test('says what to run or set when PostgreSQL is unreachable', async () => {
  const proxy = await startDatabaseProxy(database.url);
  await proxy.stop();
  setDatabaseUrl(proxy.url);

  await expect(createDatabase('unused')).rejects.toThrow(/createuser.*DATABASE_URL/s);
});

test('accepts a DATABASE_URL whose host is a query parameter', async () => {
  const { host, port, user, password, database: name } = new pg.Client(database.url);
  const parameters = new URLSearchParams({ host, port, password: password ?? '' });
  setDatabaseUrl(`postgres://${user}@/postgres?${parameters}`);

  const pool = createPool(await createDatabase(name));
  const { rows } = await pool.query('SELECT current_database() AS name');
  await pool.end();

  expect(rows).toEqual([{ name }]);
});

test('accepts a DATABASE_URL whose database does not exist', async () => {
  const { database: name } = new pg.Client(database.url);
  setDatabaseUrl(getDatabaseUrl('yau_lok_missing'));

  expect(await createDatabase(name)).toBe(database.url);
});

test('drops a database that still has a connection', async () => {
  const { url, pool } = await createTestDatabase({ isMigrated: false });
  const client = await pool.connect();

  await dropDatabase(client.database);
  client.release(true);

  await expect(new pg.Client(url).connect()).rejects.toThrow('does not exist');
});
