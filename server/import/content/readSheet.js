import { readFile } from 'node:fs/promises';

import { unescapeCell } from './cellEscaping.js';
import { ImportError } from '../ImportError.js';
import { indexBy } from '../collections.js';
import { assertSizeLimit, getFileSizeBytes } from '../inputFiles.js';
import { parseCsv } from '../parseCsv.js';

const MAX_FILE_MEGABYTES = 1;
const MAX_ROW_COUNT = 10_000;
const MAX_HEADER_ROW_NUMBER = 20;
// A title row can contain one column's name by chance.
const MIN_HEADER_MATCHES = 2;
const DELIMITERS = [',', ';', '\t'];

function normalizeHeading(heading) {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * Reads a CSV file as a spreadsheet saves it. Returns its header row, then the rows below it, or
 * [] if the file has no text. Header cells that name a column of `schema` take its spelling.
 */
export async function readSheet(path, { schema, columnAliases = {} }) {
  const sizeBytes = await getFileSizeBytes(path);
  assertSizeLimit({ fileName: path, sizeBytes, limitMegabytes: MAX_FILE_MEGABYTES });
  const bytes = await readFile(path);
  const parseRows = (options) => parseCsv(path, bytes, { maxRowCount: MAX_ROW_COUNT, ...options });

  const columns = Object.keys(schema.shape);
  const columnsByHeading = new Map([
    ...indexBy(columns, normalizeHeading),
    ...Object.entries(columnAliases),
  ]);
  const findColumn = (heading) => columnsByHeading.get(normalizeHeading(heading));
  const isHeaderRow = ({ cells }) => cells.filter(findColumn).length >= MIN_HEADER_MATCHES;

  // With quoting enabled, a wrong delimiter would be a syntax error.
  const delimiter = DELIMITERS.find((candidate) =>
    parseRows({ delimiter: candidate, quote: false, to: MAX_HEADER_ROW_NUMBER }).some(isHeaderRow)
  );
  const rows = parseRows({ delimiter });
  if (rows.length === 0) return [];

  const headerIndex = rows.findIndex(isHeaderRow);
  if (headerIndex === -1) {
    const cause = `has no header row. Expected the columns ${columns.join(',')}, separated by commas, semicolons or tabs.`;
    throw new ImportError([{ fileName: path, cause }]);
  }
  const [header, ...dataRows] = rows.slice(headerIndex);
  return [
    { ...header, cells: header.cells.map((heading) => findColumn(heading) ?? heading) },
    ...dataRows.map((row) => ({ ...row, cells: row.cells.map(unescapeCell) })),
  ];
}
