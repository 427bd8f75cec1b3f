import * as v from 'valibot';

import { dateSchema, translationsSchema } from './common';

const directionSchema = v.object({
  id: v.string(),
  routeId: v.string(),
  headsign: v.string(),
  stopIds: v.pipe(v.array(v.string()), v.minLength(2)),
  shape: v.pipe(v.array(v.tuple([v.number(), v.number()])), v.minLength(2)),
  stopProgressMeters: v.array(v.number()),
  translations: translationsSchema,
});

const routeSchema = v.object({
  id: v.string(),
  shortName: v.string(),
  longName: v.string(),
  mode: v.picklist(['minibus', 'bus']),
  color: v.pipe(v.string(), v.hexColor()),
  textColor: v.pipe(v.string(), v.hexColor()),
  fare: v.nullable(v.object({ price: v.number(), currency: v.string() })),
  directions: v.pipe(v.array(directionSchema), v.nonEmpty()),
  translations: translationsSchema,
});

const stopSchema = v.looseObject({
  id: v.string(),
  name: v.string(),
  lat: v.number(),
  lon: v.number(),
  routeIds: v.array(v.string()),
  isCampus: v.boolean(),
  translations: translationsSchema,
});

const serviceSchema = v.object({
  id: v.string(),
  daysOfWeek: v.array(v.number()),
  startDate: dateSchema,
  endDate: dateSchema,
  addedDates: v.array(dateSchema),
  removedDates: v.array(dateSchema),
});

const scheduleSchema = v.looseObject({
  directionId: v.string(),
  serviceId: v.string(),
  startSeconds: v.number(),
  stopOffsetsSeconds: v.array(v.number()),
  headwayBands: v.array(
    v.object({ startSeconds: v.number(), endSeconds: v.number(), headwaySeconds: v.number() })
  ),
});

// A server with no imported feed must not replace the network that the phone already has.
export const routesSchema = v.pipe(v.array(routeSchema), v.nonEmpty());
export const stopsSchema = v.array(stopSchema);

export const timetablesSchema = v.looseObject({
  utcOffsets: v.pipe(
    v.array(v.object({ fromMs: v.number(), offsetMinutes: v.number() })),
    v.nonEmpty()
  ),
  startDate: dateSchema,
  endDate: dateSchema,
  holidays: v.array(dateSchema),
  attributions: v.array(v.object({ name: v.string(), url: v.nullable(v.string()) })),
  services: v.array(serviceSchema),
  schedules: v.array(scheduleSchema),
});

/** The network comes in three responses, and an import can happen between them. */
export function isNetworkConsistent({ routes, stops, timetables }) {
  const routeIds = new Set(routes.map(({ id }) => id));
  const stopIds = new Set(stops.map(({ id }) => id));
  const directions = routes.flatMap((route) => route.directions);
  const stopCounts = new Map(
    directions.map((direction) => [direction.id, direction.stopIds.length])
  );
  return (
    stops.every((stop) => stop.routeIds.every((id) => routeIds.has(id))) &&
    directions.every((direction) => direction.stopIds.every((id) => stopIds.has(id))) &&
    timetables.schedules.every(
      (schedule) => stopCounts.get(schedule.directionId) === schedule.stopOffsetsSeconds.length
    )
  );
}

export const networkSchema = v.object({
  snapshotId: v.string(),
  routes: routesSchema,
  stops: stopsSchema,
  timetables: timetablesSchema,
});
