import { SECOND_MS } from '@yau-lok/domain';
import { z } from 'zod';

import { toFeedVehicleId } from './feedVehicleId.js';
import { isFresh } from './freshness.js';

const positionSchema = z
  .object({
    latitude: z.number().min(-90).max(90),
    longitude: z.number().min(-180).max(180),
    bearing: z
      .number()
      .min(0)
      .max(360)
      .transform((degrees) => Math.round(degrees) % 360)
      .catch(null),
  })
  // Producers write 0, 0 for a vehicle that has no fix.
  .refine(({ latitude, longitude }) => latitude !== 0 || longitude !== 0);

/** Converts a VehiclePosition entity to a report like a tracker's. Returns null if it is unusable. */
export function parseVehiclePosition(entity, { networkIndex, schedulesByTripId, header, nowMs }) {
  const { trip, vehicle, position, timestamp } = entity.vehicle;
  const directionId = schedulesByTripId.get(trip?.tripId)?.directionId;
  const routeId = trip?.routeId || networkIndex.directionsById.get(directionId)?.routeId;
  if (!networkIndex.routesById.has(routeId)) return null;

  const vehicleId = toFeedVehicleId(routeId, vehicle?.id || vehicle?.label || entity.id);
  const { data: coordinates } = positionSchema.safeParse(position);
  // The time never comes from our clock, so that every process derives the same report and
  // matching discards all but the first as duplicates.
  const timestampSeconds = timestamp || header.timestamp;
  if (!vehicleId || !coordinates || !isFresh(timestampSeconds, nowMs)) return null;
  return {
    vehicleId,
    routeId,
    reportedAtMs: timestampSeconds * SECOND_MS,
    lat: coordinates.latitude,
    lon: coordinates.longitude,
    heading: coordinates.bearing,
    accuracyMeters: null,
  };
}
