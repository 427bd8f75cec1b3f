import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { advanceSeconds, applyChange, pressControl, renderApp } from '../../../test/app/renderApp';
import { buildArrival, buildFavourite } from '../../../test/fixtures/records';
import { getTimeAfter } from '../../../test/fixtures/time';
import { stops } from '../../api/bundledNetwork.json';

const ARRIVALS_PATH = '/stops/hkust-north/arrivals';

function renderFavourites(favourites, options) {
  return renderApp({
    storedValues: { favourites: favourites.map(buildFavourite) },
    responses: { [ARRIVALS_PATH]: [buildArrival({ estimatedAt: getTimeAfter(2) })] },
    ...options,
  });
}

function getRefreshControl() {
  return screen.UNSAFE_getByType(RefreshControl);
}

function pullToRefresh() {
  return applyChange(() => fireEvent(getRefreshControl(), 'refresh'));
}

test('shows a stored favourite before any response', async () => {
  await renderFavourites([{}], { failure: 'timeout' });

  expect(screen.getByRole('button', { name: 'Route 11-M, To Hang Hau Station' })).toBeOnTheScreen();
});

test('counts down as the clock advances', async () => {
  await renderFavourites([{}]);

  await advanceSeconds(60);

  expect(screen.getByText('1 min')).toBeOnTheScreen();
});

test('shows one card for two routes of one stop', async () => {
  await renderFavourites([{ routeId: '11M' }, { routeId: '11' }]);

  expect(screen.getAllByText('HKUST (North)')).toHaveLength(1);
});

test('shows only the chosen routes', async () => {
  await renderFavourites([{ routeId: '11M' }]);

  expect(screen.getByText(/^To /)).toHaveTextContent('To Hang Hau Station');
});

test('shows every route when the chosen route no longer calls at the stop', async () => {
  await renderFavourites([{ stopId: 'hkust-south', routeId: 'withdrawn' }]);

  expect(screen.getAllByText('To Choi Hung')).toHaveLength(2);
});

test('opens Stop Detail from a favourite', async () => {
  await renderFavourites([{}]);

  await applyChange(() => fireEvent.press(screen.getByHintText('Opens the stop')));

  expect(screen.getByRole('heading', { name: 'HKUST (North)' })).toBeOnTheScreen();
});

test('marks a stop that a new feed dropped, and keeps the other favourites working', async () => {
  await renderFavourites([{ stopId: 'dropped' }, {}]);

  expect(screen.getByText('This stop is no longer served')).toBeOnTheScreen();
  expect(screen.getByText('2 min')).toBeOnTheScreen();
});

test('removes a stop that is no longer served on request', async () => {
  await renderFavourites([{ stopId: 'dropped' }]);

  await pressControl('Remove from favourites');

  expect(screen.getByText(/^No favourite stops yet/)).toBeOnTheScreen();
});

test('shows the last downloaded network after an offline relaunch', async () => {
  const renamedStops = stops.map((stop) =>
    stop.id === 'hkust-north' ? { ...stop, name: 'North Gate' } : stop
  );
  const { adapters } = await renderFavourites([{}], { responses: { '/stops': renamedStops } });
  screen.unmount();
  adapters.connectivity.setValue(false);

  await renderApp({ adapters });

  expect(screen.getByText('North Gate')).toBeOnTheScreen();
});

test('keeps its network when the server answers with a partial one', async () => {
  await renderFavourites([{}], { responses: { '/stops': [] } });

  expect(screen.getByText('HKUST (North)')).toBeOnTheScreen();
});

describe('pull to refresh', () => {
  test.each([null, 'serverError'])(
    'requests arrivals at once when the failure is %s',
    async (failure) => {
      const { server } = await renderFavourites([{}], { failure });

      await pullToRefresh();

      expect(server.countRequests(ARRIVALS_PATH)).toBe(2);
    }
  );

  test('shows its indicator while the request is pending', async () => {
    await renderFavourites([{}], { failure: 'timeout' });

    await pullToRefresh();

    expect(getRefreshControl().props.refreshing).toBe(true);
  });

  test.each([{}, { failure: 'serverError' }, { isOnline: false }])(
    'hides its indicator afterwards, given %j',
    async (options) => {
      await renderFavourites([{}], options);

      await pullToRefresh();
      await advanceSeconds(1);

      expect(getRefreshControl().props.refreshing).toBe(false);
    }
  );
});
