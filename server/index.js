import { reportFatalError } from './OperatorError.js';
import { loadEnvironment, parseConfig } from './config.js';
import { startServer } from './startServer.js';

// The listeners stay, because npm forwards a signal that the process group already received.
function waitForStopSignal() {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

try {
  const server = await startServer({ config: parseConfig(loadEnvironment()) });
  await waitForStopSignal();
  await server.stop();
} catch (error) {
  reportFatalError(error);
}
