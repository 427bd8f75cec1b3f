import { fireEvent, screen } from '@testing-library/react-native';

import { launchArrivalSetup, visitSystemSettings } from '../../../test/app/reminderSteps';
import {
  advanceSeconds,
  applyChange,
  pressControl,
  readStoredValue,
  setAppState,
} from '../../../test/app/renderApp';
import {
  buildArrivalReminder,
  buildGetOffReminder,
  buildTrip,
} from '../../../test/fixtures/reminders';

const TOO_CLOSE_MESSAGE = 'That bus is too close; pick a later one.';

function buildOtherReminders(count) {
  return Array.from({ length: count }, (_, index) =>
    buildArrivalReminder({ id: `arrival-${index}`, routeId: '11', directionId: '11_1' })
  );
}

function getWalkingTimeInput() {
  return screen.getByLabelText('Walking time in minutes');
}

function typeWalkingTime(text) {
  return applyChange(() => fireEvent.changeText(getWalkingTimeInput(), text));
}

describe('saving', () => {
  test('returns to the stop and confirms the time', async () => {
    await launchArrivalSetup();

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'HKUST (North)' })).toBeOnTheScreen();
    expect(screen.getByText('We’ll remind you to leave at 10:07.')).toBeOnTheScreen();
  });

  test.each(['', '61', '2.5'])('refuses a walking time of "%s"', async (text) => {
    const { adapters } = await launchArrivalSetup();

    await typeWalkingTime(text);
    await pressControl('Save');

    expect(screen.getByText('Enter a whole number of minutes from 1 to 60.')).toBeOnTheScreen();
    expect(adapters.notifications.pending.size).toBe(0);
  });

  test('announces a refusal', async () => {
    const { adapters } = await launchArrivalSetup({ isScreenReaderOn: true });

    await pressControl(/^10:04/, 'radio');
    await pressControl('Save');

    expect(adapters.screenReader.announce).toHaveBeenLastCalledWith(TOO_CLOSE_MESSAGE);
  });

  test('clears a refusal when the form changes', async () => {
    await launchArrivalSetup();
    await pressControl(/^10:04/, 'radio');
    await pressControl('Save');

    await pressControl(/^10:12/, 'radio');

    expect(screen.queryByText(TOO_CLOSE_MESSAGE)).not.toBeOnTheScreen();
  });

  test('warns first that a duplicate will be replaced', async () => {
    const reminders = [buildArrivalReminder({ targetVehicleId: '11M-2' })];
    await launchArrivalSetup({ storedValues: { reminders } });

    expect(screen.getByText('This replaces your earlier reminder.')).toBeOnTheScreen();
  });

  test('refuses an eleventh active reminder', async () => {
    await launchArrivalSetup({ storedValues: { reminders: buildOtherReminders(10) } });
    expect(screen.getByText(/limit of 10/)).toBeOnTheScreen();

    await pressControl('Save');

    expect(screen.getByText('Delete one of your 10 active reminders first.')).toBeOnTheScreen();
  });

  test('does not warn of the limit when the tenth listed reminder has fired', async () => {
    const reminders = [...buildOtherReminders(9), buildGetOffReminder({ state: 'fired' })];
    await launchArrivalSetup({ storedValues: { reminders, trip: buildTrip() } });

    expect(screen.queryByText(/limit of 10/)).not.toBeOnTheScreen();
  });

  test('stays on the stop when the rider goes back during a slow save', async () => {
    const { adapters } = await launchArrivalSetup();
    adapters.notifications.schedule.mockReturnValueOnce(
      new Promise((resolve) => setTimeout(resolve, 1000))
    );
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('Back');

    await advanceSeconds(1);

    expect(screen.getByRole('heading', { name: 'HKUST (North)' })).toBeOnTheScreen();
  });

  test('shows a scheduler failure on the form', async () => {
    const { adapters } = await launchArrivalSetup();
    adapters.notifications.schedule.mockRejectedValue(new Error('Scheduler unavailable'));

    await pressControl('Save');

    expect(screen.getByText('Couldn’t save the reminder. Try again.')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test('denied notifications lead to the system settings and save nothing', async () => {
    const { adapters } = await launchArrivalSetup({ notificationAnswer: 'denied' });

    await pressControl('Save');
    await pressControl('Open settings');

    expect(adapters.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
    expect(readStoredValue(adapters, 'reminders')).toBeUndefined();
  });

  test('the form is saved on return from settings with notifications allowed', async () => {
    const { adapters } = await launchArrivalSetup({ notificationPermission: 'denied' });
    await typeWalkingTime('8');
    await pressControl('Save');

    await visitSystemSettings(() => adapters.notifications.setPermission('granted'));

    expect(readStoredValue(adapters, 'reminders')).toMatchObject([{ walkMinutes: 8 }]);
  });

  test('the arrival that the rider saw is saved while the times reload after a long absence', async () => {
    const { adapters, server } = await launchArrivalSetup({ notificationPermission: 'denied' });
    await pressControl('Save');
    await setAppState('background');
    adapters.notifications.setPermission('granted');
    server.failure = 'timeout';
    await advanceSeconds(60);

    await setAppState('active');

    expect(readStoredValue(adapters, 'reminders')).toMatchObject([{ targetVehicleId: '11M-2' }]);
  });

  test('returning from settings with nothing changed does not prompt again', async () => {
    // Android allows a second prompt after the first refusal.
    const { adapters } = await launchArrivalSetup({ notificationAnswer: 'undetermined' });
    await pressControl('Save');

    await visitSystemSettings(() => {});

    expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('declining the prompt keeps the form', async () => {
    await launchArrivalSetup({ notificationPermission: 'denied' });
    await typeWalkingTime('8');
    await pressControl('Save');

    await pressControl('Not now');

    expect(getWalkingTimeInput()).toHaveDisplayValue('8');
  });

  test('a phone with an exact-alarm setting leads there after saving', async () => {
    const { adapters } = await launchArrivalSetup({ hasExactAlarmSetting: true });

    await pressControl('Save');
    await pressControl('Open settings');

    expect(adapters.notifications.openExactAlarmSettings).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('heading', { name: 'HKUST (North)' })).toBeOnTheScreen();
  });
});
