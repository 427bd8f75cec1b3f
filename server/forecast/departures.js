import { MINUTE_MS } from '@yau-lok/domain';

import { findAdjacentDepartures, MAX_HEADWAY_MS } from './schedule.js';
import { getQuantile } from './statistics.js';
import { DEPARTURE_QUANTILE } from './terminus.js';

// A departure this far from any scheduled one is an extra, and not the last trip running late.
const MIN_EXTRA_DELAY_MS = 3 * MINUTE_MS;
const MAX_EXTRA_HEADWAY_MS = 20 * MINUTE_MS;

/** Takes the first nominal departure after `takenMs` that the vehicle can still operate. */
function planByTimetable({ terminus, scheduledTrips, nowMs }, vehicle, takenMs) {
  const minLayoverMs = vehicle.isArrivalKnown ? terminus.minLayoverMs : 0;
  const readyAtMs = Math.max(nowMs, vehicle.arrivedAtMs + minLayoverMs);
  const earliestMs = Math.max(readyAtMs - terminus.maxDelayMs, takenMs);
  const nominalMs = findAdjacentDepartures(scheduledTrips, earliestMs).nextMs;
  return { nominalMs, departureMs: Math.max(readyAtMs, nominalMs + terminus.usualDelayMs) };
}

/** Takes the layover from the earlier vehicles that waited at least as long as this one has. */
function planByLayover({ terminus, nowMs }, { arrivedAtMs }) {
  const layovers = terminus.layovers.filter(({ value }) => arrivedAtMs + value > nowMs);
  const layoverMs =
    layovers.length > 0 ? getQuantile(layovers, DEPARTURE_QUANTILE) : terminus.minLayoverMs;
  return { nominalMs: null, departureMs: Math.max(nowMs, arrivedAtMs + layoverMs) };
}

function isWithinService({ scheduledTrips }, timeMs, marginMs = 0) {
  const { previousMs, nextMs } = findAdjacentDepartures(scheduledTrips, timeMs);
  return (
    nextMs - previousMs <= MAX_HEADWAY_MS ||
    Math.min(timeMs - previousMs, nextMs - timeMs) < marginMs
  );
}

function hasExtraService(model) {
  const { departedAtMs } = model.lastDeparture;
  return (
    departedAtMs !== null &&
    model.nowMs - departedAtMs <= MAX_EXTRA_HEADWAY_MS &&
    !isWithinService(model, departedAtMs, MIN_EXTRA_DELAY_MS)
  );
}

function planDeparture(model, vehicle, takenMs) {
  const layoverPlan = planByLayover(model, vehicle);
  const leavesAfterLayover = isWithinService(model, layoverPlan.departureMs)
    ? !model.terminus.followsTimetable
    : hasExtraService(model);
  return leavesAfterLayover ? layoverPlan : planByTimetable(model, vehicle, takenMs);
}

/**
 * Plans the departures of `vehicles`, which wait at the first stop or are heading for it, first in
 * and first out. A vehicle that would wait much longer than any usually does is parked, and gets
 * none. Returns { vehicle, departureMs, nominalMs }, with `nominalMs` null if no timetable applies.
 */
export function planDepartures(model, vehicles) {
  const queue = vehicles.toSorted((first, second) => first.arrivedAtMs - second.arrivedAtMs);
  const plans = [];
  let takenMs = model.lastDeparture.nominalMs ?? -Infinity;
  for (const vehicle of queue) {
    const { departureMs, nominalMs } = planDeparture(model, vehicle, takenMs);
    if (departureMs - vehicle.arrivedAtMs > model.terminus.maxLayoverMs) continue;
    plans.push({ vehicle, departureMs, nominalMs });
    takenMs = nominalMs ?? takenMs;
  }
  return plans;
}
