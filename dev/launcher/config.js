import { networkInterfaces } from 'node:os';

import { loadEnvironment, parseConfig } from '../../server/config.js';
import { createDatabase } from '../database.js';

// DATABASE_URL selects only the server, so sample data can never replace the data of a real database.
export const DEVELOPMENT_DATABASE_NAME = 'yau_lok_development';
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? 'localhost';
}

/** Returns the addresses of the development services. It creates the database if it is missing. */
export async function loadDevelopmentConfig() {
  const env = loadEnvironment();
  const databaseUrl = await createDatabase(DEVELOPMENT_DATABASE_NAME);
  const { port: apiPort } = parseConfig({ ...env, DATABASE_URL: databaseUrl });
  const lanAddress = env.REACT_NATIVE_PACKAGER_HOSTNAME || getLanAddress();
  return {
    databaseUrl,
    apiPort,
    metroPort: METRO_PORT,
    previewPort: PREVIEW_PORT,
    lanAddress,
    phoneApiUrl: env.EXPO_PUBLIC_API_URL || `http://${lanAddress}:${apiPort}`,
  };
}
