import { MINUTE_MS } from '@yau-lok/domain';

import { createUsualTravelTime } from './usualTravelTime.js';
import { getNextStopIndex, STOP_RADIUS_METERS } from '../tracking/networkIndex.js';
import { isOnDuty } from '../tracking/vehicleState.js';

const LAYOVER_MS = 2 * MINUTE_MS;
const MAX_STANDING_MS = 15 * MINUTE_MS;

function forecastTrip(context, { direction, progressMeters, timeMs }) {
  const getTravelTimeMs = createUsualTravelTime({ ...context, direction });
  const estimates = direction.stopProgressMeters
    .map((stopMeters, stopIndex) => {
      const toMeters = Math.max(progressMeters, stopMeters - STOP_RADIUS_METERS);
      const arrivalMs = Math.round(timeMs + getTravelTimeMs(progressMeters, toMeters));
      return { stopIndex, estimatedAtMs: Math.max(context.nowMs, arrivalMs) };
    })
    .slice(getNextStopIndex(direction, progressMeters));
  const departureMs = Math.round(
    timeMs - getTravelTimeMs(direction.departureMeters, progressMeters)
  );
  return { directionId: direction.id, departureMs, estimates };
}

function forecastDeparture(context, { directionId, arrivedAtMs }) {
  const direction = context.networkIndex.directionsById.get(directionId);
  const timeMs = Math.max(context.nowMs, arrivedAtMs + LAYOVER_MS);
  const start = { direction, progressMeters: direction.departureMeters, timeMs };
  return { ...forecastTrip(context, start), hasDeparted: false };
}

function forecastVehicle(context, { vehicleId, trip, motion }) {
  const { id: tripId, directionId, progressMeters, endedAtMs: timeMs } = trip;
  if (!trip.hasDeparted) {
    const arrivedAtMs = trip.layoverStartedAtMs ?? motion.movedAtMs;
    return [{ vehicleId, tripId, ...forecastDeparture(context, { directionId, arrivedAtMs }) }];
  }
  const direction = context.networkIndex.directionsById.get(directionId);
  const forecast = forecastTrip(context, { direction, progressMeters, timeMs });
  const departureMs = trip.departedAtMs ?? forecast.departureMs;
  const current = { vehicleId, tripId, ...forecast, departureMs, hasDeparted: true };
  if (direction.nextDirectionId === null) return [current];
  const next = forecastDeparture(context, {
    directionId: direction.nextDirectionId,
    arrivedAtMs: current.estimates.at(-1).estimatedAtMs,
  });
  return [current, { vehicleId, tripId: null, ...next }];
}

/** Forecasts each vehicle's current trip, and then its next departure from the terminus. */
export function forecastVehicles({ networkIndex, history, vehicleStates, nowMs }) {
  return vehicleStates
    .filter((state) => state.trip !== null && isOnDuty(networkIndex, state, nowMs))
    .filter(({ motion }) => nowMs - motion.movedAtMs <= MAX_STANDING_MS)
    .flatMap((state) => forecastVehicle({ networkIndex, history, nowMs }, state));
}
