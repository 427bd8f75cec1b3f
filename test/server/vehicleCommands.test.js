import { getPositionOn11M } from './campus.js';
import { setUpTestServers } from './testServers.js';
import { runAdmin } from '../../dev/runAdmin.js';
import { getTimeAfter } from '../fixtures/time.js';

const POSITION = getPositionOn11M(1500);

const fixture = setUpTestServers();
let server;

beforeEach(async () => {
  server = await fixture.startServer();
});

function runCommand(...args) {
  return runAdmin(fixture.database.url, ...args);
}

async function runAddVehicle() {
  const { stdout } = await runCommand('add-vehicle', '11M-1', '--route', '11M');
  return stdout.trimEnd().split('\n').at(-1);
}

test('add-vehicle prints a working token as its last line', async () => {
  const token = await runAddVehicle();

  expect((await server.sendReport(token, POSITION)).body).toEqual({ status: 'accepted' });
});

test('add-vehicle does not replace an active token', async () => {
  const token = await fixture.addVehicle();

  const result = await runCommand('add-vehicle', '11M-1', '--route', '11');

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('revoke-vehicle') });
  expect((await server.sendReport(token, POSITION)).status).toBe(200);
});

test.each([
  ['an unknown route', ['11M-1', '--route', '11m'], 'Expected one of: 11, 11M, 11S, 12, 792M'],
  ["an id in an operator feed's form", ['792M:7', '--route', '792M'], 'vehicleId is "792M:7"'],
])('add-vehicle refuses %s', async (_, args, expectedMessage) => {
  const result = await runCommand('add-vehicle', ...args);

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
  expect(await fixture.listRows('vehicles')).toEqual([]);
});

test('revoke-vehicle then add-vehicle replaces the token', async () => {
  const oldToken = await fixture.addVehicle();

  await runCommand('revoke-vehicle', '11M-1');
  const newToken = await runAddVehicle();

  expect((await server.sendReport(oldToken, POSITION)).status).toBe(401);
  expect((await server.sendReport(newToken, POSITION)).status).toBe(200);
});

test('revoke-vehicle fails for an unknown vehicle', async () => {
  expect(await runCommand('revoke-vehicle', '11M-9')).toMatchObject({
    exitCode: 1,
    stderr: 'No vehicle has the id "11M-9".\n',
  });
});

test("list-vehicles shows each vehicle's last report", async () => {
  await server.sendReport(await fixture.addVehicle(), POSITION);
  await fixture.addVehicle({ vehicleId: '11M-2' });

  const { stdout } = await runCommand('list-vehicles');

  expect(stdout).toMatch(new RegExp(`11M-1.*${getTimeAfter(0)}`));
  expect(stdout).toMatch(/11M-2.*never/);
});
