import { launchService, relaunchService, setClockMinutes } from '../../test/app/launchService';
import {
  buildGetOffDraft,
  buildGetOffReminder,
  buildTrip,
  getStop,
} from '../../test/fixtures/reminders';
import { getTimeAfter } from '../../test/fixtures/time';

function launchWithTrip({ trip = buildTrip(), ...reminderFields } = {}) {
  const reminders = [buildGetOffReminder({ state: 'tracking', ...reminderFields })];
  return launchService({ locationPermission: 'granted', storedValues: { reminders, trip } });
}

test('a stored trip resumes tracking at launch', async () => {
  const { adapters } = await launchWithTrip();

  expect(adapters.location.startTracking).toHaveBeenCalledWith({
    title: 'On the way to Hang Hau Station',
    body: 'We’ll alert you before your stop.',
  });
});

test.each([
  ['cancelReminder', 'getoff-1'],
  ['deleteReminder', 'getoff-1'],
  ['saveReminder', buildGetOffDraft()],
  ['clearReminders', undefined],
])('%s ends the trip and its tracking', async (actionName, argument) => {
  const { service, adapters, getState } = await launchWithTrip();

  await service[actionName](argument);

  expect(getState().trip).toBeNull();
  expect(adapters.location.isTracking).toBe(false);
});

test('a trip notices that location was turned off while the app stayed open', async () => {
  const { service, adapters, getState } = await launchWithTrip();
  adapters.location.setPermission('disabled');

  await service.reconcile();

  expect(getState().trip.signal).toBe('unavailable');
});

test('a weak signal does not restart tracking', async () => {
  const { service, adapters } = await launchWithTrip();
  setClockMinutes(1);

  await service.reconcile();

  expect(adapters.location.startTracking).toHaveBeenCalledTimes(1);
});

test('tracking resumes when a withdrawn permission returns', async () => {
  const { adapters } = await launchWithTrip();
  adapters.location.setPermission('approximate');
  const { service, getState } = await relaunchService(adapters);
  expect(getState().trip.signal).toBe('unavailable');

  adapters.location.setPermission('granted');
  await service.reconcile();

  expect(getState().trip.signal).toBe('locating');
});

test.each([
  [89, 'scheduled'],
  [90, 'expired'],
])('%i minutes after its creation, an unstarted reminder is %s', async (minutes, expectedState) => {
  const reminders = [buildGetOffReminder({ createdAt: getTimeAfter(-minutes) })];

  const { getState } = await launchService({ storedValues: { reminders } });

  expect(getState().reminders[0].state).toBe(expectedState);
});

test('the 90 minutes of a started reminder run from Start', async () => {
  const { getState } = await launchWithTrip({ createdAt: getTimeAfter(-100) });

  expect(getState().reminders[0].state).toBe('tracking');
});

test('a fix after 90 minutes ends the trip without an alert', async () => {
  const { adapters, getState } = await launchWithTrip();
  setClockMinutes(90);

  await adapters.location.replay([getStop('east-point-city')]);

  expect(getState().reminders[0].state).toBe('expired');
  expect(adapters.location.isTracking).toBe(false);
  expect(adapters.notifications.delivered).toEqual([]);
});

test('a trip ends when a new feed has dropped its stop', async () => {
  const { getState } = await launchWithTrip({ alightStopId: 'removed' });

  expect(getState()).toMatchObject({ reminders: [{ state: 'expired' }], trip: null });
});

test('a reminder whose trip is unreadable can be started again', async () => {
  const { service } = await launchWithTrip({ trip: { reminderId: 7 } });

  expect(await service.startTrip('getoff-1')).toEqual({ status: 'started' });
});

test('a trip whose reminder is unreadable ends', async () => {
  const { getState } = await launchWithTrip({ createdAt: 'yesterday' });

  expect(getState().trip).toBeNull();
});
