import { indexBy, serializeKey } from '../../collections.js';

/**
 * Matches imported rows to published rows by `keyColumns`. Returns one change per imported row, in
 * order, then one per removed row: { type, row, publishedRow?, changedColumns? }. `type` is
 * "added", "changed", "unchanged" or "removed".
 */
export function diffRows(publishedRows, importedRows, keyColumns) {
  const getKey = (row) => serializeKey(row, keyColumns);
  const publishedRowsByKey = indexBy(publishedRows, getKey);
  const importedKeys = new Set(importedRows.map(getKey));
  return [
    ...importedRows.map((row) => compareRow(row, publishedRowsByKey.get(getKey(row)))),
    ...publishedRows
      .filter((row) => !importedKeys.has(getKey(row)))
      .map((row) => ({ type: 'removed', row })),
  ];
}

function compareRow(row, publishedRow) {
  if (!publishedRow) return { type: 'added', row };
  const changedColumns = Object.keys(row).filter(
    (column) => JSON.stringify(row[column]) !== JSON.stringify(publishedRow[column])
  );
  const type = changedColumns.length > 0 ? 'changed' : 'unchanged';
  return { type, row, publishedRow, changedColumns };
}
