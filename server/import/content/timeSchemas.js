import { TZDate, tzOffset } from '@date-fns/tz';
import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';
import { z } from 'zod';

import { isYearSupported, listDateReadings, MAX_YEAR, MIN_YEAR } from './listDateReadings.js';
import { listAmbiguousTimes, parseClockTime, splitClockTimes } from './parseClockTimes.js';
import { listUnique } from '../../collections.js';
import { rejectValue } from '../schemaHelpers.js';

const MINUTE_SECONDS = 60;
const HOUR_MINUTES = 60;
const INVALID_DATE_MESSAGE = `is not a date from ${MIN_YEAR} to ${MAX_YEAR}, such as 2027-02-01`;
// The time ends the cell, and has a colon or an AM or PM that distinguishes it from a year.
const TRAILING_TIME_PATTERN =
  /(?:[\sT]|(?<=日))((?:[上下]午 ?)?\d{1,2}(?::[\d:]+ ?(?:[ap]\.?m\.?|[上下]午)?| ?[ap]\.?m\.?))$/i;
const isoInstantSchema = z.union([
  z.iso.datetime({ offset: true }),
  z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
]);

function formatDeparture(seconds) {
  const minutes = seconds / MINUTE_SECONDS;
  return [Math.floor(minutes / HOUR_MINUTES), minutes % HOUR_MINUTES]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function parseDepartures(text, context) {
  const tokens = splitClockTimes(text);
  if (tokens.length === 0) return rejectValue(context, 'has no time');
  const ambiguousTokens = new Set(listAmbiguousTimes(tokens));
  const departures = listUnique(tokens).map((token) => {
    const seconds = parseClockTime(token);
    if (seconds === null || seconds % MINUTE_SECONDS !== 0) {
      return rejectValue(context, 'is not a time from 00:00 to 27:59, such as 08:15', token);
    }
    if (ambiguousTokens.has(token)) {
      return rejectValue(context, 'is ambiguous. Add AM or PM, or use 24-hour times.', token);
    }
    return formatDeparture(seconds);
  });
  return listUnique(departures).sort();
}

function parseDate(text, context) {
  const readings = listDateReadings(text);
  if (readings.length === 1) return readings[0];
  if (readings.length === 0) return rejectValue(context, INVALID_DATE_MESSAGE, text);
  // Without the apostrophe, a spreadsheet would save the retyped date in the same ambiguous form.
  const choices = readings.map((date) => `'${date}`).join(' or ');
  return rejectValue(context, `is ambiguous. Type ${choices}, with the apostrophe.`, text);
}

function parseCampusDateTime(text, timeZone, context) {
  const [dateText, timeText = ''] = text.split(TRAILING_TIME_PATTERN);
  const seconds = parseClockTime(splitClockTimes(timeText).join(' '));
  if (seconds === null) {
    return rejectValue(context, 'is not a date and time, such as 2027-02-01 18:30');
  }
  const date = parseDate(dateText, context);
  if (date === z.NEVER) return z.NEVER;
  return new TZDate(convertToUtcMs(Date.parse(date) + seconds * SECOND_MS, timeZone), timeZone);
}

// A TZDate built from date components can be an hour off near a clock change in the system's zone.
function convertToUtcMs(wallClockMs, timeZone) {
  const subtractOffsetAt = (timeMs) =>
    wallClockMs - tzOffset(timeZone, new Date(timeMs)) * MINUTE_MS;
  return subtractOffsetAt(subtractOffsetAt(wallClockMs));
}

function parseInstant(text, timeZone, context) {
  const instant = isoInstantSchema.safeParse(text).success
    ? new TZDate(Date.parse(text), timeZone)
    : parseCampusDateTime(text, timeZone, context);
  if (instant === z.NEVER) return z.NEVER;
  if (!isYearSupported(instant)) return rejectValue(context, INVALID_DATE_MESSAGE);
  // The database stores whole seconds.
  return new Date(instant.getTime() - instant.getMilliseconds()).toISOString();
}

/** Parses a list of times into sorted, distinct "HH:mm" strings. */
export const departuresSchema = z.string().transform(parseDepartures);

/** Parses a date into "yyyy-MM-dd". */
export const dateSchema = z.string().transform(parseDate);

/** Parses a date and time into an ISO string. It is in `timeZone` unless it has a UTC offset. */
export function createInstantSchema(timeZone) {
  return z
    .string()
    .normalize('NFKC')
    .transform((text, context) => parseInstant(text, timeZone, context));
}
