import { assertNoProblems, ImportError } from './ImportError.js';
import { indexBy } from '../collections.js';
import { parseCsv } from './parseCsv.js';
import { listHeaderProblems } from './validateRow.js';

const MAX_HEADER_ROW_NUMBER = 20;
const DELIMITERS = [',', ';', '\t'];

function normalizeHeading(heading) {
  return heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/**
 * Parses CSV as a spreadsheet saves it, with any of three delimiters and perhaps a title. Returns
 * the header row, then the rows below it, or [] if there is no text. Header cells that name a
 * column of the zod `schema` take its spelling.
 */
export function parseSheet(fileName, bytes, { schema, columnAliases = {}, maxLineCount }) {
  assertLineLimit(fileName, bytes, maxLineCount);
  const columns = Object.keys(schema.shape);
  const columnsByHeading = new Map([
    ...indexBy(columns, normalizeHeading),
    ...Object.entries(columnAliases),
  ]);
  const findColumn = (heading) => columnsByHeading.get(normalizeHeading(heading));
  const countColumns = (row) => row.cells.filter(findColumn).length;
  const parseRows = (options) => parseCsv(fileName, bytes, options);

  const delimiter = findHighestScoring(DELIMITERS, (candidate) => {
    // With quoting enabled, a wrong delimiter would be a syntax error.
    const firstRows = parseRows({ delimiter: candidate, quote: false, to: MAX_HEADER_ROW_NUMBER });
    return Math.max(0, ...firstRows.map(countColumns));
  });
  const rows = parseRows({ delimiter });
  if (rows.length === 0) return [];

  const headerRow = findHighestScoring(rows.slice(0, MAX_HEADER_ROW_NUMBER), countColumns);
  if (countColumns(headerRow) === 0) {
    const cause = `has no header row. Expected ${columns.join(', ')}, separated by commas, semicolons or tabs.`;
    throw new ImportError([{ fileName, cause }]);
  }
  const header = {
    ...headerRow,
    cells: headerRow.cells.map((heading) => findColumn(heading) ?? heading),
  };
  assertNoProblems(listHeaderProblems(schema, header));
  return [header, ...rows.slice(rows.indexOf(headerRow) + 1)];
}

// Splitting lines is much faster than parsing rows, so an oversized file fails without delay.
function assertLineLimit(fileName, bytes, maxLineCount) {
  const lines = bytes.toString().split(/\r\n?|\n/, maxLineCount + 1);
  if (lines.length <= maxLineCount) return;
  throw new ImportError([{ fileName, cause: `exceeds the limit of ${maxLineCount} lines` }]);
}

function findHighestScoring(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
