import { setUpTemporaryFiles } from './temporaryFiles.js';
import { setUpTestServers } from './testServers.js';
import { importContent } from '../../server/import/content/importContent.js';
import { NOW_MS } from '../fixtures/time.js';

export const SHUTTLES_HEADER = 'kind,name,origin,dayType,departures,hoursText';

/** Gives each test a database with the campus network, and a function that imports CSV into it. */
export function setUpContentImporter() {
  const fixture = setUpTestServers();
  const { writeTemporaryFile } = setUpTemporaryFiles();
  const getPool = () => fixture.database.pool;

  /** `contents` is an array of lines, or the whole file as text or bytes. */
  async function importCsv(resource, contents, options) {
    const path = await writeTemporaryFile(
      'input.csv',
      Array.isArray(contents) ? contents.join('\n') : contents
    );
    return importContent({ pool: getPool(), resource, path, nowMs: NOW_MS, ...options });
  }

  return { importCsv, getPool };
}
