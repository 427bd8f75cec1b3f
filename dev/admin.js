import { getDatabaseUrl } from './database.js';
import { DEVELOPMENT_DATABASE_NAME } from './launcher/config.js';
import { reportFatalError } from '../server/OperatorError.js';
import { assertConnectable, createPool } from '../server/db/pool.js';

/** Runs the admin command line on the database of `npm run dev`. */
async function runDevelopmentAdmin() {
  const databaseUrl = getDatabaseUrl(DEVELOPMENT_DATABASE_NAME);
  const pool = createPool(databaseUrl);
  await assertConnectable(pool, 'Run npm run dev first.').finally(() => pool.end());
  process.env.DATABASE_URL = databaseUrl;
  await import('../server/cli/admin.js');
}

runDevelopmentAdmin().catch(reportFatalError);
