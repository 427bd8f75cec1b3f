import { screen } from '@testing-library/react-native';

import bundledNetwork from './bundledNetwork.json';
import { advanceSeconds, renderApp } from '../../test/app/renderApp';
import { buildArrival, buildFavourite } from '../../test/fixtures/records';
import { getTimeAfter } from '../../test/fixtures/time';

const NORTH_PATH = '/stops/hkust-north/arrivals';
const ARRIVAL = buildArrival({ estimatedAt: getTimeAfter(7) });

function editNetwork(text, replacement) {
  return JSON.parse(JSON.stringify(bundledNetwork).replaceAll(`"${text}"`, `"${replacement}"`));
}

function publishNetwork(server, { routes, stops, timetables }) {
  Object.assign(server.responses, {
    '/routes': routes,
    '/stops': stops,
    '/timetables': timetables,
  });
}

function renderHome() {
  return renderApp({
    storedValues: { favourites: [buildFavourite(), buildFavourite({ stopId: 'hkust-south' })] },
    responses: { [NORTH_PATH]: [ARRIVAL] },
  });
}

describe('a feed that is imported while the app is open', () => {
  test('renames a stop within 5 minutes', async () => {
    const { server } = await renderApp();
    publishNetwork(server, editNetwork('HKUST (South)', 'South Gate'));

    await advanceSeconds(301);

    expect(screen.getByText('South Gate')).toBeOnTheScreen();
  });

  test('drops a favourite stop at the next refresh, and the others stay live', async () => {
    const { server } = await renderHome();
    publishNetwork(server, editNetwork('hkust-south', 'south-gate'));
    server.failuresByPath['/stops/hkust-south/arrivals'] = 'notFound';

    await advanceSeconds(16);

    expect(screen.getByText('This stop is no longer served')).toBeOnTheScreen();
    expect(screen.getByText('estimated')).toBeOnTheScreen();
  });

  test('keeps the arrivals of a direction whose id changes', async () => {
    const { server } = await renderHome();
    publishNetwork(server, editNetwork('11M_1', '11M_2'));
    server.responses[NORTH_PATH] = [{ ...ARRIVAL, directionId: '11M_2' }];

    await advanceSeconds(16);

    expect(screen.getByText('estimated')).toBeOnTheScreen();
  });
});

test('arrivals that match the network do not download it again', async () => {
  const { server } = await renderHome();

  await advanceSeconds(16);

  expect(server.countRequests('/routes')).toBe(1);
});

test('an app update with another bundled network replaces the stored one, offline too', async () => {
  const network = { ...editNetwork('HKUST (South)', 'South Gate'), snapshotId: 'earlier' };

  await renderApp({ isOnline: false, storedValues: { network } });

  expect(screen.getByText('HKUST (South)')).toBeOnTheScreen();
});
