import { DAY_TYPES, SHUTTLE_KINDS } from '@yau-lok/domain';
import * as v from 'valibot';

import { dateSchema, timestampSchema, translationsSchema } from './common';

export const shuttlesSchema = v.array(
  v.object({
    id: v.string(),
    kind: v.picklist(SHUTTLE_KINDS),
    name: v.string(),
    origin: v.string(),
    dayType: v.picklist(DAY_TYPES),
    // Sorted "HH:mm" in service-day time, where 24:15 is 00:15 of the next date.
    departures: v.pipe(v.array(v.pipe(v.string(), v.regex(/^\d\d:[0-5]\d$/))), v.nonEmpty()),
    hoursText: v.string(),
    updatedAt: timestampSchema,
    validFrom: v.nullable(dateSchema),
    validUntil: v.nullable(dateSchema),
    translations: translationsSchema,
  })
);

export const linksSchema = v.array(
  v.object({
    id: v.string(),
    title: v.string(),
    description: v.string(),
    url: v.pipe(v.string(), v.startsWith('https://')),
    order: v.number(),
    icon: v.string(),
    translations: translationsSchema,
  })
);

export const alertsSchema = v.array(
  v.object({
    id: v.string(),
    title: v.string(),
    description: v.string(),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    routeIds: v.array(v.string()),
    translations: translationsSchema,
  })
);
