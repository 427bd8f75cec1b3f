import { CsvError, parse } from 'csv-parse/sync';
import { isUtf8 } from 'node:buffer';

import { ImportError } from './ImportError.js';

// The width of an Excel sheet.
const MAX_COLUMN_COUNT = 16_384;
const MAX_ROW_LENGTH = 20_000;

/**
 * Returns the rows that have any text, as { source: { fileName, rowNumber }, cells }. `rowNumber`
 * is the row in a spreadsheet: it counts empty rows, and not line breaks inside a cell.
 */
export function parseCsv(fileName, bytes, parserOptions) {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new ImportError([{ fileName, cause: 'is not UTF-8 text. Save it as "CSV UTF-8".' }]);
  }
  return parseRecords(fileName, bytes, parserOptions)
    .map((cells, index) => ({
      source: { fileName, rowNumber: index + 1 },
      cells: cells.map((cell) => cell.trim()),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

function parseRecords(fileName, bytes, parserOptions) {
  try {
    return parse(bytes, {
      bom: true,
      // Further delimiters count as text, so max_record_size also bounds a row of empty cells.
      ignore_last_delimiters: MAX_COLUMN_COUNT,
      max_record_size: MAX_ROW_LENGTH,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      trim: true,
      ...parserOptions,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause =
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? `exceeds the limit of ${MAX_ROW_LENGTH} characters, or has an unclosed double quote`
        : 'has an unclosed or misplaced double quote. Inside a quoted cell, write it twice.';
    throw new ImportError([{ fileName, rowNumber: error.records + 1, cause }]);
  }
}
