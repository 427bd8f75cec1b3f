import { SECOND_MS } from '@yau-lok/domain';
import { AppState } from 'react-native';

import { registerLocationTask } from './registerLocationTask';
import { launchService, relaunchService } from '../../test/app/launchService';
import { buildGetOffReminder, getRoutePosition } from '../../test/fixtures/reminders';
import { isScreenReaderOnAtom } from '../state/device';

const NEAR_ALERT_STOP = { stopIndex: 5, offsetMeters: -100 };
const NEAR_ALIGHT_STOP = { stopIndex: 6, offsetMeters: -100 };
const REMINDERS = [buildGetOffReminder(), buildGetOffReminder({ id: 'getoff-2' })];

async function launchTrip(settings = {}) {
  const app = await launchService({ storedValues: { reminders: REMINDERS, settings } });
  await app.service.startTrip('getoff-1');
  return app;
}

function rideTo(adapters, routePoint) {
  jest.advanceTimersByTime(300 * SECOND_MS);
  return adapters.location.replay([getRoutePosition(routePoint)]);
}

function listDeliveredTitles({ notifications }) {
  return notifications.delivered.map(({ title }) => title);
}

describe('startTrip', () => {
  test('starts location tracking, which is off before', async () => {
    const { service, adapters } = await launchService({ storedValues: { reminders: REMINDERS } });
    expect(adapters.location.isTracking).toBe(false);

    expect(await service.startTrip('getoff-1')).toEqual({ status: 'started' });
    expect(adapters.location.isTracking).toBe(true);
  });

  test('refuses a second trip', async () => {
    const { service } = await launchTrip();

    expect(await service.startTrip('getoff-2')).toEqual({ status: 'tripInProgress' });
  });

  test('refuses a reminder whose stop a new feed has dropped', async () => {
    const reminders = [buildGetOffReminder({ alightStopId: 'removed' })];
    const { service } = await launchService({ storedValues: { reminders } });

    expect(await service.startTrip('getoff-1')).toEqual({ status: 'stopNotServed' });
  });

  test('creates no trip when tracking fails to start', async () => {
    const { service, adapters, getState } = await launchService({
      storedValues: { reminders: REMINDERS },
    });
    adapters.location.startTracking.mockRejectedValue(new Error('Failed'));

    expect(await service.startTrip('getoff-1')).toMatchObject({ status: 'failed' });
    expect(getState()).toMatchObject({ reminders: REMINDERS, trip: null });
  });
});

describe('the location task', () => {
  test('notifies, vibrates and fires the reminder near the alert stop', async () => {
    const { adapters, getState } = await launchTrip();

    await rideTo(adapters, NEAR_ALERT_STOP);

    expect(listDeliveredTitles(adapters)).toEqual(['Get ready to get off']);
    expect(adapters.haptics.vibrate).toHaveBeenCalledTimes(1);
    expect(getState().reminders[0].state).toBe('fired');
  });

  test('gives each alert once across a dismissal and a restart', async () => {
    const { service, adapters } = await launchTrip();

    await rideTo(adapters, NEAR_ALERT_STOP);
    await service.dismissAlert();
    await relaunchService(adapters);
    await rideTo(adapters, NEAR_ALERT_STOP);
    await rideTo(adapters, NEAR_ALIGHT_STOP);

    expect(listDeliveredTitles(adapters)).toEqual(['Get ready to get off', 'This is your stop']);
  });

  test('alerts in a new process that the system started only for a location update', async () => {
    const { adapters } = await launchTrip();
    registerLocationTask({ ...adapters });

    await rideTo(adapters, NEAR_ALERT_STOP);

    expect(listDeliveredTitles(adapters)).toEqual(['Get ready to get off']);
  });

  test('stops tracking at the final alert, which stays until dismissed', async () => {
    const { adapters, getState } = await launchTrip();

    await rideTo(adapters, NEAR_ALIGHT_STOP);

    expect(adapters.location.isTracking).toBe(false);
    expect(getState()).toMatchObject({ trip: null, alert: { kind: 'arriving' } });
  });

  test('still vibrates when the notification and storage fail', async () => {
    const { adapters } = await launchTrip();
    adapters.notifications.schedule.mockRejectedValue(new Error('Failed'));
    jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error('Failed'));

    await rideTo(adapters, NEAR_ALERT_STOP);

    expect(adapters.haptics.vibrate).toHaveBeenCalledTimes(1);
  });

  test.each([
    [-100, 'When your stop is next, call out'],
    [50, 'To stop the minibus, call out'],
  ])(
    '%i m from the preceding stop, the notification says "%s"',
    async (offsetMeters, expectedText) => {
      const { adapters } = await launchTrip();

      await rideTo(adapters, { ...NEAR_ALERT_STOP, offsetMeters });

      expect(adapters.notifications.delivered[0].body).toContain(expectedText);
    }
  );

  test('does not query the notification scheduler', async () => {
    const { adapters } = await launchTrip();
    adapters.notifications.listPendingIds.mockClear();

    await rideTo(adapters, NEAR_ALERT_STOP);

    expect(adapters.notifications.listPendingIds).not.toHaveBeenCalled();
  });

  test('stops tracking when the final notification fails', async () => {
    const { adapters } = await launchTrip();
    adapters.notifications.schedule.mockRejectedValue(new Error('Failed'));

    await rideTo(adapters, NEAR_ALIGHT_STOP);

    expect(adapters.location.isTracking).toBe(false);
  });

  test('stores no coordinates', async () => {
    const { adapters } = await launchTrip();

    await rideTo(adapters, NEAR_ALERT_STOP);

    expect([...adapters.storage.items.values()].join()).not.toMatch(/"(lat|lon)"/);
  });
});

describe('speech', () => {
  test('speaks each next stop once, and the alert, when voice is on', async () => {
    const { adapters } = await launchTrip({ voiceOn: true });

    await rideTo(adapters, { stopIndex: 2, offsetMeters: 100 });
    await rideTo(adapters, { stopIndex: 2, offsetMeters: 200 });
    await rideTo(adapters, NEAR_ALIGHT_STOP);

    expect(adapters.speech.speak.mock.calls).toEqual([
      ['Next stop: Boon Kin Village', 'en'],
      ['This is your stop. Get off at Hang Hau Station', 'en'],
    ]);
  });

  test.each([
    { appState: 'active', expectedSpeechCount: 0, expectedAnnouncementCount: 1 },
    { appState: 'background', expectedSpeechCount: 1, expectedAnnouncementCount: 0 },
  ])(
    'with voice and a screen reader on, one of them gives the alert in the $appState state',
    async ({ appState, expectedSpeechCount, expectedAnnouncementCount }) => {
      const { adapters, store } = await launchTrip({ voiceOn: true });
      store.set(isScreenReaderOnAtom, true);
      AppState.currentState = appState;

      await rideTo(adapters, NEAR_ALIGHT_STOP);

      expect(adapters.speech.speak).toHaveBeenCalledTimes(expectedSpeechCount);
      expect(adapters.screenReader.announce).toHaveBeenCalledTimes(expectedAnnouncementCount);
    }
  );

  test('speaks nothing when voice is off', async () => {
    const { adapters } = await launchTrip();

    await rideTo(adapters, { stopIndex: 2, offsetMeters: 100 });
    await rideTo(adapters, NEAR_ALIGHT_STOP);

    expect(adapters.speech.speak).not.toHaveBeenCalled();
  });
});
