import { Router } from 'express';

import { HttpError } from './HttpError.js';
import { sendCacheableJson } from './sendSnapshotJson.js';

export function createNetworkRouter({ getSnapshot }) {
  return Router()
    .get('/routes', (request, response) => {
      sendCacheableJson(request, response, getSnapshot().network.routes);
    })
    .get('/stops', (request, response) => {
      sendCacheableJson(request, response, getSnapshot().network.stops);
    })
    .get('/timetables', (request, response) => {
      const { timetables } = getSnapshot().network;
      if (!timetables) throw new HttpError(404, 'not_found', 'No GTFS feed has been imported.');
      sendCacheableJson(request, response, timetables);
    });
}
