import { alertsResource } from './alertsResource.js';
import { setUpContentImporter } from '../../../test/server/contentFiles.js';
import { listAlerts } from '../../db/alerts.js';

const { importCsv, getPool } = setUpContentImporter();

function importAlert({ start = '2027-07-20 14:00', end = '2027-07-21 06:00', routes = '' } = {}) {
  return importCsv(alertsResource, [
    'Title,Start,End,Routes',
    `Typhoon,${start},${end},"${routes}"`,
  ]);
}

test('publishes a ServiceAlert record with its times read in campus time', async () => {
  await importAlert();

  expect(await listAlerts(getPool())).toEqual([
    {
      id: expect.any(String),
      title: 'Typhoon',
      description: '',
      startsAt: '2027-07-20T06:00:00.000Z',
      endsAt: '2027-07-20T22:00:00.000Z',
      routeIds: [],
      translations: {},
    },
  ]);
});

test('reads routes in any case, separated by spaces or commas', async () => {
  await importAlert({ routes: '11 11m, 792M' });

  expect(await listAlerts(getPool())).toMatchObject([{ routeIds: ['11', '11M', '792M'] }]);
});

test('refuses a route that the network lacks', async () => {
  await expect(importAlert({ routes: '11 91M' })).rejects.toThrow(
    '"91M" is not one of the routes 11, 11M, 11S, 12, 792M'
  );
});

test('refuses an end that is not after the start', async () => {
  await expect(importAlert({ end: '2027-07-20 14:00' })).rejects.toThrow('is not after startsAt');
});

test('warns of an alert that has ended', async () => {
  const { warnings } = await importAlert({ start: '2026-07-20 14:00', end: '2026-07-21 06:00' });

  expect(warnings).toEqual([expect.stringContaining('endsAt has passed')]);
});

test('asks for the network before any alert', async () => {
  await getPool().query('DELETE FROM feed');

  await expect(importAlert()).rejects.toThrow('Run import-gtfs first.');
});
