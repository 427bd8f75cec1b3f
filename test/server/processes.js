import { afterEach } from '@jest/globals';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { createApiClient } from './apiClient.js';
import { SERVER_ENV } from './serverEnvironment.js';
import { resolveProjectPath } from '../../dev/paths.js';

export const SERVER_PATH = resolveProjectPath('server/index.js');

/** Returns functions that start Node processes, and registers a Jest hook that kills them. */
export function setUpProcesses() {
  const processes = [];

  /** `exit` resolves to { exitCode, stderr } when the process ends. */
  function startProcess(args, env) {
    const child = spawn(process.execPath, args, { env: { ...process.env, ...SERVER_ENV, ...env } });
    const exit = Promise.all([text(child.stderr), once(child, 'exit')]).then(([stderr]) => ({
      exitCode: child.exitCode,
      stderr,
    }));

    function sendSignal(signal) {
      child.kill(signal);
      return exit;
    }

    processes.push({ stdout: child.stdout, exit, sendSignal });
    return processes.at(-1);
  }

  async function startServerProcess(databaseUrl) {
    const serverProcess = startProcess([SERVER_PATH], { DATABASE_URL: databaseUrl });
    for await (const line of createInterface(serverProcess.stdout)) {
      const { port } = JSON.parse(line);
      if (port) return { ...serverProcess, port, ...createApiClient(`http://127.0.0.1:${port}`) };
    }
    throw new Error(`The server exited before it listened: ${(await serverProcess.exit).stderr}`);
  }

  afterEach(() => Promise.all(processes.splice(0).map(({ sendSignal }) => sendSignal('SIGKILL'))));

  return { startProcess, startServerProcess };
}
