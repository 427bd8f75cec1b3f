import { afterAll, afterEach, beforeAll, beforeEach } from '@jest/globals';

import { createApiClient } from './apiClient.js';
import { campusNetwork } from './campus.js';
import { SERVER_ENV } from './serverEnvironment.js';
import { createTestDatabase } from './testDatabase.js';
import { parseConfig } from '../../server/config.js';
import { replaceNetwork } from '../../server/db/network.js';
import { withTransaction } from '../../server/db/pool.js';
import { addVehicle } from '../../server/db/vehicles.js';
import { createLogger } from '../../server/logger.js';
import { startServer } from '../../server/startServer.js';
import { NOW_MS } from '../fixtures/time.js';

const CLEARED_TABLES = [
  'vehicles',
  'vehicle_states',
  'completed_trips',
  'shuttle_services',
  'transport_links',
  'service_alerts',
];

/** Starts the real server in this process. Its time is `clock.nowMs`, which a test can set. */
async function startTestServer(env) {
  const clock = { nowMs: NOW_MS };
  const logLines = [];
  const server = await startServer({
    config: parseConfig({ ...SERVER_ENV, ...env }),
    getNowMs: () => clock.nowMs,
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
  });
  return { ...server, ...createApiClient(server.url), clock, logLines };
}

/**
 * Registers Jest hooks that give each test a database with the campus network and nothing else,
 * and that stop the servers it starts.
 */
export function setUpTestServers() {
  const servers = [];
  const fixture = {
    database: null,

    async startServer(env) {
      servers.push(await startTestServer({ DATABASE_URL: fixture.database.url, ...env }));
      return servers.at(-1);
    },

    importNetwork(network) {
      return withTransaction(fixture.database.pool, (client) => replaceNetwork(client, network));
    },

    /** Registers a vehicle and returns its token. */
    addVehicle({ vehicleId = '11M-1', routeId = '11M' } = {}) {
      return addVehicle(fixture.database.pool, { vehicleId, routeId });
    },

    /** Registers the vehicles of `reports`, and sends each report to all `targetServers` at once. */
    async replayReports(reports, ...targetServers) {
      const tokens = {};
      for (const report of reports) {
        tokens[report.vehicleId] ??= await fixture.addVehicle(report);
        const token = tokens[report.vehicleId];
        await Promise.all(
          targetServers.map((server) => server.sendReport(token, report).expect(200))
        );
      }
    },

    async hasBlockedSession() {
      const { rowCount } = await fixture.database.pool.query(
        `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND wait_event_type = 'Lock'`
      );
      return rowCount > 0;
    },

    async listRows(tableName) {
      return (await fixture.database.pool.query(`SELECT * FROM ${tableName}`)).rows;
    },
  };

  beforeAll(async () => {
    fixture.database = await createTestDatabase();
  });
  beforeEach(async () => {
    for (const table of CLEARED_TABLES) await fixture.database.pool.query(`DELETE FROM ${table}`);
    await fixture.importNetwork(campusNetwork);
  });
  afterEach(() => Promise.all(servers.splice(0).map((server) => server.stop())));
  afterAll(() => fixture.database.drop());

  return fixture;
}
