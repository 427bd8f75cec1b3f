import express from 'express';

import { createContentRouter } from './routes/content.js';
import { createDiagnosticsRouter } from './routes/diagnostics.js';
import { createErrorHandler, rejectUnknownEndpoint } from './routes/errors.js';
import { createHeaderMiddleware } from './routes/headers.js';
import { createHealthRouter } from './routes/health.js';
import { createLiveRouter } from './routes/live.js';
import { createNetworkRouter } from './routes/network.js';
import { createVehicleReportsRouter } from './routes/vehicleReports.js';

export function createApp({ pools, getSnapshot, getNowMs, trustedProxies, logger }) {
  const app = express();
  app.set('trust proxy', trustedProxies);
  // sendCacheableJson hashes a body once per snapshot. Express would hash it for each request.
  app.disable('etag');
  app.use(createHeaderMiddleware(getNowMs));

  // These have no rate limit: they run no query, and a whole campus shares one address.
  app.use(createLiveRouter({ getSnapshot }));
  app.use(createContentRouter({ getSnapshot }));
  app.use(createNetworkRouter({ getSnapshot }));
  app.use(createHealthRouter({ getSnapshot }));

  app.use(createVehicleReportsRouter({ pool: pools.reports, getSnapshot, getNowMs }));
  app.use(createDiagnosticsRouter({ pool: pools.diagnostics, getNowMs }));

  app.use(rejectUnknownEndpoint);
  app.use(createErrorHandler(logger));
  return app;
}
