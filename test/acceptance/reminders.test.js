import { screen } from '@testing-library/react-native';

import { launchArrivalSetup, launchReminderList, moveAlongRoute } from '../app/reminderSteps.js';
import { advanceSeconds, pressControl, readStoredValue, renderApp } from '../app/renderApp.js';
import { buildArrivalReminder, buildGetOffReminder } from '../fixtures/reminders.js';
import { getTimeAfter } from '../fixtures/time.js';

test('a 5 min walk to an arrival 10 min away notifies after 5 min', async () => {
  const { adapters } = await launchArrivalSetup({ waitsInMinutes: [10] });

  await pressControl('Save');

  expect(readStoredValue(adapters, 'reminders')).toMatchObject([
    { walkMinutes: 5, notifyAt: getTimeAfter(5), state: 'scheduled' },
  ]);
  await advanceSeconds(299);
  expect(adapters.notifications.delivered).toEqual([]);
  await advanceSeconds(1);
  expect(adapters.notifications.delivered).toMatchObject([{ title: 'Time to leave for the 11M' }]);
});

test('a 5 min walk to an arrival 3 min away is refused as too close', async () => {
  const { adapters } = await launchArrivalSetup({ waitsInMinutes: [3] });

  await pressControl(/^10:05/, 'radio');
  await pressControl('Save');

  expect(screen.getByText('That bus is too close; pick a later one.')).toBeOnTheScreen();
  expect(readStoredValue(adapters, 'reminders')).toBeUndefined();
});

test('a get-off reminder notifies and vibrates within 150 m of the preceding stop', async () => {
  const { adapters } = await renderApp({
    storedValues: { reminders: [buildGetOffReminder({ stopsBefore: 1 })] },
  });
  await pressControl(/^Start/);

  await moveAlongRoute(adapters, { stopIndex: 5, offsetMeters: -140 });

  expect(adapters.notifications.delivered).toMatchObject([{ title: 'Get ready to get off' }]);
  expect(adapters.haptics.vibrate).toHaveBeenCalledTimes(1);
  expect(readStoredValue(adapters, 'reminders')).toMatchObject([{ state: 'fired' }]);
});

test('an alighting stop before the boarding stop is refused and nothing is saved', async () => {
  const { adapters } = await renderApp({ path: 'stop/hkust-south' });
  await pressControl('Remind me to get off');
  await pressControl('Show 6 earlier stops');
  await pressControl('Junk Bay Villa', 'radio');

  await pressControl('Save');

  expect(screen.getByText('Choose a stop after your boarding stop.')).toBeOnTheScreen();
  expect(readStoredValue(adapters, 'reminders')).toBeUndefined();
});

test('deleting a reminder removes it and cancels its notification', async () => {
  const { adapters } = await launchReminderList([buildArrivalReminder()]);
  expect(adapters.notifications.pending.size).toBe(1);

  await pressControl(/^Leave at 10:07/);
  await pressControl('Delete');

  expect(screen.getByText('No reminders.')).toBeOnTheScreen();
  expect(readStoredValue(adapters, 'reminders')).toEqual([]);
  expect(adapters.notifications.pending.size).toBe(0);
});
