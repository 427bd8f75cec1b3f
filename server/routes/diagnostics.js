import { DIAGNOSTIC_EVENTS, DIAGNOSTIC_PLATFORMS } from '@yau-lok/domain';
import { json, Router } from 'express';
import { z } from 'zod';

import { createBodyParsers, createRateLimiter } from './limits.js';
import { countDiagnosticEvent } from '../db/diagnostics.js';

const MAX_BODY_BYTES = 1024;
const EVENTS_PER_MINUTE = 600;

function createEventSchema([name, fields]) {
  return z.strictObject({
    name: z.literal(name),
    platform: z.enum(DIAGNOSTIC_PLATFORMS),
    appVersion: z.string().regex(/^\d{1,3}\.\d{1,3}\.\d{1,3}$/, 'must be a version such as 1.0.0'),
    ...Object.fromEntries(Object.entries(fields).map(([field, values]) => [field, z.enum(values)])),
  });
}

export const diagnosticEventSchema = z.discriminatedUnion(
  'name',
  Object.entries(DIAGNOSTIC_EVENTS).map(createEventSchema)
);

export function createDiagnosticsRouter({ pool, getNowMs }) {
  async function handleEvent(request, response) {
    const { name, platform, appVersion, ...fields } = diagnosticEventSchema.parse(request.body);
    const detail = Object.values(fields).join(' ');
    await countDiagnosticEvent(pool, { name, detail, platform, appVersion }, getNowMs());
    response.sendStatus(204);
  }

  return Router().post(
    '/diagnostics',
    createRateLimiter({ requestsPerMinute: EVENTS_PER_MINUTE }),
    createBodyParsers([json], MAX_BODY_BYTES),
    handleEvent
  );
}
