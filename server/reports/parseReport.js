import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { STATE_RETENTION_MS } from '../db/vehicleStates.js';

const MAX_CLOCK_SKEW_MS = MINUTE_MS;
// This is the year 5138 in seconds and 1973 in milliseconds.
const MAX_EPOCH_SECONDS = 1e11;
const UTC_OFFSET_PATTERN = /T.*(Z|[+-]\d\d(:?\d\d)?)$/;

const numberSchema = z.union([z.number(), z.string().trim().min(1).pipe(z.coerce.number())]);

function createRangeSchema(min, max) {
  return numberSchema.pipe(z.number().min(min).max(max));
}

const epochSchema = numberSchema.transform((epoch) =>
  Math.round(epoch < MAX_EPOCH_SECONDS ? epoch * SECOND_MS : epoch)
);

const isoTimeSchema = z
  .string()
  // An unescaped "+" in a query or form is decoded as a space.
  .transform((text) => text.replace(' ', '+'))
  .pipe(z.string().regex(UTC_OFFSET_PATTERN))
  .transform((text) => parseISO(text).getTime())
  .pipe(z.number());

const timestampSchema = z.union([epochSchema, isoTimeSchema]);

const fixSchema = z
  .object({
    lat: createRangeSchema(-90, 90),
    lon: createRangeSchema(-180, 180),
    // Traccar Client sends -1 for an unknown value.
    bearing: createRangeSchema(0, 360).nullable().catch(null),
    accuracy: createRangeSchema(0, Infinity).nullable().catch(null),
  })
  // Trackers that have no fix send 0, 0.
  .refine(({ lat, lon }) => lat !== 0 || lon !== 0);

/** Returns a request's OsmAnd parameters, from its query and its form or Traccar Client body. */
export function getReportParameters({ query, body }) {
  if (body?.device_id === undefined) return { ...query, ...body };
  const coords = body.location?.coords;
  return {
    routeId: query.routeId,
    id: body.device_id,
    timestamp: body.location?.timestamp,
    lat: coords?.latitude,
    lon: coords?.longitude,
    bearing: coords?.heading,
    accuracy: coords?.accuracy,
  };
}

/** Converts the OsmAnd parameters of `vehicle` to { report }, or else to { discardReason }. */
export function parseReport({ parameters, vehicle, nowMs }) {
  const fix = fixSchema.safeParse(parameters).data;
  if (fix === undefined) return { discardReason: 'invalid_coordinates' };

  const timestampMs = timestampSchema.safeParse(parameters.timestamp || nowMs).data;
  if (timestampMs === undefined) return { discardReason: 'invalid_timestamp' };
  if (timestampMs > nowMs + MAX_CLOCK_SKEW_MS) return { discardReason: 'future_timestamp' };
  // Once a state is pruned, nothing would identify a repeat of its reports.
  if (timestampMs < nowMs - STATE_RETENTION_MS) return { discardReason: 'expired_timestamp' };

  return {
    report: {
      vehicleId: vehicle.vehicleId,
      routeId: parameters.routeId || vehicle.routeId,
      reportedAtMs: Math.min(timestampMs, nowMs),
      lat: fix.lat,
      lon: fix.lon,
      heading: fix.bearing,
      accuracyMeters: fix.accuracy,
    },
  };
}
