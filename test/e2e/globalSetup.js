import { createCampusDatabase, storeSimulatedReports } from './support/campusDatabase.js';
import { startPreviewServer } from './support/previewServer.js';

/** Set PREVIEW_URL to test a running preview instead of a fresh export. */
export default async function setUpSharedServices() {
  const preview = process.env.PREVIEW_URL ? null : await startPreviewServer();
  process.env.PREVIEW_URL ??= preview.url;

  const database = await createCampusDatabase();
  await storeSimulatedReports(database);
  process.env.SHARED_DATABASE_URL = database.url;

  return async () => {
    await preview?.stop();
    await database.drop();
  };
}
