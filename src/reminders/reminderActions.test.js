import { launchService, relaunchService, setClockMinutes } from '../../test/app/launchService';
import {
  buildArrivalDraft,
  buildArrivalReminder,
  buildGetOffDraft,
} from '../../test/fixtures/reminders';
import { getTimeAfter } from '../../test/fixtures/time';

const WITH_REMINDER = { storedValues: { reminders: [buildArrivalReminder()] } };

function listPendingTimes({ notifications }) {
  return [...notifications.pending.values()].map(({ at }) => at.toISOString());
}

describe('saveReminder', () => {
  test('schedules a notification that names the clock time', async () => {
    const { service, adapters } = await launchService();

    const { reminder } = await service.saveReminder(buildArrivalDraft());

    expect(adapters.notifications.schedule.mock.calls).toEqual([
      [
        reminder.id,
        new Date(getTimeAfter(5)),
        {
          title: 'Time to leave for the 11M',
          body: 'Due at HKUST (North) at 10:12. It’s a 5 min walk.',
        },
      ],
    ]);
  });

  test.each([buildArrivalDraft(), buildGetOffDraft()])('stores a $type reminder', async (draft) => {
    const { service, adapters } = await launchService();

    const { reminder } = await service.saveReminder(draft);

    expect((await relaunchService(adapters)).getState().reminders).toEqual([reminder]);
  });

  test('replaces a duplicate and its notification', async () => {
    const { service, adapters, getState } = await launchService(WITH_REMINDER);

    await service.saveReminder(buildArrivalDraft({ walkMinutes: 2 }));

    expect(getState().reminders).toMatchObject([{ walkMinutes: 2 }]);
    expect(listPendingTimes(adapters)).toEqual([getTimeAfter(8)]);
  });

  test('saves one reminder for two concurrent calls', async () => {
    const { service, getState } = await launchService();

    await Promise.all([buildArrivalDraft(), buildArrivalDraft()].map(service.saveReminder));

    expect(getState().reminders).toHaveLength(1);
  });

  test.each([
    ['notificationsDenied', { notificationAnswer: 'denied' }, buildArrivalDraft()],
    ['notificationsDenied', { notificationPermission: 'denied' }, buildGetOffDraft()],
    ['locationDenied', { locationAnswer: 'denied' }, buildGetOffDraft()],
    ['locationApproximate', { locationAnswer: 'approximate' }, buildGetOffDraft()],
    ['locationDisabled', { locationPermission: 'disabled' }, buildGetOffDraft()],
  ])('refuses with %s for %j', async (expectedStatus, options, draft) => {
    const { service, getState } = await launchService(options);

    expect(await service.saveReminder(draft)).toEqual({ status: expectedStatus });
    expect(getState().reminders).toEqual([]);
  });

  test('does not prompt for a permission when the draft is invalid', async () => {
    const { service, adapters } = await launchService();

    await service.saveReminder(buildArrivalDraft({ walkMinutes: 0 }));

    expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('refuses an arrival that came too close during the permission prompt', async () => {
    const { service, adapters } = await launchService();
    adapters.notifications.requestPermission.mockImplementation(async () => {
      setClockMinutes(6);
      return 'granted';
    });

    expect(await service.saveReminder(buildArrivalDraft())).toEqual({ status: 'tooClose' });
  });

  test.each([
    ['notifications', 'schedule'],
    ['storage', 'setItem'],
  ])('changes nothing when %s.%s fails', async (adapterName, methodName) => {
    const { service, adapters, getState } = await launchService(WITH_REMINDER);
    jest.spyOn(adapters[adapterName], methodName).mockRejectedValue(new Error('Failed'));

    const { status } = await service.saveReminder(buildArrivalDraft({ walkMinutes: 2 }));

    expect(status).toBe('failed');
    expect(getState().reminders).toMatchObject([{ walkMinutes: 5 }]);
    expect(listPendingTimes(adapters)).toEqual([getTimeAfter(5)]);
  });

  test('offers the exact-alarm setting until the rider has opened it', async () => {
    const { service } = await launchService({ hasExactAlarmSetting: true });

    const firstResult = await service.saveReminder(buildArrivalDraft());
    await service.openExactAlarmSettings();
    const secondResult = await service.saveReminder(buildArrivalDraft());

    expect(firstResult.shouldOfferExactAlarms).toBe(true);
    expect(secondResult.shouldOfferExactAlarms).toBe(false);
  });
});

test.each([
  ['cancelReminder', [{ state: 'cancelled' }]],
  ['deleteReminder', []],
  ['clearReminders', []],
])('%s cancels the notification and leaves %j', async (actionName, expectedReminders) => {
  const { service, adapters, getState } = await launchService(WITH_REMINDER);

  await service[actionName]('arrival-1');

  expect(getState().reminders).toMatchObject(expectedReminders);
  expect(listPendingTimes(adapters)).toEqual([]);
});
