import { json, Router, urlencoded } from 'express';

import { HttpError } from './HttpError.js';
import { createBodyParsers, createRateLimiter } from './limits.js';
import { createKeyedQueue } from '../concurrency.js';
import { withTransaction } from '../db/pool.js';
import { hashToken, recordTokenUse } from '../db/vehicles.js';
import { getReportParameters, parseReport } from '../reports/parseReport.js';
import { storeReport } from '../reports/storeReport.js';
import { createTokenFilter } from '../reports/tokenFilter.js';

const MAX_BODY_BYTES = 8192;
// A tracker sends 12 a minute. The rest lets it upload what it buffered while offline.
const REPORTS_PER_MINUTE = 600;

function createTokenError() {
  return new HttpError(401, 'invalid_token', 'id or device_id is not the token of a vehicle.');
}

export function createVehicleReportsRouter({ pool, getSnapshot, getNowMs }) {
  const isTokenKnown = createTokenFilter(pool);
  const enqueueTask = createKeyedQueue();

  async function authenticateTracker(request, response, next) {
    const { id: token, ...parameters } = getReportParameters(request);
    if (typeof token !== 'string') throw createTokenError();
    // A pasted token often ends in a space or a line break.
    const tokenHash = hashToken(token.trim());
    if (!(await isTokenKnown(tokenHash))) throw createTokenError();
    Object.assign(response.locals, { tokenHash, parameters });
    next();
  }

  async function processReport(client, { tokenHash, parameters }) {
    const nowMs = getNowMs();
    const vehicle = await recordTokenUse(client, tokenHash, nowMs);
    // Throwing here would close the database connection at each retry of a revoked tracker.
    if (!vehicle) return { isTokenRevoked: true };
    const { report, discardReason } = parseReport({ parameters, vehicle, nowMs });
    if (discardReason) return { discardReason };
    return storeReport(client, { networkIndex: getSnapshot().networkIndex, report });
  }

  async function handleReport(request, response) {
    // The queue keeps one tracker from taking more than one connection of the pool.
    const { isTokenRevoked, discardReason } = await enqueueTask(response.locals.tokenHash, () =>
      withTransaction(pool, (client) => processReport(client, response.locals))
    );
    if (isTokenRevoked) throw createTokenError();
    // A discarded report gets 200 too: trackers resend any other, and hold back later reports.
    response.json(
      discardReason ? { status: 'discarded', reason: discardReason } : { status: 'accepted' }
    );
  }

  const handlers = [
    createBodyParsers([json, urlencoded], MAX_BODY_BYTES),
    authenticateTracker,
    createRateLimiter({
      requestsPerMinute: REPORTS_PER_MINUTE,
      getKey: (request, response) => response.locals.tokenHash,
    }),
    handleReport,
  ];
  return Router().get('/vehicle-reports', handlers).post('/vehicle-reports', handlers);
}
