export function isAlertCurrent({ startsAt, endsAt }, nowMs) {
  return Date.parse(startsAt) <= nowMs && nowMs < Date.parse(endsAt);
}
