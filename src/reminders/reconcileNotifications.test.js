import { HOUR_MS } from '@yau-lok/domain';

import { launchService, relaunchService, setClockMinutes } from '../../test/app/launchService';
import { buildArrival } from '../../test/fixtures/records';
import { buildArrivalReminder } from '../../test/fixtures/reminders';
import { getTimeAfter } from '../../test/fixtures/time';

const WITH_REMINDER = { storedValues: { reminders: [buildArrivalReminder()] } };
const WITH_INEXACT_ALARM = { ...WITH_REMINDER, deliveryDelayMs: HOUR_MS };

test('an estimate that puts the notify time in the past notifies now, and not again', async () => {
  const { service, adapters } = await launchService(WITH_REMINDER);
  setClockMinutes(2);

  await service.followArrivals([buildArrival({ estimatedAt: getTimeAfter(6) })]);
  expect(adapters.notifications.delivered).toHaveLength(1);
  setClockMinutes(5);
  await service.reconcile();

  expect(adapters.notifications.delivered).toHaveLength(1);
});

test('a later estimate does not repeat a notification that was delivered unobserved', async () => {
  const { service, adapters, getState } = await launchService(WITH_REMINDER);
  setClockMinutes(6);

  await service.followArrivals([buildArrival({ estimatedAt: getTimeAfter(14) })]);

  expect(getState().reminders).toMatchObject([{ state: 'fired', endedAt: getTimeAfter(5) }]);
  expect(adapters.notifications.pending.size).toBe(0);
});

test('a suspension in the middle of a reconciliation does not repeat a notification', async () => {
  const { service, adapters } = await launchService(WITH_REMINDER);
  adapters.notifications.listPendingIds.mockImplementationOnce(async () => {
    setClockMinutes(6);
    return ['arrival-1'];
  });

  await service.reconcile();

  expect(adapters.notifications.delivered).toHaveLength(1);
});

test('a relaunch with nothing pending schedules exactly one notification', async () => {
  const { adapters } = await launchService(WITH_REMINDER);
  adapters.notifications.pending.clear();

  await relaunchService(adapters);

  expect([...adapters.notifications.pending.keys()]).toEqual(['arrival-1']);
});

test('a relaunch schedules a listed notification again, in case its alarm is gone', async () => {
  const { adapters } = await launchService(WITH_REMINDER);
  adapters.notifications.schedule.mockClear();

  await relaunchService(adapters);

  expect(adapters.notifications.schedule).toHaveBeenCalledTimes(1);
});

test('a reminder that notified while the app was closed is fired, however late the launch', async () => {
  const { adapters } = await launchService(WITH_REMINDER);
  setClockMinutes(600);

  const { getState } = await relaunchService(adapters);

  expect(getState().reminders).toMatchObject([{ state: 'fired' }]);
});

test('an overdue inexact alarm is delivered as soon as the app runs', async () => {
  const { service, adapters } = await launchService(WITH_INEXACT_ALARM);
  setClockMinutes(6);

  await service.reconcile();

  expect(adapters.notifications.delivered).toHaveLength(1);
  expect(adapters.notifications.pending.size).toBe(0);
});

test('a reminder that has not notified 5 minutes after its arrival expires silently', async () => {
  const { service, adapters, getState } = await launchService(WITH_INEXACT_ALARM);
  setClockMinutes(15.1);

  await service.reconcile();
  setClockMinutes(120);

  expect(getState().reminders).toMatchObject([{ state: 'expired', endedAt: getTimeAfter(15) }]);
  expect(adapters.notifications.delivered).toEqual([]);
});

test('only the latest 50 past reminders are kept', async () => {
  const reminders = Array.from({ length: 52 }, (_, index) =>
    buildArrivalReminder({ id: `past-${index}`, state: 'fired', endedAt: getTimeAfter(index - 60) })
  );

  const { getState } = await launchService({ storedValues: { reminders } });

  expect(getState().reminders).toEqual(reminders.slice(2));
});

test('unreadable records leave the readable reminders working', async () => {
  const reminders = [
    null,
    buildArrivalReminder({ id: 'bad', notifyAt: 7 }),
    buildArrivalReminder(),
  ];

  const { adapters } = await launchService({ storedValues: { reminders } });

  expect([...adapters.notifications.pending.keys()]).toEqual(['arrival-1']);
});

test('a launch that fails to read storage keeps the records and their notifications', async () => {
  const { adapters } = await launchService(WITH_REMINDER);
  const storedItems = new Map(adapters.storage.items);
  jest.spyOn(adapters.storage, 'getItem').mockRejectedValue(new Error('Failed'));

  await relaunchService(adapters);

  expect(adapters.storage.items).toEqual(storedItems);
  expect(adapters.notifications.pending.size).toBe(1);
});
