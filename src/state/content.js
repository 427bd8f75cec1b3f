import { createStoredAtom } from './storedAtom';
import { alertsSchema, linksSchema, shuttlesSchema } from '../api/schemas/content';

// Shuttles and links are null until their first download. An empty list means none is published.
export const shuttlesAtom = createStoredAtom({
  key: 'shuttles',
  schema: shuttlesSchema,
  defaultValue: null,
});

export const linksAtom = createStoredAtom({
  key: 'links',
  schema: linksSchema,
  defaultValue: null,
});

export const serviceAlertsAtom = createStoredAtom({
  key: 'serviceAlerts',
  schema: alertsSchema,
  defaultValue: [],
});
