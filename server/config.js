import dotenv from 'dotenv';
import { z } from 'zod';

import { OperatorError } from './OperatorError.js';

const ENV_FILE_URL = new URL('../.env', import.meta.url);
const DEFAULT_PORT = 3000;
const MAX_PORT = 65535;
const DEFAULT_DATABASE_TIMEOUT_MS = 2000;
const MAX_DATABASE_TIMEOUT_MS = 60_000;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const NAMED_SUBNETS = ['loopback', 'linklocal', 'uniquelocal'];

// Messages never repeat the value, because a URL can hold a password or a key.
const EXPECTED_VALUES = {
  DATABASE_URL:
    'a URL such as postgres://user:secret@host/yau_lok, with the password percent-encoded',
  DATABASE_TIMEOUT_MS: `an integer from 1 to ${MAX_DATABASE_TIMEOUT_MS}`,
  HOST: 'the IP address to listen on, such as 127.0.0.1',
  PORT: `an integer from 0 to ${MAX_PORT}`,
  TRUST_PROXY: `comma-separated IP addresses, CIDR ranges or names (${NAMED_SUBNETS.join(', ')})`,
  LOG_LEVEL: `one of ${LOG_LEVELS.join(', ')}`,
  GTFS_REALTIME_URLS: 'comma-separated http or https URLs',
};

function createIntegerSchema(min, max) {
  return z.coerce.number().int().min(min).max(max);
}

function createListSchema(itemSchema) {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//)
  // pg accepts the empty host in "postgres://user@/name?host=/socket", but `URL` does not.
  .refine((url) => URL.canParse(url.replace('@/', '@localhost/')));

const envSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  DATABASE_TIMEOUT_MS: createIntegerSchema(1, MAX_DATABASE_TIMEOUT_MS).default(
    DEFAULT_DATABASE_TIMEOUT_MS
  ),
  HOST: z.union([z.ipv4(), z.ipv6(), z.hostname()]).optional(),
  PORT: createIntegerSchema(0, MAX_PORT).default(DEFAULT_PORT),
  TRUST_PROXY: createListSchema(
    z.union([z.enum(NAMED_SUBNETS), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  ),
  LOG_LEVEL: z.enum(LOG_LEVELS).default('info'),
  GTFS_REALTIME_URLS: createListSchema(z.url({ protocol: /^https?$/ })),
});

/** Returns `process.env` after adding the variables of the `.env` file that are not yet set. */
export function loadEnvironment() {
  dotenv.config({ path: ENV_FILE_URL, quiet: true });
  return process.env;
}

/** Validates environment variables. An empty variable counts as unset. */
export function parseConfig(env) {
  const setVariables = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const { data, error } = envSchema.safeParse(setVariables);
  if (error) {
    const invalidNames = [...new Set(error.issues.map((issue) => issue.path[0]))];
    const messages = invalidNames.map((name) => `Set ${name} to ${EXPECTED_VALUES[name]}`);
    throw new OperatorError(messages.join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    databaseTimeoutMs: data.DATABASE_TIMEOUT_MS,
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    realtimeUrls: data.GTFS_REALTIME_URLS,
  };
}
