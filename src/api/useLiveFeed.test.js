import { screen } from '@testing-library/react-native';
import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';

import {
  advanceSeconds,
  applyChange,
  pressControl,
  renderApp,
  setAppState,
} from '../../test/app/renderApp';
import { buildArrival, buildFavourite } from '../../test/fixtures/records';
import { getTimeAfter, NOW_MS } from '../../test/fixtures/time';

const ARRIVALS_PATH = '/stops/hkust-north/arrivals';

function renderHome(options) {
  return renderApp({
    storedValues: { favourites: [buildFavourite({ routeId: '11M' })] },
    responses: { [ARRIVALS_PATH]: [buildArrival({ estimatedAt: getTimeAfter(7) })] },
    ...options,
  });
}

function listRequestSeconds(server) {
  return server.requests
    .filter(({ path }) => path === ARRIVALS_PATH)
    .map(({ timeMs }) => (timeMs - NOW_MS) / SECOND_MS);
}

describe('polling', () => {
  test('requests arrivals each 15 s', async () => {
    const { server } = await renderHome();

    await advanceSeconds(30);

    expect(listRequestSeconds(server)).toEqual([0, 15, 30]);
  });

  test('stops while another screen covers the list', async () => {
    const { server } = await renderHome();

    await pressControl('Settings');
    await advanceSeconds(30);

    expect(listRequestSeconds(server)).toEqual([0]);
  });

  test('stops retrying while another screen covers the list', async () => {
    const { server } = await renderHome({ failure: 'serverError' });

    await pressControl('Settings');
    await advanceSeconds(30);

    expect(listRequestSeconds(server)).toEqual([0]);
  });

  test('pauses in the background and refreshes on resume', async () => {
    const { server } = await renderHome();

    await setAppState('background');
    await advanceSeconds(40);
    await setAppState('active');

    expect(listRequestSeconds(server)).toEqual([0, 40]);
  });

  test('announces nothing to the screen reader', async () => {
    const { adapters } = await renderHome({ isScreenReaderOn: true });

    await advanceSeconds(45);

    expect(adapters.screenReader.announce).not.toHaveBeenCalled();
  });

  test('keeps the element that the screen reader has focused', async () => {
    const { server } = await renderHome({ isScreenReaderOn: true });
    const focusedElement = screen.getByLabelText(/arriving in 7 minutes/);
    server.responses[ARRIVALS_PATH] = [buildArrival({ estimatedAt: getTimeAfter(3) })];

    await advanceSeconds(16);

    expect(focusedElement).toHaveAccessibleName(/arriving in 3 minutes/);
  });
});

describe('a slow server', () => {
  test('shows a skeleton at first', async () => {
    await renderHome({ failure: 'timeout' });

    expect(screen.getByRole('progressbar', { name: 'Loading times' })).toBeOnTheScreen();
  });

  test('shows scheduled times after 2 s', async () => {
    await renderHome({ failure: 'timeout' });

    await advanceSeconds(2);

    expect(screen.getAllByText('scheduled')).toHaveLength(3);
  });

  test('is a feed error after 8 s', async () => {
    await renderHome({ failure: 'timeout' });

    await advanceSeconds(8.1);

    expect(screen.getByText('Live times unavailable')).toBeOnTheScreen();
  });

  test('does not show the cache of a long pause as no service', async () => {
    const { server } = await renderHome();
    await setAppState('background');
    await advanceSeconds(600);
    server.failure = 'timeout';

    await setAppState('active');
    await advanceSeconds(2);

    expect(screen.getAllByText('scheduled')).toHaveLength(3);
  });
});

describe('a feed error', () => {
  test.each(['serverError', 'loginPage'])(
    '%s replaces estimates with scheduled times',
    async (failure) => {
      const { server } = await renderHome();
      server.failure = failure;

      await advanceSeconds(16);

      expect(screen.getByText('Live times unavailable')).toBeOnTheScreen();
      expect(
        screen.getAllByText(/^(estimated|scheduled)$/).map(({ children }) => children[0])
      ).toEqual(['scheduled', 'scheduled', 'scheduled']);
    }
  );

  test('is retried after 5, 15 and 30 s, then each 30 s', async () => {
    const { server } = await renderHome({ failure: 'serverError' });

    await advanceSeconds(110);

    expect(listRequestSeconds(server)).toEqual([0, 5, 20, 50, 80, 110]);
  });

  test('is announced once', async () => {
    const { adapters } = await renderHome({ failure: 'serverError' });

    await advanceSeconds(60);

    expect(adapters.screenReader.announce.mock.calls).toEqual([
      [expect.stringContaining('Live times unavailable')],
    ]);
  });

  test('ends when a retry succeeds', async () => {
    const { server } = await renderHome({ failure: 'serverError' });
    server.failure = null;

    await advanceSeconds(6);

    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.getByText('estimated')).toBeOnTheScreen();
  });

  test('ends at a reconnect, before the next retry is due', async () => {
    const { adapters, server } = await renderHome({ failure: 'serverError' });
    await applyChange(() => adapters.connectivity.setValue(false));
    server.failure = null;

    await applyChange(() => adapters.connectivity.setValue(true));

    expect(screen.getByText('estimated')).toBeOnTheScreen();
  });

  test('is replaced by the Offline banner', async () => {
    const { adapters } = await renderHome({ failure: 'serverError' });

    await applyChange(() => adapters.connectivity.setValue(false));

    expect(screen.getByRole('alert')).toHaveAccessibleName(/^Offline/);
  });
});

describe('old arrivals', () => {
  test('show no banner at 60 s', async () => {
    await renderHome();

    await advanceSeconds(60);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('show "may be outdated" at 61 s', async () => {
    await renderHome();

    await advanceSeconds(61);

    expect(screen.getByText(/may be outdated/)).toBeOnTheScreen();
  });

  test('show no banner while a screen that the rider returns to refreshes', async () => {
    const { server } = await renderHome();
    await pressControl('Settings');
    await advanceSeconds(90);
    server.failure = 'timeout';

    await pressControl('Back');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('are not announced while the app is in the background', async () => {
    const { adapters } = await renderHome();
    await setAppState('background');

    await advanceSeconds(90);

    expect(adapters.screenReader.announce).not.toHaveBeenCalled();
  });
});

test('estimates return when the phone reconnects', async () => {
  const { adapters } = await renderHome({ isOnline: false });

  await applyChange(() => adapters.connectivity.setValue(true));

  expect(screen.getByText('estimated')).toBeOnTheScreen();
});

test('a phone that is 4 min fast counts down by the server clock', async () => {
  await renderHome({ nowMs: NOW_MS + 4 * MINUTE_MS, clockOffsetMs: -4 * MINUTE_MS });

  expect(screen.getByText('7 min')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});
