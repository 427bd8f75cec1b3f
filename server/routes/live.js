import { Router } from 'express';

import { HttpError } from './HttpError.js';
import { sendSnapshotJson } from './sendSnapshotJson.js';

function sendRecords(request, response, recordsById, resourceName) {
  const records = recordsById.get(request.params.id);
  if (!records) throw new HttpError(404, 'not_found', `No ${resourceName} has this id.`);
  sendSnapshotJson(request, response, records);
}

export function createLiveRouter({ getSnapshot }) {
  return Router()
    .get('/stops/:id/arrivals', (request, response) => {
      sendRecords(request, response, getSnapshot().arrivalsByStopId, 'stop');
    })
    .get('/routes/:id/arrivals', (request, response) => {
      sendRecords(request, response, getSnapshot().arrivalsByRouteId, 'route');
    })
    .get('/routes/:id/vehicles', (request, response) => {
      sendRecords(request, response, getSnapshot().vehiclesByRouteId, 'route');
    })
    .get('/routes/:id/traffic', (request, response) => {
      sendRecords(request, response, getSnapshot().trafficByRouteId, 'route');
    });
}
