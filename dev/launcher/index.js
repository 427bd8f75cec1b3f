import concurrently from 'concurrently';

import { listCommands } from './commands.js';
import { loadDevelopmentConfig } from './config.js';
import { formatAddresses } from './formatAddresses.js';
import { assertPortAvailable, waitUntilListening } from './ports.js';
import { prepareDatabase } from './prepareDatabase.js';
import { OperatorError, reportFatalError } from '../../server/OperatorError.js';
import { createPool } from '../../server/db/pool.js';

function listPorts({ apiPort, metroPort, previewPort }) {
  return [
    { port: apiPort, serviceName: 'The API' },
    { port: metroPort, serviceName: 'Metro' },
    { port: previewPort, serviceName: 'The browser preview' },
  ];
}

async function printAddressesWhenReady(config, signal) {
  for (const { port } of listPorts(config)) await waitUntilListening(port, signal);
  if (!signal.aborted) console.log(formatAddresses(config));
}

async function runServices(config) {
  const { result } = concurrently(listCommands(config), {
    killOthersOn: ['success', 'failure'],
    padPrefix: true,
    prefixColors: ['auto'],
  });
  const abortController = new AbortController();
  printAddressesWhenReady(config, abortController.signal);
  try {
    await result;
  } catch {
    throw new OperatorError('A process exited, so the others were stopped. Its output is above.');
  } finally {
    abortController.abort();
  }
}

async function runDevelopment() {
  const config = await loadDevelopmentConfig();
  for (const { port, serviceName } of listPorts(config)) {
    await assertPortAvailable(port, serviceName);
  }
  const pool = createPool(config.databaseUrl);
  await prepareDatabase(pool, Date.now()).finally(() => pool.end());
  await runServices(config);
}

runDevelopment().catch(reportFatalError);
