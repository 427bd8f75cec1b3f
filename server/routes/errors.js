import { ZodError } from 'zod';

import { HttpError } from './HttpError.js';
import { describeFailure, isDatabaseUnavailable } from '../db/errors.js';

const CODES_BY_STATUS = { 413: 'body_too_large', 415: 'unsupported_encoding' };

function formatIssue({ path, message }) {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

function toHttpError(error, logger) {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) {
    return new HttpError(400, 'invalid_request', error.issues.map(formatIssue).join('; '));
  }
  // Express and its body parsers give the client's faults a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    const code = CODES_BY_STATUS[error.status] ?? 'invalid_request';
    return new HttpError(error.status, code, error.message);
  }
  // The log omits the request, because its URL holds a token or a rider's stop.
  if (isDatabaseUnavailable(error)) {
    logger.warn(describeFailure(error), 'Write refused: the database is unavailable');
    return new HttpError(503, 'database_unavailable', 'The database is unavailable. Retry later.');
  }
  logger.error({ err: error }, 'Request failed');
  return new HttpError(500, 'internal_error', 'The server failed to handle the request.');
}

export function rejectUnknownEndpoint() {
  throw new HttpError(404, 'not_found', 'No endpoint has this method and path.');
}

export function createErrorHandler(logger) {
  return function handleError(error, request, response, next) {
    if (response.headersSent) return next(error);
    const { status, code, message } = toHttpError(error, logger);
    response.status(status).json({ error: { code, message } });
  };
}
