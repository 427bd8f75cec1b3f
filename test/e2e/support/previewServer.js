import express from 'express';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import { PREVIEW_DIRECTORY } from '../../../dev/paths.js';

const OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist');

/** Exports the browser preview and serves it on a free port. */
export async function startPreviewServer() {
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = express()
    .use(express.static(OUTPUT_DIRECTORY))
    .use((request, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => once(server.close(), 'close'),
  };
}
