import * as v from 'valibot';

import { timestampSchema } from './common';

export const arrivalsSchema = v.array(
  v.object({
    routeId: v.string(),
    directionId: v.string(),
    stopId: v.string(),
    stopIndex: v.number(),
    scheduledAt: timestampSchema,
    estimatedAt: v.nullable(timestampSchema),
    vehicleId: v.nullable(v.string()),
    isLastTrip: v.boolean(),
    fetchedAt: timestampSchema,
  })
);

export const vehiclesSchema = v.array(
  v.object({
    id: v.string(),
    routeId: v.string(),
    directionId: v.string(),
    lat: v.number(),
    lon: v.number(),
    heading: v.number(),
    reportedAt: timestampSchema,
    nextStopIndex: v.number(),
  })
);

export const trafficSchema = v.array(
  v.object({
    stopId: v.string(),
    directionId: v.string(),
    stopIndex: v.number(),
    level: v.picklist(['smooth', 'slow', 'congested', 'unknown']),
  })
);
