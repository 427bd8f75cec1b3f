import { jest } from '@jest/globals';
import pg from 'pg';

import { startDatabaseProxy } from './databaseProxy.js';
import { createTestDatabase } from './testDatabase.js';
import { createDatabase } from '../../dev/database.js';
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
