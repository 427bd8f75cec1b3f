import { DAY_TYPES, SHUTTLE_KINDS } from '@yau-lok/domain';
import { z } from 'zod';

import { lineSchema } from './textSchemas.js';
import { dateSchema, departuresSchema } from './timeSchemas.js';
import { listShuttleRows, replaceShuttleRows } from '../../db/shuttles.js';
import { createEnumSchema, createRangeCheck } from '../schemaHelpers.js';

const EARLIEST_MORNING_DEPARTURE = '04:00';

const schema = z
  .object({
    kind: createEnumSchema(SHUTTLE_KINDS),
    name: lineSchema,
    origin: lineSchema,
    dayType: createEnumSchema(DAY_TYPES),
    departures: departuresSchema,
    hoursText: lineSchema.default(''),
    validFrom: dateSchema.default(null),
    validUntil: dateSchema.default(null),
    nameZh: lineSchema.default(''),
    originZh: lineSchema.default(''),
    hoursTextZh: lineSchema.default(''),
  })
  .check(
    createRangeCheck({ startColumn: 'validFrom', endColumn: 'validUntil', allowsEqual: true })
  );

function formatRow(shuttle) {
  return { ...shuttle, departures: shuttle.departures.join(' ') };
}

function describeRow({ kind, name, origin, dayType, validFrom }) {
  return `${name} from ${origin} (${[kind, dayType, validFrom].filter(Boolean).join(', ')})`;
}

function getRowWarning({ departures: [firstDeparture] }) {
  if (firstDeparture >= EARLIEST_MORNING_DEPARTURE) return null;
  return `${firstDeparture} is listed first in its day. To list 00:15 last, write 24:15.`;
}

export const shuttlesResource = {
  name: 'shuttles',
  keyColumns: ['kind', 'name', 'origin', 'dayType', 'validFrom'],
  hasUpdatedAt: true,
  loadFormat: async () => ({ schema, formatRow }),
  listRows: listShuttleRows,
  replaceRows: replaceShuttleRows,
  describeRow,
  getRowWarning,
};
