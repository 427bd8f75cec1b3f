import { ZodError } from 'zod';

import { HttpError } from './HttpError.js';
import { describeFailure, isDatabaseUnavailable } from '../db/errors.js';

const OUTAGE_LOG_INTERVAL_MS = 10_000;
const CODES_BY_STATUS = { 413: 'body_too_large', 415: 'unsupported_encoding' };

function formatIssue({ path, message }) {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

function toHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) {
    return new HttpError(400, 'invalid_request', error.issues.map(formatIssue).join('; '));
  }
  // Express and its body parsers give the client's faults a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    const code = CODES_BY_STATUS[error.status] ?? 'invalid_request';
    return new HttpError(error.status, code, error.message);
  }
  if (isDatabaseUnavailable(error)) {
    return new HttpError(503, 'database_unavailable', 'The database is unavailable. Retry later.');
  }
  return new HttpError(500, 'internal_error', 'The server failed to handle the request.');
}

export function rejectUnknownEndpoint() {
  throw new HttpError(404, 'not_found', 'No endpoint has this method and path.');
}

/** The handler never logs the request, because its URL holds a token or a rider's stop. */
export function createErrorHandler(logger) {
  let outageLoggedAtMs = -Infinity;

  function logOutage(error) {
    if (performance.now() - outageLoggedAtMs < OUTAGE_LOG_INTERVAL_MS) return;
    outageLoggedAtMs = performance.now();
    logger.warn(describeFailure(error), 'Refusing writes: the database is unavailable');
  }

  return function handleError(error, request, response, next) {
    if (response.headersSent) return next(error);
    const { status, code, message } = toHttpError(error);
    if (status === 500) logger.error({ err: error }, 'Request failed');
    if (status === 503) logOutage(error);
    response.status(status).json({ error: { code, message } });
  };
}
