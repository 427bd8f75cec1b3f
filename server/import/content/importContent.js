import { randomUUID } from 'node:crypto';

import { diffRows } from './diffRows.js';
import { readContentFile } from './readContentFile.js';
import { lockDataVersion } from '../../db/dataVersion.js';
import { withTransaction } from '../../db/pool.js';
import { ImportError } from '../ImportError.js';

/**
 * Replaces the published rows of `resource` with the CSV file at `path`, in one transaction.
 * Returns { changes, warnings }, with the changes of diffRows.
 */
export function importContent({
  pool,
  resource,
  path,
  nowMs,
  isDryRun = false,
  allowsEmpty = false,
}) {
  return withTransaction(pool, async (client) => {
    await lockDataVersion(client);
    const format = await resource.loadFormat(client);
    const { rows, warnings } = await readContentFile(path, format, resource.keyColumns);
    if (rows.length === 0 && !allowsEmpty) {
      const cause = `has no rows. To remove all published ${resource.name}, add --clear.`;
      throw new ImportError([{ fileName: path, cause }]);
    }

    const changes = diffRows(await resource.listRows(client), rows, resource.keyColumns);
    if (!isDryRun) await resource.replaceRows(client, buildStoredRows(resource, changes, nowMs));
    return { changes, warnings: [...warnings, ...listRowWarnings(resource, rows, nowMs)] };
  });
}

function buildStoredRows({ hasUpdatedAt }, changes, nowMs) {
  return changes
    .filter(({ type }) => type !== 'removed')
    .map(({ type, row, publishedRow }) => {
      const id = publishedRow?.id ?? randomUUID();
      if (!hasUpdatedAt) return { ...row, id };
      const updatedAt =
        type === 'unchanged' ? publishedRow.updatedAt : new Date(nowMs).toISOString();
      return { ...row, id, updatedAt };
    });
}

function listRowWarnings({ describeRow, getRowWarning }, rows, nowMs) {
  return rows.flatMap((row) => {
    const warning = getRowWarning?.(row, nowMs);
    return warning ? `${describeRow(row)}: ${warning}` : [];
  });
}
