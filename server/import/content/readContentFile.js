import { readSheet } from './readSheet.js';
import { assertNoProblems } from '../ImportError.js';
import {
  listDuplicateProblems,
  listHeaderProblems,
  quoteValue,
  validateRow,
} from '../validateRow.js';

/**
 * Returns the { rows, warnings } of the CSV file at `path`. Throws an ImportError that lists every
 * invalid row and column.
 */
export async function readContentFile(path, format, keyColumns) {
  const { schema, completeRow = (row) => row } = format;
  const [header, ...sheetRows] = await readSheet(path, format);
  if (!header) return { rows: [], warnings: [] };
  assertNoProblems(listHeaderProblems(schema, header));

  const results = sheetRows.map((row) => ({
    ...validateRow(schema, header, row),
    source: row.source,
  }));
  const validRows = results
    .filter(({ values }) => values)
    .map(({ values, source }) => ({ ...values, source }));
  const problems = [
    ...results.flatMap((result) => result.problems),
    ...listDuplicateProblems(validRows, keyColumns),
  ];
  assertNoProblems(problems.sort((first, second) => first.rowNumber - second.rowNumber));

  return {
    rows: results.map(({ values }, rowIndex) => completeRow(values, rowIndex)),
    warnings: header.cells
      .filter((heading) => heading && !Object.hasOwn(schema.shape, heading))
      .map((heading) => `Ignored the unknown column ${quoteValue(heading)}.`),
  };
}
