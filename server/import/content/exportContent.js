import { stringify } from 'csv-stringify/sync';

import { escapeCell } from './cellEscaping.js';

/** Returns the published rows of `resource` as CSV text that imports back unchanged. */
export async function exportContent(db, resource) {
  const { schema, formatRow = (row) => row } = await resource.loadFormat(db);
  const columns = Object.keys(schema.shape);
  const records = (await resource.listRows(db))
    .map(formatRow)
    .map((row) => columns.map((column) => escapeCell(String(row[column] ?? ''))));
  return stringify([columns, ...records], {
    // Excel reads a file without a byte order mark in the system's legacy encoding.
    bom: true,
    // Spreadsheets can also split on these, which would start a new, unescaped cell.
    quoted_match: /[;\t]/,
  });
}
