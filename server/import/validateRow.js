import { createProblem } from './ImportError.js';
import { groupBy, serializeKey } from '../collections.js';

const MAX_QUOTED_LENGTH = 60;

/** Quotes a cell's text for an error message, on one line and truncated. */
export function quoteValue(value) {
  const isTruncated = value.length > MAX_QUOTED_LENGTH;
  return JSON.stringify(isTruncated ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value);
}

/**
 * Parses a CSV row with a zod object schema and returns { values, problems }.
 * An empty cell reaches the schema as undefined.
 */
export function validateRow(schema, headerRow, row) {
  const columns = headerRow.cells;
  const input = Object.fromEntries(
    columns.map((column, index) => [column, row.cells[index] || undefined])
  );
  const { data, error } = schema.safeParse(input);
  const problems = (error?.issues ?? []).map(({ path: [column], message, params }) => {
    const value = params?.value ?? input[column];
    return createProblem(row, column, value ? `${quoteValue(value)} ${message}` : 'is empty');
  });
  const extraCell = row.cells.find((cell, index) => cell && !columns[index]);
  if (extraCell) {
    const cause = `${quoteValue(extraCell)} is in a column with no header. Put double quotes around a cell that contains the delimiter.`;
    problems.push(createProblem(row, null, cause));
  }
  return { values: data, problems };
}

/** Reports the schema's columns that are repeated in the header, or are required and absent. */
export function listHeaderProblems(schema, headerRow) {
  const columns = headerRow.cells;
  return Object.entries(schema.shape).flatMap(([column, columnSchema]) => {
    if (columns.indexOf(column) !== columns.lastIndexOf(column)) {
      return createProblem(headerRow, column, 'appears more than once in the header');
    }
    const isMissing = !columns.includes(column) && !columnSchema.safeParse(undefined).success;
    return isMissing ? createProblem(headerRow, column, 'is missing from the header') : [];
  });
}

/** Reports each parsed row that equals an earlier one in all of `keyColumns`. */
export function listDuplicateProblems(rows, keyColumns) {
  const groups = groupBy(rows, (row) => serializeKey(row, keyColumns));
  return [...groups.values()].flatMap(([{ source }, ...duplicates]) =>
    duplicates.map((row) =>
      createProblem(row, null, `has the same ${keyColumns.join(', ')} as row ${source.rowNumber}`)
    )
  );
}
