import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import { listUnique } from '../../collections.js';

export const MIN_YEAR = 2000;
export const MAX_YEAR = 2099;
// date-fns reads a two-digit year as the one within 50 years of this date.
const REFERENCE_DATE = new Date('2050-07-01');
// Separators become spaces before parsing. MMMM also matches an abbreviated month.
const DATE_FORMATS = [
  'yyyy M d',
  'yyyyMMdd',
  ...['d M', 'M d', 'd MMMM', 'MMMM d'].flatMap((prefix) => [`${prefix} yyyy`, `${prefix} yy`]),
];

export function isYearSupported(date) {
  return date.getFullYear() >= MIN_YEAR && date.getFullYear() <= MAX_YEAR;
}

/** Returns each date that `text` can mean, as "yyyy-MM-dd". "1/2/2027" has two readings. */
export function listDateReadings(text) {
  const spacedText = text
    .normalize('NFKC')
    .replace(/[\s/.,年月日-]+/g, ' ')
    .trim();
  // date-fns accepts fewer digits than a format has, which would read 2027111 as 1 November.
  if (/^\d{1,7}$/.test(spacedText)) return [];
  const dates = DATE_FORMATS.map((dateFormat) => parse(spacedText, dateFormat, REFERENCE_DATE))
    .filter(isYearSupported)
    .map((date) => format(date, 'yyyy-MM-dd'));
  return listUnique(dates);
}
