import { CsvError, parse } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';

import { ImportError } from './ImportError.js';

const MAX_ROW_COUNT = 500_000;

/**
 * Returns the rows that have any text, as { source: { fileName, rowNumber }, cells }. `rowNumber`
 * is the row in a spreadsheet: it counts empty rows, and not line breaks inside a cell.
 */
export function parseCsv(fileName, bytes, options = {}) {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new ImportError([{ fileName, cause: 'is not UTF-8 text. Save it as "CSV UTF-8".' }]);
  }
  const records = parseRecords(fileName, bytes, options);
  if (records.length > MAX_ROW_COUNT) {
    throw new ImportError([{ fileName, cause: `exceeds the limit of ${MAX_ROW_COUNT} rows` }]);
  }
  return records
    .map((cells, index) => ({
      source: { fileName, rowNumber: index + 1 },
      cells: cells.map((cell) => cell.trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

function parseRecords(fileName, bytes, options) {
  try {
    return parse(bytes, {
      bom: true,
      ltrim: true,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      to: MAX_ROW_COUNT + 1,
      ...options,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ImportError([{ fileName, rowNumber: error.records + 1, cause: error.message }]);
  }
}
