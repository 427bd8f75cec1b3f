import { createCampusDatabase, storeSimulatedReports } from './support/campusDatabase.js';
import { startPreviewServer } from './support/previewServer.js';

/** Set PREVIEW_URL to test a running preview instead of a fresh export. */
export default async function setUpSharedServices() {
  const preview = process.env.PREVIEW_URL ? null : await startPreviewServer();
  process.env.PREVIEW_URL ??= preview.url;

  const database = await createCampusDatabase();
  await storeSimulatedReports(database);
  // A server whose clock stands years ahead would otherwise prune the other tests' vehicles.
  const readOnlyUrl = new URL(database.url);
  readOnlyUrl.searchParams.set('options', '--default_transaction_read_only=on');
  process.env.SHARED_DATABASE_URL = readOnlyUrl.href;

  return async () => {
    await preview?.stop();
    await database.drop();
  };
}
