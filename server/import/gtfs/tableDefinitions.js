import { z } from 'zod';

import { fields } from './fieldSchemas.js';
import { createEnumSchema, createRangeCheck } from '../schemaHelpers.js';

/** The calendar.txt columns, indexed by day of week. */
export const DAY_COLUMNS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];

/**
 * The GTFS files and columns that the importer reads; it ignores all others. `key` lists the
 * columns that identify a row. `references` maps a column to the tables whose key must contain it.
 */
export const TABLE_DEFINITIONS = {
  agency: {
    isRequired: true,
    schema: z.object({ agency_timezone: fields.timeZone }),
  },
  stops: {
    isRequired: true,
    key: ['stop_id'],
    references: { parent_station: ['stops'] },
    // Pathway nodes have no name or position. joinTrips requires them of the stops in use.
    schema: z.object({
      stop_id: fields.id,
      stop_name: fields.text.optional(),
      stop_lat: fields.latitude.optional(),
      stop_lon: fields.longitude.optional(),
      parent_station: fields.id.optional(),
      is_campus: fields.flag.default(false),
    }),
  },
  routes: {
    isRequired: true,
    key: ['route_id'],
    schema: z
      .object({
        route_id: fields.id,
        agency_id: fields.id.optional(),
        route_short_name: fields.text.optional(),
        route_long_name: fields.text.optional(),
        route_color: fields.color.optional(),
        route_text_color: fields.color.optional(),
        vehicle_mode: createEnumSchema(['minibus', 'bus']).default('bus'),
      })
      .refine((route) => route.route_short_name ?? route.route_long_name, {
        path: ['route_short_name'],
      }),
  },
  trips: {
    isRequired: true,
    key: ['trip_id'],
    references: {
      route_id: ['routes'],
      service_id: ['calendar', 'calendar_dates'],
      shape_id: ['shapes'],
    },
    schema: z.object({
      trip_id: fields.id,
      route_id: fields.id,
      service_id: fields.id,
      trip_headsign: fields.text.optional(),
      direction_id: createEnumSchema(['0', '1']).default('0'),
      shape_id: fields.id.optional(),
    }),
  },
  stop_times: {
    isRequired: true,
    key: ['trip_id', 'stop_sequence'],
    references: { trip_id: ['trips'], stop_id: ['stops'] },
    schema: z.object({
      trip_id: fields.id,
      stop_sequence: fields.nonNegativeInteger,
      stop_id: fields.id,
      arrival_time: fields.time.optional(),
      departure_time: fields.time.optional(),
      shape_dist_traveled: fields.nonNegativeNumber.optional(),
    }),
  },
  calendar: {
    key: ['service_id'],
    schema: z
      .object({
        service_id: fields.id,
        ...Object.fromEntries(DAY_COLUMNS.map((column) => [column, fields.flag])),
        start_date: fields.date,
        end_date: fields.date,
      })
      .check(
        createRangeCheck({ startColumn: 'start_date', endColumn: 'end_date', allowsEqual: true })
      ),
  },
  calendar_dates: {
    key: ['service_id', 'date'],
    schema: z.object({
      service_id: fields.id,
      date: fields.date,
      exception_type: createEnumSchema(['1', '2']),
    }),
  },
  frequencies: {
    key: ['trip_id', 'start_time'],
    references: { trip_id: ['trips'] },
    schema: z
      .object({
        trip_id: fields.id,
        start_time: fields.time,
        end_time: fields.time,
        headway_secs: fields.positiveInteger,
      })
      .check(createRangeCheck({ startColumn: 'start_time', endColumn: 'end_time' })),
  },
  shapes: {
    key: ['shape_id', 'shape_pt_sequence'],
    schema: z.object({
      shape_id: fields.id,
      shape_pt_sequence: fields.nonNegativeInteger,
      shape_pt_lat: fields.latitude,
      shape_pt_lon: fields.longitude,
      shape_dist_traveled: fields.nonNegativeNumber.optional(),
    }),
  },
  fare_attributes: {
    key: ['fare_id'],
    schema: z.object({
      fare_id: fields.id,
      agency_id: fields.id.optional(),
      price: fields.nonNegativeNumber,
      currency_type: fields.currency,
    }),
  },
  fare_rules: {
    references: { fare_id: ['fare_attributes'], route_id: ['routes'] },
    schema: z.object({ fare_id: fields.id, route_id: fields.id.optional() }),
  },
  translations: {
    schema: z.object({
      table_name: fields.text,
      field_name: fields.text,
      language: fields.language,
      translation: fields.text,
      record_id: fields.id.optional(),
      field_value: fields.text.optional(),
    }),
  },
  attributions: {
    schema: z.object({ organization_name: fields.text, attribution_url: fields.url.optional() }),
  },
};
