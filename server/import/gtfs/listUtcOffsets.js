import { tzOffset, tzScan } from '@date-fns/tz';
import { DAY_MS } from '@yau-lok/domain';
import { clamp } from 'date-fns/clamp';

// Feeds write "no end" as a year such as 9999, which would list thousands of transitions.
const SCAN_BOUNDS = { start: new Date('2000-01-01'), end: new Date('2100-01-01') };
// Clock times stay correct for this long when a calendar has ended and not been replaced.
const SCAN_MARGIN_MS = 366 * DAY_MS;

/** Returns the UTC offsets of `timeZone` during a calendar, as [{ fromMs, offsetMinutes }]. */
export function listUtcOffsets(timeZone, { startDate, endDate }) {
  const start = clamp(Date.parse(startDate) - DAY_MS, SCAN_BOUNDS);
  const end = clamp(Date.parse(endDate) + SCAN_MARGIN_MS, SCAN_BOUNDS);
  const periods = [
    { date: start, offset: tzOffset(timeZone, start) },
    ...tzScan(timeZone, { start, end }),
  ];
  return periods.map(({ date, offset }) => ({ fromMs: date.getTime(), offsetMinutes: offset }));
}
