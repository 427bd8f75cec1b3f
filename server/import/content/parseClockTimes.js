const HALF_DAY_HOURS = 12;
const HOUR_SECONDS = 3600;
const MAX_HOUR = 27;
// "0.25" is a spreadsheet's fraction of a day, not 00:25.
const TIME_PATTERN =
  /^(?!0\.)(?<hours>\d{1,2})(?:[:.]?(?<minutes>[0-5]\d)(?:(?<=:\d\d):(?<seconds>[0-5]\d))?)?(?<meridiem>am|pm)?$/;

/** Splits a cell into one lower-case token per time, with any AM or PM as its suffix: "8:15am". */
export function splitClockTimes(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/上午\s*([\d:]+)/g, '$1am')
    .replace(/下午\s*([\d:]+)/g, '$1pm')
    .replace(/(?<=\d)\s*([ap])\.?m\b\.?/g, '$1m')
    .split(/[\s,;、]+/)
    .filter(Boolean);
}

/** Returns the seconds since midnight of a token of splitClockTimes, or null if it is no time. */
export function parseClockTime(token) {
  const match = TIME_PATTERN.exec(token);
  if (!match) return null;
  const { hours, minutes, seconds = 0, meridiem } = match.groups;
  if (minutes === undefined && !meridiem) return null;
  if (Number(hours) > (meridiem ? HALF_DAY_HOURS : MAX_HOUR)) return null;
  const hourOfDay = meridiem ? convertTo24Hour(Number(hours), meridiem) : Number(hours);
  return hourOfDay * HOUR_SECONDS + Number(minutes ?? 0) * 60 + Number(seconds);
}

function convertTo24Hour(hours, meridiem) {
  return (hours % HALF_DAY_HOURS) + (meridiem === 'pm' ? HALF_DAY_HOURS : 0);
}

/** In "5:50 6:10 PM", the PM of the last token may or may not also apply to 5:50. */
export function isMeridiemAmbiguous(token, lastToken) {
  const isExplicit = token.startsWith('0') || token.endsWith('m');
  const afternoonSeconds = parseClockTime(token) + HALF_DAY_HOURS * HOUR_SECONDS;
  return !isExplicit && lastToken.endsWith('pm') && afternoonSeconds < parseClockTime(lastToken);
}
