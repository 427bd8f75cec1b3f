import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { assertNoProblems, ImportError } from '../import/ImportError.js';
import { fields } from '../import/gtfs/fieldSchemas.js';
import { readInputFile } from '../import/inputFiles.js';
import { parseSheet } from '../import/parseSheet.js';
import { validateRow } from '../import/validateRow.js';

const MAX_FILE_MEGABYTES = 200;
const MAX_LINE_COUNT = 2_000_000;

// Without an offset, parseISO would use the system's time zone.
const UTC_OFFSET_PATTERN = /:[\d.]+(Z|[+-]\d\d(:?\d\d)?)$/;
const timeMsSchema = z
  .string()
  .transform((text) => (UTC_OFFSET_PATTERN.test(text) ? parseISO(text).getTime() : NaN))
  .pipe(z.number('is not an ISO 8601 time with a UTC offset'));

const REPORT_SCHEMA = z.object({
  vehicleId: fields.id,
  routeId: fields.id.optional(),
  reportedAt: timeMsSchema,
  lat: fields.latitude,
  lon: fields.longitude,
  heading: z.coerce.number('is not a number').optional(),
  accuracy: fields.nonNegativeNumber.optional(),
});

function toReport({ vehicleId, routeId = null, reportedAt, lat, lon, heading, accuracy = null }) {
  return {
    vehicleId,
    routeId,
    reportedAtMs: reportedAt,
    lat,
    lon,
    // Trackers send -1 for an unknown heading.
    heading: heading >= 0 ? heading : null,
    accuracyMeters: accuracy,
  };
}

/** Reads a CSV file of reports. Throws an ImportError that names the first bad row. */
export async function readReportFile(path) {
  const [header, ...rows] = parseSheet(path, await readInputFile(path, MAX_FILE_MEGABYTES), {
    schema: REPORT_SCHEMA,
    maxLineCount: MAX_LINE_COUNT,
  });
  if (!header) throw new ImportError([{ fileName: path, cause: 'is empty' }]);
  // Files that were joined with `cat` repeat the header.
  return rows
    .filter(({ cells }) => cells.some((cell, index) => cell !== header.cells[index]))
    .map((row) => {
      const { values, problems } = validateRow(REPORT_SCHEMA, header, row);
      assertNoProblems(problems);
      return toReport(values);
    });
}
