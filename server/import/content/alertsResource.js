import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { z } from 'zod';

import { lineSchema, paragraphSchema } from './textSchemas.js';
import { createInstantSchema } from './timeSchemas.js';
import { OperatorError } from '../../OperatorError.js';
import { listUnique } from '../../collections.js';
import { listAlertRows, replaceAlertRows } from '../../db/alerts.js';
import { readNetwork } from '../../db/network.js';
import { createRangeCheck, rejectValue } from '../schemaHelpers.js';

// Editors know a route by its number, which in some feeds is not its id.
function findRoute(routes, name) {
  return (
    routes.find((route) => route.id === name) ??
    routes.find((route) => route.shortName.toLowerCase() === name.normalize('NFKC').toLowerCase())
  );
}

function parseRouteIds(text, routes, context) {
  const names = text
    .split(/[,;，；、]/)
    .map((name) => name.trim())
    .flatMap((name) => (findRoute(routes, name) ? name : name.split(/\s+/)))
    .filter(Boolean);
  const shortNames = routes.map((route) => route.shortName).join(', ');
  const message = `is not one of the routes ${shortNames}. Leave the cell empty for all routes.`;
  return listUnique(
    names.map((name) => findRoute(routes, name)?.id ?? rejectValue(context, message, name))
  );
}

function createSchema({ routes, timetables: { timeZone } }) {
  return z
    .object({
      title: lineSchema,
      description: paragraphSchema.default(''),
      startsAt: createInstantSchema(timeZone),
      endsAt: createInstantSchema(timeZone),
      routeIds: z
        .string()
        .transform((text, context) => parseRouteIds(text, routes, context))
        .default([]),
      titleZh: lineSchema.default(''),
      descriptionZh: paragraphSchema.default(''),
    })
    .check(createRangeCheck({ startColumn: 'startsAt', endColumn: 'endsAt' }));
}

function formatInstant(isoTime, timeZone) {
  const date = new TZDate(isoTime, timeZone);
  return format(date, date.getSeconds() === 0 ? 'yyyy-MM-dd HH:mm' : 'yyyy-MM-dd HH:mm:ss');
}

async function loadFormat(db) {
  const network = await readNetwork(db);
  if (!network) {
    throw new OperatorError(
      "Alerts use the network's routes and time zone. Run import-gtfs first."
    );
  }
  const { timeZone } = network.timetables;
  return {
    schema: createSchema(network),
    columnAliases: { routes: 'routeIds', start: 'startsAt', end: 'endsAt' },
    formatRow: (alert) => ({
      ...alert,
      startsAt: formatInstant(alert.startsAt, timeZone),
      endsAt: formatInstant(alert.endsAt, timeZone),
      routeIds: alert.routeIds.join(', '),
    }),
  };
}

function getRowWarning({ endsAt }, nowMs) {
  return Date.parse(endsAt) <= nowMs ? 'endsAt has passed, so riders do not see it.' : null;
}

export const alertsResource = {
  name: 'alerts',
  keyColumns: ['title', 'startsAt', 'routeIds'],
  loadFormat,
  listRows: listAlertRows,
  replaceRows: replaceAlertRows,
  describeRow: ({ title, routeIds }) => `${title} (${routeIds.join(', ') || 'all routes'})`,
  getRowWarning,
};
