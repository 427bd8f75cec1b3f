import { jest } from '@jest/globals';
import { parse } from 'csv-parse/sync';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { runReplay } from './runReplay.js';
import { CAMPUS_FEED_PATH, resolveProjectPath } from '../../dev/paths.js';
import { NOW_MS } from '../../test/fixtures/time.js';
import { setUpProcesses } from '../../test/server/processes.js';
import { locateOnLine } from '../../test/server/scriptedFleet.js';
import { setUpTemporaryFiles } from '../../test/server/temporaryFiles.js';

const { writeDirectory } = setUpTemporaryFiles();
const { startProcess } = setUpProcesses();

const COMMAND_PATH = resolveProjectPath('server/cli/replay.js');
const NOW = new Date(NOW_MS).toISOString();
const HEADER = 'vehicleId,routeId,reportedAt,lat,lon,heading,speed';
const { lat, lon, heading } = locateOnLine('11M_0', 2000);
const ROW = `bus-1,11M,${NOW},${lat},${lon},${heading},9.5`;

async function writeReports(lines) {
  const directory = await writeDirectory({ 'reports.csv': lines.join('\n') });
  return {
    gtfsPath: CAMPUS_FEED_PATH,
    reportPaths: [join(directory, 'reports.csv')],
    outputPath: join(directory, 'forecasts.csv'),
    fromMs: NOW_MS,
    log: jest.fn(),
  };
}

async function readOutput({ outputPath }) {
  return parse(await readFile(outputPath), { columns: true });
}

function runCommand({ gtfsPath, outputPath, reportPaths }, from) {
  const args = ['--gtfs', gtfsPath, '--from', from, '--output', outputPath, ...reportPaths];
  return startProcess([COMMAND_PATH, ...args]).exit;
}

describe('the replay command', () => {
  test('writes each estimate as a row and reports its progress', async () => {
    const options = await writeReports([HEADER, ROW]);

    const result = await runCommand(options, NOW);

    expect(result).toEqual({ exitCode: 0, stderr: expect.stringContaining('100% replayed') });
    expect(await readOutput(options)).toContainEqual({
      vehicleId: 'bus-1',
      routeId: '11M',
      stopId: 'hkust-north',
      forecastAt: '2027-01-11T02:02:00Z',
      estimatedAt: expect.stringMatching(/^2027-01-11T02:05:/),
    });
  });

  test('refuses a start time without a UTC offset', async () => {
    const result = await runCommand(await writeReports([HEADER, ROW]), '2027-01-11T10:00:00');

    expect(result).toEqual({ exitCode: 1, stderr: expect.stringContaining('ISO 8601') });
  });
});

test('quotes an id that contains a comma', async () => {
  const options = await writeReports([HEADER, ROW.replace('bus-1', '"bus, 1"')]);

  await runReplay(options);

  expect((await readOutput(options))[0].vehicleId).toBe('bus, 1');
});

test('accepts files that were joined with their headers', async () => {
  const options = await writeReports([HEADER, ROW, HEADER, ROW]);

  await runReplay(options);

  expect(options.log).toHaveBeenCalledWith(expect.stringContaining('Read 2 reports'));
});

test.each(['2027-01-11 10:02:00+08', '2027-01-11T10:02:00+0800', '2027-01-10T21:02:00.000-05:00'])(
  'reads the time %s',
  async (reportedAt) => {
    const options = await writeReports([HEADER, ROW.replace(NOW, reportedAt)]);

    await runReplay(options);

    expect((await readOutput(options))[0].forecastAt).toBe('2027-01-11T02:02:00Z');
  }
);

test('says which reports it discards for an unknown route', async () => {
  const options = await writeReports([HEADER, ROW, ROW.replace('11M', '99')]);

  await runReplay(options);

  expect(options.log).toHaveBeenCalledWith(expect.stringContaining('routeId "99" is not in'));
});

test.each([
  ['an empty file', [], 'reports.csv: is empty'],
  ['a missing column', [HEADER.replace('lon', 'x'), ROW], 'row 1, column lon: is missing'],
  [
    'a bad latitude',
    [HEADER, ROW.replace(lat, 'north')],
    'reports.csv, row 2, column lat: "north"',
  ],
  ['a local time', [HEADER, ROW, ROW.replace('Z', '')], 'reports.csv, row 3, column reportedAt'],
  ['30 February', [HEADER, ROW.replace('01-11', '02-30')], 'is not an ISO 8601 time'],
  ['reports of another network', [HEADER, ROW.replace('11M', '99')], 'No report has a routeId'],
])('names the cause for %s', async (_, lines, expectedMessage) => {
  await expect(runReplay(await writeReports(lines))).rejects.toThrow(expectedMessage);
});

test('refuses to overwrite a report file', async () => {
  const options = await writeReports([HEADER, ROW]);
  const [outputPath] = options.reportPaths;

  await expect(runReplay({ ...options, outputPath })).rejects.toThrow('would overwrite');
});

test('names an output file that cannot be written', async () => {
  const options = await writeReports([HEADER, ROW]);
  const outputPath = join(options.outputPath, 'missing', 'forecasts.csv');

  await expect(runReplay({ ...options, outputPath })).rejects.toThrow('cannot be written (ENOENT)');
});
