import { SECOND_MS } from '@yau-lok/domain';

/** Returns an ISO time in whole seconds. Milliseconds would be noise that gzip cannot compress. */
export function formatInstant(timeMs) {
  return new Date(Math.floor(timeMs / SECOND_MS) * SECOND_MS).toISOString();
}
