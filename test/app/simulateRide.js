import { createRouteLine, getPositionAlongLine, SECOND_MS } from '@yau-lok/domain';
import { randomNormal, randomUniform } from 'd3-random';

import { createRandomSource } from '../../dev/simulator/random.js';
import { advanceTrip } from '../../src/reminders/advanceTrip.js';
import { getRide, getRideStop } from '../../src/reminders/ride.js';
import { addTrip, EMPTY_STATE } from '../../src/reminders/transitions.js';
import { NOW_MS } from '../fixtures/time.js';

const MAX_SPEED_METERS_PER_SECOND = 70 / 3.6;
const MIN_SPEED_METERS_PER_SECOND = 25 / 3.6;
const FULL_SPEED_PROBABILITY = 0.5;
const DWELL_PROBABILITY = 0.3;
const DWELL_SECONDS = 20;
const BOARDING_WAIT_SECONDS = 60;
const TERMINUS_WAIT_SECONDS = 120;
const HEADING_NOISE_DEGREES = 15;

// Yields the true position for each second: the wait at the boarding stop, the ride to the end of
// the line, and the wait there. Half of the rides keep the maximum speed and never stop.
function* generateMotion({ direction, boardIndex }, line, random) {
  const isFullSpeed = random() < FULL_SPEED_PROBABILITY;
  const drawSpeed = randomUniform.source(random)(
    isFullSpeed ? MAX_SPEED_METERS_PER_SECOND : MIN_SPEED_METERS_PER_SECOND,
    MAX_SPEED_METERS_PER_SECOND
  );
  let trueMeters = direction.stopProgressMeters[boardIndex];
  const listStandstill = (seconds) => Array(seconds).fill({ trueMeters, speedMetersPerSecond: 0 });

  yield* listStandstill(BOARDING_WAIT_SECONDS + Math.floor(random() * BOARDING_WAIT_SECONDS));
  const legEndsMeters = [...direction.stopProgressMeters.slice(boardIndex + 1), line.lengthMeters];
  for (const legEndMeters of legEndsMeters) {
    const speedMetersPerSecond = drawSpeed();
    while (trueMeters < legEndMeters) {
      trueMeters = Math.min(trueMeters + speedMetersPerSecond, legEndMeters);
      yield { trueMeters, speedMetersPerSecond };
    }
    if (!isFullSpeed && random() < DWELL_PROBABILITY) yield* listStandstill(DWELL_SECONDS);
  }
  yield* listStandstill(TERMINUS_WAIT_SECONDS);
}

/**
 * Rides `reminder` through advanceTrip until its trip ends. `noiseMeters` is the standard deviation
 * of the position error on each axis. Returns the ride, its alert and alighting `stops`, and for
 * each fix a sample { fix, trueMeters, alertKind }, where `alertKind` is null without a new alert.
 */
export function simulateRide({ network, reminder, intervalSeconds, noiseMeters, hasHeading }) {
  const ride = getRide(network, reminder);
  const line = createRouteLine(ride.direction.shape);
  const random = createRandomSource(reminder.id);
  const drawNoise = randomNormal.source(random)();
  const samples = [];
  let state = addTrip({ ...EMPTY_STATE, reminders: [reminder] }, reminder.id, NOW_MS);
  let elapsedSeconds = 0;

  for (const { trueMeters, speedMetersPerSecond } of generateMotion(ride, line, random)) {
    if (!state.trip) break;
    if (elapsedSeconds++ % intervalSeconds !== 0) continue;
    const truePosition = getPositionAlongLine(line, trueMeters);
    const [lon, lat] = line.ruler.offset(
      [truePosition.lon, truePosition.lat],
      drawNoise() * noiseMeters,
      drawNoise() * noiseMeters
    );
    const noisyHeading = (truePosition.heading + drawNoise() * HEADING_NOISE_DEGREES + 360) % 360;
    const timeMs = NOW_MS + elapsedSeconds * SECOND_MS;
    const fix = {
      lat,
      lon,
      timeMs,
      speedMetersPerSecond,
      heading: hasHeading ? noisyHeading : null,
    };

    const previousAlert = state.alert;
    state = advanceTrip(state, network, [fix]);
    const alertKind = state.alert === previousAlert ? null : state.alert.kind;
    samples.push({ fix, trueMeters, alertKind });
  }
  const stops = [ride.alertIndex, ride.alightIndex].map((index) =>
    getRideStop(network, ride, index)
  );
  return { id: reminder.id, ride, stops, samples };
}
