import { pino } from 'pino';

// pino's own serializer copies every property, and those of pg and Express errors hold row
// values, request bodies and addresses.
function serializeError({ name, code, stack }) {
  return { type: name, code, stack };
}

/** Creates a logger that writes JSON lines to `destination`, by default standard output. */
export function createLogger(level, destination) {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: serializeError } },
    destination
  );
}
