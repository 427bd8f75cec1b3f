import { once } from 'node:events';
import { createServer } from 'node:net';

import { assertPortAvailable } from './ports.js';

test('a port in use is reported with its service', async () => {
  const server = createServer().listen(0).unref();
  await once(server, 'listening');
  const { port } = server.address();

  const result = assertPortAvailable(port, 'Metro').finally(() => server.close());

  await expect(result).rejects.toThrow(`Metro cannot listen on port ${port} (EADDRINUSE)`);
});
