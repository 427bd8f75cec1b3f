import { execFile } from 'node:child_process';

import { resolveProjectPath } from './paths.js';

export const ADMIN_PATH = resolveProjectPath('server/cli/admin.js');

/** Runs an admin command in its own process, and resolves to { exitCode, stdout, stderr }. */
export function runAdmin(databaseUrl, ...args) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return new Promise((resolve) => {
    const child = execFile(process.execPath, [ADMIN_PATH, ...args], { env }, (_, stdout, stderr) =>
      resolve({ exitCode: child.exitCode, stdout, stderr })
    );
  });
}
