import { screen } from '@testing-library/react-native';

import {
  buildArrivalResponses,
  launchReminderList,
  launchTrip,
  visitSystemSettings,
} from '../../../test/app/reminderSteps';
import { pressControl, readStoredValue, renderApp } from '../../../test/app/renderApp';
import { buildFavourite } from '../../../test/fixtures/records';
import { buildArrivalReminder, buildGetOffReminder } from '../../../test/fixtures/reminders';
import { getTimeAfter } from '../../../test/fixtures/time';

test('the empty list starts a reminder at the first favourite stop', async () => {
  const favourites = [buildFavourite({ stopId: 'hkust-north', routeId: '11M' })];
  await renderApp({ path: 'reminders', storedValues: { favourites } });

  await pressControl('New reminder');

  expect(screen.getByRole('button', { name: 'Route 11-M, To Hang Hau Station' })).toBeOnTheScreen();
});

test('warns when notifications are turned off after a reminder was saved', async () => {
  const { adapters } = await launchReminderList([buildArrivalReminder()]);
  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();

  await visitSystemSettings(() => adapters.notifications.setPermission('denied'));

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('editing changes the reminder and its notification', async () => {
  const responses = buildArrivalResponses([10]);
  const { adapters } = await launchReminderList([buildArrivalReminder()], { responses });
  await pressControl(/^Leave at 10:07/);
  await pressControl('Edit');

  await pressControl('One minute less');
  await pressControl('Save');

  expect(screen.getByText('Leave at 10:08')).toBeOnTheScreen();
  expect([...adapters.notifications.pending.values()]).toMatchObject([
    { at: new Date(getTimeAfter(6)) },
  ]);
});

test('editing the running trip warns that saving ends it', async () => {
  await launchTrip({ path: 'reminders' });
  await pressControl(/^Get off at Hang Hau Station, Route/);

  await pressControl('Edit');

  expect(screen.getByText('Saving ends your current trip.')).toBeOnTheScreen();
});

test('cancelling moves the reminder to Past', async () => {
  await launchReminderList([buildArrivalReminder()]);

  await pressControl(/^Leave at 10:07/);
  await pressControl(/^Cancel reminder/);

  expect(screen.getByText(/Cancelled today/)).toBeOnTheScreen();
  expect(screen.queryByText('Active')).not.toBeOnTheScreen();
});

test('a failed deletion says so and keeps the reminder', async () => {
  const { adapters } = await launchReminderList([buildArrivalReminder()]);
  adapters.notifications.cancel.mockRejectedValue(new Error('Scheduler unavailable'));

  await pressControl(/^Leave at 10:07/);
  await pressControl('Delete');

  expect(screen.getByText('Couldn’t change the reminder. Try again.')).toBeOnTheScreen();
  expect(screen.getByText('Leave at 10:07')).toBeOnTheScreen();
});

test('"Use again" saves a new reminder for the next reachable arrival', async () => {
  const pastReminder = buildArrivalReminder({
    walkMinutes: 12,
    state: 'cancelled',
    endedAt: getTimeAfter(-1),
  });
  const responses = buildArrivalResponses([10, 15]);
  const { adapters } = await launchReminderList([pastReminder], { responses });

  await pressControl(/^Use again/);
  await pressControl('Save');

  expect(readStoredValue(adapters, 'reminders')).toMatchObject([
    { state: 'scheduled', walkMinutes: 12, targetArrivalAt: getTimeAfter(15) },
    pastReminder,
  ]);
});

test('starting a second trip cancels the first after a confirmation', async () => {
  const otherReminders = [buildGetOffReminder({ id: 'getoff-2', alightStopId: 'shui-bin-tsuen' })];
  const { adapters } = await launchTrip({ path: 'reminders', otherReminders });

  await pressControl('Start, Get off at Shui Bin Tsuen');
  await pressControl('Start this trip');

  expect(readStoredValue(adapters, 'reminders')).toMatchObject([
    { id: 'getoff-1', state: 'cancelled' },
    { id: 'getoff-2', state: 'tracking' },
  ]);
});

test('a reminder whose stop left the network can be moved to another stop', async () => {
  await launchReminderList([buildGetOffReminder({ boardStopId: 'removed' })]);
  await pressControl('This stop is no longer served');
  await pressControl('Edit');

  await pressControl('Choose your stop');

  expect(screen.getByRole('heading', { name: 'Where do you get off?' })).toBeOnTheScreen();
});

test.each([
  ['fired', '2027-01-10T18:42:00+08:00', /Alerted yesterday, 18:42/],
  ['fired', '2027-01-11T00:05:00+08:00', /Alerted today, 00:05/],
  ['expired', '2027-01-06T08:25:00+08:00', /Expired Wednesday 6 January/],
])('a reminder %s at %s says when, in campus time', async (state, endTime, expectedText) => {
  const endedAt = new Date(endTime).toISOString();
  await launchReminderList([buildGetOffReminder({ state, endedAt })]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
