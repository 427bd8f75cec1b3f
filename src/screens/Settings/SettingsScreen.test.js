import { screen } from '@testing-library/react-native';

import { launchTrip } from '../../../test/app/reminderSteps';
import { pressControl, readStoredValue, renderApp } from '../../../test/app/renderApp';
import { buildShuttle } from '../../../test/fixtures/content';
import { buildFavourite } from '../../../test/fixtures/records';
import { buildArrivalReminder } from '../../../test/fixtures/reminders';

function openSettings(options) {
  return renderApp({ path: 'settings', ...options });
}

async function clearLocalData() {
  await pressControl(/^Clear local data/);
  await pressControl('Clear data');
}

describe.each([
  ['voiceOn', /^Voice announcements/],
  ['diagnosticsOn', /^Anonymous diagnostics/],
])('the %s switch', (settingName, name) => {
  test('starts off', async () => {
    await openSettings();

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  });

  test('stores its value', async () => {
    const { adapters } = await openSettings();

    await pressControl(name, 'switch');

    expect(screen.getByRole('switch', { name })).toBeChecked();
    expect(readStoredValue(adapters, 'settings')[settingName]).toBe(true);
  });
});

test('a chosen language applies at once', async () => {
  await openSettings();

  await pressControl('Language, Same as phone');
  await pressControl('繁體中文', 'radio');

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

test('leads to the exact alarm setting on a phone that has one', async () => {
  const { adapters } = await openSettings({ hasExactAlarmSetting: true });

  await pressControl(/^Alarms & reminders/);

  expect(adapters.notifications.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

describe('Test alert', () => {
  test('notifies and vibrates', async () => {
    const { adapters } = await openSettings();

    await pressControl(/^Test alert/);

    expect(adapters.notifications.delivered).toHaveLength(1);
    expect(adapters.haptics.vibrate).toHaveBeenCalledTimes(1);
  });

  test('leads to the system settings when notifications are denied', async () => {
    const { adapters } = await openSettings({ notificationPermission: 'denied' });

    await pressControl(/^Test alert/);
    await pressControl('Open settings');

    expect(adapters.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('says when the notification fails', async () => {
    const { adapters } = await openSettings();
    adapters.notifications.schedule.mockRejectedValue(new Error('Scheduler failure'));

    await pressControl(/^Test alert/);

    expect(screen.getByText('Couldn’t send the test alert. Try again.')).toBeOnTheScreen();
  });
});

describe('Clear local data', () => {
  const storedValues = { favourites: [buildFavourite()], settings: { voiceOn: true } };

  test('keeps the data when the rider cancels', async () => {
    const { adapters } = await openSettings({ storedValues });

    await pressControl(/^Clear local data/);
    await pressControl('Cancel');

    expect(readStoredValue(adapters, 'favourites')).toHaveLength(1);
  });

  test('empties storage and returns to the first-launch Home', async () => {
    const { adapters } = await openSettings({ storedValues, isOnline: false });

    await clearLocalData();

    expect([...adapters.storage.items.keys()]).toEqual([]);
    expect(screen.getByText('No favourite stops yet. Pick a route to add one.')).toBeOnTheScreen();
  });

  test('cancels notifications and stops tracking', async () => {
    const otherReminders = [buildArrivalReminder()];
    const { adapters } = await launchTrip({ path: 'settings', otherReminders });
    const { notifications, location } = adapters;
    expect([notifications.pending.size, location.isTracking]).toEqual([1, true]);

    await clearLocalData();

    expect([notifications.pending.size, location.isTracking]).toEqual([0, false]);
  });

  test('downloads the timetables again', async () => {
    const { adapters } = await openSettings({ responses: { '/shuttles': [buildShuttle()] } });

    await clearLocalData();

    expect(readStoredValue(adapters, 'shuttles')).toHaveLength(1);
  });

  test('says when storage cannot be cleared', async () => {
    const { adapters } = await openSettings({ storedValues });
    jest.spyOn(adapters.storage, 'multiRemove').mockRejectedValue(new Error('Storage failure'));

    await clearLocalData();

    expect(screen.getByText('Couldn’t clear all your data. Try again.')).toBeOnTheScreen();
  });
});
