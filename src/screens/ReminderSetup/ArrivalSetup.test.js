import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildArrivalResponses,
  launchArrivalSetup,
  visitSystemSettings,
} from '../../../test/app/reminderSteps';
import {
  advanceSeconds,
  applyChange,
  pressControl,
  readStoredValue,
} from '../../../test/app/renderApp';
import { buildArrivalReminder } from '../../../test/fixtures/reminders';

const TOO_CLOSE_MESSAGE = 'That bus is too close; pick a later one.';

function getWalkingTimeInput() {
  return screen.getByLabelText('Walking time in minutes');
}

function typeWalkingTime(text) {
  return applyChange(() => fireEvent.changeText(getWalkingTimeInput(), text));
}

describe('the form', () => {
  test('preselects the first arrival that the rider can reach', async () => {
    await launchArrivalSetup();

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      '10:12, arriving in 10 minutes, estimated'
    );
  });

  test('updates the notify time with the walking time', async () => {
    await launchArrivalSetup();

    await pressControl('One minute more');

    expect(screen.getByLabelText('Leave at 10:06, in 4 min')).toBeOnTheScreen();
  });

  test('keeps the chosen vehicle selected when its estimate moves', async () => {
    const { server } = await launchArrivalSetup();
    await pressControl(/^10:17/, 'radio');

    Object.assign(server.responses, buildArrivalResponses([2, 16, 13]));
    await advanceSeconds(20);

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^10:15/);
  });

  test('adds timetable times on request', async () => {
    await launchArrivalSetup();

    await pressControl('Show later times');

    expect(screen.getAllByRole('radio', { name: /scheduled/ })).toHaveLength(5);
  });

  test('offers scheduled times while offline', async () => {
    await launchArrivalSetup({ isOnline: false });

    expect(screen.getByText('Offline')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/scheduled/);
  });

  test('moves to the campus stop of a route that does not call here', async () => {
    await launchArrivalSetup();

    await pressControl('Route 11-M, To Hang Hau Station');
    await pressControl(/^Route 11, To Choi Hung/, 'radio');

    expect(screen.getByRole('button', { name: 'From HKUST (South)' })).toBeOnTheScreen();
  });

  test('takes the walking time from a number pad with a Done key', async () => {
    await launchArrivalSetup();

    expect(getWalkingTimeInput().props).toMatchObject({
      inputMode: 'numeric',
      enterKeyHint: 'done',
    });
  });
});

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
    const reminders = Array.from({ length: 10 }, (_, index) =>
      buildArrivalReminder({ id: `arrival-${index}`, routeId: '11', directionId: '11_1' })
    );
    await launchArrivalSetup({ storedValues: { reminders } });

    await pressControl('Save');

    expect(screen.getByText('Delete one of your 10 active reminders first.')).toBeOnTheScreen();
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
