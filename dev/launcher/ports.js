import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { OperatorError } from '../../server/OperatorError.js';

const RETRY_INTERVAL_MS = 250;

/** Throws an OperatorError unless `serviceName` would be able to listen on `port`. */
export async function assertPortAvailable(port, serviceName) {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch (error) {
    throw new OperatorError(
      `${serviceName} cannot listen on port ${port} (${error.code}). ` +
        'Stop the program that uses it, such as another npm run dev.'
    );
  }
  await once(server.close(), 'close');
}

async function isListening(port) {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Resolves once `port` on localhost accepts connections, or once `signal` aborts. */
export async function waitUntilListening(port, signal) {
  while (!signal?.aborted && !(await isListening(port))) await sleep(RETRY_INTERVAL_MS);
}
