import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

function getSocketOptions(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** Starts a TCP proxy to a test database, so that a test can simulate an outage of PostgreSQL. */
export async function startDatabaseProxy(databaseUrl) {
  const sockets = new Set();
  let isHanging = false;
  let connectionCount = 0;

  function forwardData(source, destination) {
    sockets.add(source);
    source.on('data', (data) => isHanging || destination.write(data));
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    connectionCount++;
    const databaseSocket = connect({ ...getSocketOptions(databaseUrl), noDelay: true });
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();

  /** Closes every connection and refuses new ones, like a stopped server. */
  async function stopProxy() {
    const closing = new Promise((resolve) => server.close(resolve));
    for (const socket of sockets) socket.destroy();
    await closing;
  }

  /** Keeps connections open and drops their data, like a network partition. */
  function pauseForwarding() {
    isHanging = true;
  }

  async function restartProxy() {
    isHanging = false;
    if (!server.listening) await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  url.searchParams.delete('host');
  url.searchParams.delete('port');
  return {
    url: url.href,
    stop: stopProxy,
    hang: pauseForwarding,
    recover: restartProxy,
    getConnectionCount: () => connectionCount,
  };
}
