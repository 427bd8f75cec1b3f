const HALF_DAY_HOURS = 12;
const HOUR_SECONDS = 3600;
const HALF_DAY_SECONDS = HALF_DAY_HOURS * HOUR_SECONDS;
const MAX_HOUR = 27;
const MERIDIEM_HOURS = { am: 0, pm: HALF_DAY_HOURS, 上午: 0, 下午: HALF_DAY_HOURS };
const MERIDIEM_PATTERN = /^[上下]午|([上下]午|[ap]m)$/;
// "0.25" is a spreadsheet's fraction of a day, not 00:25.
const TIME_PATTERN =
  /^(?!0\.)(?<hours>\d{1,2})(?:[:.]?(?<minutes>[0-5]\d)(?:(?<=:\d\d):(?<seconds>[0-5]\d))?)?$/;

/** Splits a cell into one lower-case token per time, joined to any meridiem: "8:15am", "下午6:00". */
export function splitClockTimes(text) {
  // People write 下午 before the time, and Excel's h:mm AM/PM format writes it after.
  const chineseMeridiemSpace = text.endsWith('午') ? /\s+(?=[上下]午)/g : /(?<=午)\s+/g;
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(chineseMeridiemSpace, '')
    .replace(/(?<=\d)\s*([ap])\.?m\b\.?/g, '$1m')
    .split(/[\s,;、]+/)
    .filter(Boolean);
}

/** Returns the seconds since midnight of a token of splitClockTimes, or null if it is no time. */
export function parseClockTime(token) {
  const meridiem = MERIDIEM_PATTERN.exec(token)?.[0];
  const match = TIME_PATTERN.exec(token.replace(MERIDIEM_PATTERN, ''));
  if (!match) return null;
  const { hours, minutes, seconds = 0 } = match.groups;
  if (minutes === undefined && !meridiem) return null;
  if (Number(hours) > (meridiem ? HALF_DAY_HOURS : MAX_HOUR)) return null;
  const hourOfDay = meridiem
    ? (Number(hours) % HALF_DAY_HOURS) + MERIDIEM_HOURS[meridiem]
    : Number(hours);
  return hourOfDay * HOUR_SECONDS + Number(minutes ?? 0) * 60 + Number(seconds);
}

/** In "5:50 6:10 PM" and "下午5:50 6:10", the one meridiem may or may not apply to both times. */
export function listAmbiguousTimes(tokens) {
  const ambiguousTokens = [];
  const precedingTokens = [];
  let hasAfternoonPrefix = false;
  for (const token of tokens) {
    const seconds = parseClockTime(token);
    if (MERIDIEM_PATTERN.test(token)) {
      const isInOrderAsPm = (other) => parseClockTime(other) + HALF_DAY_SECONDS < seconds;
      ambiguousTokens.push(...precedingTokens.splice(0).filter(isInOrderAsPm));
      hasAfternoonPrefix = token.startsWith('下午');
    } else if (hasAfternoonPrefix && seconds < HALF_DAY_SECONDS) {
      ambiguousTokens.push(token);
    } else if (!token.startsWith('0')) {
      precedingTokens.push(token);
    }
  }
  return ambiguousTokens;
}
