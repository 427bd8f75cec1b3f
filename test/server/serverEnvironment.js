/** The variables of every server that a test starts. */
export const SERVER_ENV = {
  HOST: '127.0.0.1',
  PORT: '0',
  // On a busy machine, a healthy database can exceed the default.
  DATABASE_TIMEOUT_MS: '60000',
  // Empty values keep a developer's .env file out of the test.
  LOG_LEVEL: '',
  GTFS_REALTIME_URLS: '',
};
