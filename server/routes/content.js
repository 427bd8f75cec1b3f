import { DAY_TYPES, SHUTTLE_KINDS } from '@yau-lok/domain';
import { Router } from 'express';
import { z } from 'zod';

import { sendCacheableJson, sendSnapshotJson } from './sendSnapshotJson.js';

// An empty parameter, as in "?kind=&dayType=", does not filter.
function createFilterSchema(values) {
  return z.preprocess((value) => value || undefined, z.enum(values).optional());
}

const shuttleQuerySchema = z.object({
  kind: createFilterSchema(SHUTTLE_KINDS),
  dayType: createFilterSchema(DAY_TYPES),
});

// A filter returns the same array until the shuttles change, so its result is encoded once.
const resultsByShuttles = new WeakMap();

function filterShuttles(shuttles, { kind, dayType }) {
  if (!resultsByShuttles.has(shuttles)) resultsByShuttles.set(shuttles, {});
  const resultsByFilter = resultsByShuttles.get(shuttles);
  const filterKey = `${kind}/${dayType}`;
  resultsByFilter[filterKey] ??= shuttles.filter(
    (shuttle) => (!kind || shuttle.kind === kind) && (!dayType || shuttle.dayType === dayType)
  );
  return resultsByFilter[filterKey];
}

export function createContentRouter({ getSnapshot }) {
  return Router()
    .get('/shuttles', (request, response) => {
      const filter = shuttleQuerySchema.parse(request.query);
      sendCacheableJson(request, response, filterShuttles(getSnapshot().shuttles, filter));
    })
    .get('/links', (request, response) => {
      sendCacheableJson(request, response, getSnapshot().links);
    })
    .get('/alerts', (request, response) => {
      // The app polls this on every screen and corrects its clock from Date, so it is not cacheable.
      sendSnapshotJson(request, response, getSnapshot().alerts);
    });
}
