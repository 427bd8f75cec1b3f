import { unescapeCell } from './cellEscaping.js';
import { assertNoProblems } from '../ImportError.js';
import { readInputFile } from '../inputFiles.js';
import { parseSheet } from '../parseSheet.js';
import { listDuplicateProblems, quoteValue, validateRow } from '../validateRow.js';

const MAX_FILE_MEGABYTES = 1;
const MAX_LINE_COUNT = 10_000;

/**
 * Returns the { rows, warnings } of the CSV file at `path`. Throws an ImportError that lists every
 * invalid row and column.
 */
export async function readContentFile(path, format, keyColumns) {
  const { schema, columnAliases, completeRow = (row) => row } = format;
  const bytes = await readInputFile(path, MAX_FILE_MEGABYTES);
  const [header, ...sheetRows] = parseSheet(path, bytes, {
    schema,
    columnAliases,
    maxLineCount: MAX_LINE_COUNT,
  });
  if (!header) return { rows: [], warnings: [] };

  return {
    rows: validateRows({ schema, header, sheetRows, keyColumns }).map(completeRow),
    warnings: header.cells
      .filter((heading) => heading && !Object.hasOwn(schema.shape, heading))
      .map((heading) => `Ignored the unknown column ${quoteValue(heading)}.`),
  };
}

function validateRows({ schema, header, sheetRows, keyColumns }) {
  const results = sheetRows.map(({ source, cells }) => ({
    ...validateRow(schema, header, { source, cells: cells.map(unescapeCell) }),
    source,
  }));
  const validRows = results.flatMap(({ values, source }) => (values ? { ...values, source } : []));
  const problems = [
    ...results.flatMap((result) => result.problems),
    ...listDuplicateProblems(validRows, keyColumns),
  ];
  assertNoProblems(problems.sort((first, second) => first.rowNumber - second.rowNumber));
  return results.map((result) => result.values);
}
