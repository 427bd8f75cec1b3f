import { MINUTE_MS } from '@yau-lok/domain';

import { estimateStops } from './estimateStops.js';
import { learnPartialLink } from './links.js';
import { findNominalDepartureMs } from './schedule.js';
import { getNextStopIndex, STOP_RADIUS_METERS } from '../tracking/networkIndex.js';
import { getCrossingTimeMs } from '../tracking/trajectory.js';

const PARKED_MARGIN_MS = 10 * MINUTE_MS;
// A tracker that is silent while its vehicle stands reports within this time of moving off.
const MAX_REPORT_INTERVAL_MS = MINUTE_MS;
// After this long without a match, a vehicle has probably passed the stops that it was due at.
const MAX_OVERDUE_MS = 2.5 * MINUTE_MS;

/** Returns the span in which the vehicle stands and for how long, or null if it is moving. */
function findDwell({ trajectory, isStanding }, knownAtMs) {
  if (!isStanding) return null;
  const { startMeters, progressMeters } = trajectory;
  const fromMeters = Math.max(startMeters, progressMeters - STOP_RADIUS_METERS);
  return {
    fromMeters,
    toMeters: progressMeters + STOP_RADIUS_METERS,
    durationMs: knownAtMs - getCrossingTimeMs(trajectory, fromMeters),
  };
}

/**
 * Forecasts a vehicle that has left its first stop. Returns { forecast, arrivalMs }, with the
 * unbiased time at the last stop, or null if the vehicle is parked.
 */
export function forecastActiveTrip(model, vehicle) {
  const { networkIndex, direction, similarTrips, links, nowMs } = model;
  const { id, vehicleId, departedAtMs, startedAtMs, progressMeters, endedAtMs } =
    vehicle.trajectory;
  const knownAtMs = vehicle.isStanding
    ? Math.max(endedAtMs, nowMs - MAX_REPORT_INTERVAL_MS)
    : endedAtMs;
  const dwell = findDwell(vehicle, knownAtMs);
  const currentLink = links.find(({ toMeters }) => toMeters > progressMeters);
  const maxDwellMs = (currentLink.getDurationMs(vehicleId) ?? 0) + PARKED_MARGIN_MS;
  if (dwell?.durationMs > maxDwellMs) return null;

  const firstStopIndex = getNextStopIndex(direction, progressMeters);
  const remainingLinks = links
    .slice(firstStopIndex)
    .map((link) =>
      link.fromMeters > progressMeters
        ? link
        : learnPartialLink(similarTrips, link, { fromMeters: progressMeters, dwell })
    );
  const { estimates, arrivalMs } = estimateStops(model, {
    vehicleId,
    links: remainingLinks,
    firstStopIndex,
    startMs: knownAtMs,
    knownAtMs,
    earliestMs: Math.min(nowMs, knownAtMs + MAX_OVERDUE_MS),
    nominalMs: findNominalDepartureMs(networkIndex, direction, departedAtMs),
  });
  const forecast = {
    vehicleId,
    tripId: id,
    directionId: direction.id,
    departureMs: departedAtMs ?? startedAtMs,
    hasDeparted: true,
    estimates,
  };
  return { forecast, arrivalMs };
}

/** Forecasts the whole trip of a departure that `planDepartures` planned. */
export function forecastPlannedTrip(model, { vehicle, departureMs, nominalMs }) {
  const { vehicleId, tripId, earliestMs } = vehicle;
  const { estimates } = estimateStops(model, {
    vehicleId,
    links: model.links,
    firstStopIndex: 0,
    startMs: departureMs,
    // Waiting for a nominal time absorbs the uncertainty of everything before it.
    knownAtMs: nominalMs === null ? model.nowMs : departureMs,
    earliestMs,
    nominalMs,
  });
  return {
    vehicleId,
    tripId,
    directionId: model.direction.id,
    departureMs: Math.round(departureMs),
    hasDeparted: false,
    estimates,
  };
}
