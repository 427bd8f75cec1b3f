import { setUpProcesses } from '../test/server/processes.js';

const MODULE_URL = new URL('OperatorError.js', import.meta.url);

const { startProcess } = setUpProcesses();

test('a fatal error ends a process that still has an open handle', async () => {
  const script = `
    import { OperatorError, reportFatalError } from ${JSON.stringify(MODULE_URL)};
    setInterval(() => {}, 1000);
    reportFatalError(new OperatorError('No password'));`;

  const { exit } = startProcess(['--input-type=module', '--eval', script]);

  expect(await exit).toEqual({ exitCode: 1, stderr: 'No password\n' });
});
