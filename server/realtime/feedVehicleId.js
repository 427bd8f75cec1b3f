// PostgreSQL rejects NUL characters in text and limits the size of a key.
const OPERATOR_ID_PATTERN = /^\P{C}{1,100}$/u;

/** Returns our id for an operator's vehicle, or null. The prefix separates it from the trackers. */
export function toFeedVehicleId(routeId, operatorId = '') {
  return OPERATOR_ID_PATTERN.test(operatorId) ? `${routeId}:${operatorId}` : null;
}
