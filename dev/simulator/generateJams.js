import { HOUR_MS, MINUTE_MS } from '@yau-lok/domain';
import { randomInt, randomUniform } from 'd3-random';

import { createRandomSource } from './random.js';

const JAM_PERIOD_MS = 2 * HOUR_MS;
const JAM_DURATION_MS = 30 * MINUTE_MS;
const JAM_LENGTH_METERS = 500;
const JAM_SPEED_METERS_PER_SECOND = 1.5;

function createJam({ route, periodIndex, seed }) {
  const random = createRandomSource(seed, 'jam', route.id, periodIndex);
  const sampleUniform = (min, max) => Math.round(randomUniform.source(random)(min, max)());
  const direction = route.directions[randomInt.source(random)(route.directions.length)()];
  const { stopProgressMeters } = direction;
  const fromMeters = sampleUniform(
    stopProgressMeters[0],
    stopProgressMeters.at(-1) - JAM_LENGTH_METERS
  );
  const startMs = periodIndex * JAM_PERIOD_MS + sampleUniform(0, JAM_PERIOD_MS - JAM_DURATION_MS);
  return {
    directionId: direction.id,
    fromMeters,
    toMeters: fromMeters + JAM_LENGTH_METERS,
    startMs,
    endMs: startMs + JAM_DURATION_MS,
    speedMetersPerSecond: JAM_SPEED_METERS_PER_SECOND,
  };
}

/** Returns one jam per route for each two hours that overlap [fromMs, toMs). */
export function generateJams({ network, fromMs, toMs, seed }) {
  const firstIndex = Math.floor(fromMs / JAM_PERIOD_MS);
  const periodCount = Math.ceil(toMs / JAM_PERIOD_MS) - firstIndex;
  return network.routes.flatMap((route) =>
    Array.from({ length: periodCount }, (_, index) =>
      createJam({ route, periodIndex: firstIndex + index, seed })
    )
  );
}
