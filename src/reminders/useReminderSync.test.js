import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@yau-lok/domain';

import {
  advanceSeconds,
  applyChange,
  pressControl,
  readStoredValue,
  renderApp,
  setAppState,
} from '../../test/app/renderApp';
import { createFakeAdapters } from '../../test/fakes/adapters';
import { buildArrival } from '../../test/fixtures/records';
import {
  buildArrivalDraft,
  buildArrivalReminder,
  buildGetOffReminder,
  buildTrip,
} from '../../test/fixtures/reminders';
import { getTimeAfter } from '../../test/fixtures/time';
import { loadRuntime } from '../runtime';
import { updateSettingsAtom } from '../state/settings';

const ARRIVALS_PATH = '/stops/hkust-north/arrivals';
const WITH_REMINDER = { storedValues: { reminders: [buildArrivalReminder()] } };
const WITH_TRIP = {
  locationPermission: 'granted',
  storedValues: { reminders: [buildGetOffReminder({ state: 'tracking' })], trip: buildTrip() },
};

function setEstimate(server, minutes) {
  server.responses[ARRIVALS_PATH] = [
    buildArrival({ scheduledAt: getTimeAfter(10), estimatedAt: getTimeAfter(minutes) }),
  ];
}

function getPendingTime(adapters) {
  return adapters.notifications.pending.get('arrival-1').at.toISOString();
}

describe('while the app is open', () => {
  test('a reminder follows its vehicle on a screen that shows no arrivals', async () => {
    const { adapters, server } = await renderApp({ path: 'more', ...WITH_REMINDER });

    setEstimate(server, 13);
    await advanceSeconds(16);

    expect(getPendingTime(adapters)).toBe(getTimeAfter(8));
  });

  test('a reminder and its stop’s screen share one request per refresh', async () => {
    const { server } = await renderApp({ path: 'stop/hkust-north', ...WITH_REMINDER });
    const initialCount = server.countRequests(ARRIVALS_PATH);

    await advanceSeconds(16);

    expect(server.countRequests(ARRIVALS_PATH)).toBe(initialCount + 1);
  });

  test('a new reminder ignores the cached arrivals of a screen that has closed', async () => {
    const responses = { [ARRIVALS_PATH]: [buildArrival({ estimatedAt: getTimeAfter(4) })] };
    const { adapters, server } = await renderApp({ path: 'stop/hkust-north', responses });
    const { reminders } = await loadRuntime(adapters);
    server.failure = 'timeout';
    await pressControl('Back');

    await applyChange(() => reminders.saveReminder(buildArrivalDraft({ id: 'arrival-1' })));

    expect(adapters.notifications.delivered).toEqual([]);
  });

  test('a past reminder requests no arrivals', async () => {
    const reminders = [buildArrivalReminder({ state: 'fired', endedAt: getTimeAfter(0) })];

    const { server } = await renderApp({ path: 'more', storedValues: { reminders } });

    expect(server.countRequests(ARRIVALS_PATH)).toBe(0);
  });

  test('a reminder becomes fired as the clock passes its notify time', async () => {
    const { adapters } = await renderApp({ path: 'more', ...WITH_REMINDER });

    await advanceSeconds(300);

    expect(readStoredValue(adapters, 'reminders')).toMatchObject([{ state: 'fired' }]);
  });

  test('a phone whose clock is 4 minutes fast gets its alarm 4 minutes later', async () => {
    const { adapters } = await renderApp({ clockOffsetMs: -4 * MINUTE_MS, ...WITH_REMINDER });

    expect(getPendingTime(adapters)).toBe(getTimeAfter(9));
  });

  test('a change of language rewords the pending notification', async () => {
    const { adapters } = await renderApp(WITH_REMINDER);
    const { store } = await loadRuntime(adapters);

    await applyChange(() => store.set(updateSettingsAtom, { language: 'zh-Hant' }));

    expect(adapters.notifications.pending.get('arrival-1').title).toBe('是時候出發乘搭 11M 號線');
  });
});

describe('on resume', () => {
  test('a reminder follows the estimate that changed in the background', async () => {
    const { adapters, server } = await renderApp(WITH_REMINDER);
    await setAppState('background');
    setEstimate(server, 13);
    await advanceSeconds(60);
    expect(getPendingTime(adapters)).toBe(getTimeAfter(5));

    await setAppState('active');

    expect(getPendingTime(adapters)).toBe(getTimeAfter(8));
  });

  test('a trip notices that location permission was withdrawn', async () => {
    const { adapters } = await renderApp(WITH_TRIP);
    await setAppState('background');
    adapters.location.setPermission('denied');

    await setAppState('active');

    expect(readStoredValue(adapters, 'trip').signal).toBe('unavailable');
  });
});

describe('a tapped notification', () => {
  test('opens the stop of an arrival reminder', async () => {
    const { adapters } = await renderApp(WITH_REMINDER);

    await applyChange(() => adapters.notifications.tap('arrival-1'));

    expect(screen.getByRole('heading', { name: 'HKUST (North)' })).toBeOnTheScreen();
  });

  test('opens the stop from a cold start', async () => {
    const adapters = createFakeAdapters(WITH_REMINDER);
    adapters.notifications.tap('arrival-1');

    await renderApp({ adapters });

    expect(screen.getByRole('heading', { name: 'HKUST (North)' })).toBeOnTheScreen();
  });

  test('opens the running trip', async () => {
    const { adapters } = await renderApp(WITH_TRIP);

    await applyChange(() => adapters.notifications.tap('getoff-1'));

    expect(screen.getByText('Boon Kin Village')).toBeOnTheScreen();
  });

  test('leaves the screen as it is when its reminder was deleted', async () => {
    const { adapters } = await renderApp();

    await applyChange(() => adapters.notifications.tap('arrival-1'));

    expect(screen.getByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
  });
});
