import { readFeedFiles } from './readFeedFiles.js';
import { TABLE_DEFINITIONS } from './tableDefinitions.js';
import { assertNoProblems, createProblem } from '../ImportError.js';
import { parseSheet } from '../parseSheet.js';
import { listDuplicateProblems, quoteValue, validateRow } from '../validateRow.js';

const MAX_LINE_COUNT = 500_000;
// One wrong column can fail every row of stop_times.txt.
const MAX_REPORTED_PROBLEMS = 20;
const TABLE_NAMES = Object.keys(TABLE_DEFINITIONS);

function getFileName(tableName) {
  return `${tableName}.txt`;
}

/** Returns the validated rows of each GTFS table by table name. An absent table has no rows. */
export async function readTables(path) {
  const files = await readFeedFiles(path, TABLE_NAMES.map(getFileName));
  const tables = Object.fromEntries(
    TABLE_NAMES.map((name) => [name, parseTable(name, files.get(getFileName(name)))])
  );
  for (const listProblems of [listAbsenceProblems, listKeyProblems, listReferenceProblems]) {
    const problems = TABLE_NAMES.flatMap((tableName) => listProblems(tables, tableName));
    assertNoProblems(problems.slice(0, MAX_REPORTED_PROBLEMS));
  }
  return tables;
}

function parseTable(tableName, bytes) {
  if (!bytes) return [];
  const { schema } = TABLE_DEFINITIONS[tableName];
  const [header, ...rows] = parseSheet(getFileName(tableName), bytes, {
    schema,
    maxLineCount: MAX_LINE_COUNT,
  });
  const parsedRows = [];
  const tableProblems = [];
  for (const row of rows) {
    const { values, problems } = validateRow(schema, header, row);
    parsedRows.push({ ...values, source: row.source });
    tableProblems.push(...problems);
    if (tableProblems.length >= MAX_REPORTED_PROBLEMS) break;
  }
  assertNoProblems(tableProblems);
  return parsedRows;
}

function listAbsenceProblems(tables, tableName) {
  if (!TABLE_DEFINITIONS[tableName].isRequired || tables[tableName].length > 0) return [];
  return [{ fileName: getFileName(tableName), cause: 'is missing or has no rows' }];
}

function listKeyProblems(tables, tableName) {
  const { key } = TABLE_DEFINITIONS[tableName];
  return key ? listDuplicateProblems(tables[tableName], key) : [];
}

function listReferenceProblems(tables, tableName) {
  const { references = {} } = TABLE_DEFINITIONS[tableName];
  return Object.entries(references).flatMap(([column, targetNames]) => {
    const targetIds = new Set(
      targetNames.flatMap((name) => tables[name].map((row) => row[TABLE_DEFINITIONS[name].key[0]]))
    );
    const targetFiles = targetNames.map(getFileName).join(' or ');
    return tables[tableName]
      .filter((row) => row[column] !== undefined && !targetIds.has(row[column]))
      .map((row) =>
        createProblem(row, column, `${quoteValue(row[column])} is not in ${targetFiles}`)
      );
  });
}
