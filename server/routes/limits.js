import { MINUTE_MS } from '@yau-lok/domain';
import { rateLimit } from 'express-rate-limit';

import { HttpError } from './HttpError.js';

/** Returns middleware that reads at most `maxBytes` with `parsers`, such as `express.json`. */
export function createBodyParsers(parsers, maxBytes) {
  // Express's parsers wait for the whole of an oversized body before they refuse it.
  function checkContentLength(request, response, next) {
    if (Number(request.get('Content-Length')) > maxBytes) {
      throw new HttpError(413, 'body_too_large', `The request body exceeds ${maxBytes} bytes.`);
    }
    next();
  }

  const options = { limit: maxBytes, inflate: false };
  return [checkContentLength, ...parsers.map((createParser) => createParser(options))];
}

/** Returns middleware that limits the requests per key, by default the client's address. */
export function createRateLimiter({ requestsPerMinute, getKey }) {
  const message = `The limit is ${requestsPerMinute} requests a minute.`;
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    keyGenerator: getKey,
    standardHeaders: true,
    legacyHeaders: false,
    // The library's configuration checks print client addresses.
    validate: false,
    handler: (request, response, next) => next(new HttpError(429, 'rate_limited', message)),
  });
}
