import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';

import { launchTrip, moveAlongRoute } from '../../../test/app/reminderSteps';
import {
  advanceSeconds,
  pressControl,
  readStoredValue,
  renderApp,
} from '../../../test/app/renderApp';

const MID_RIDE = { stopIndex: 2, offsetMeters: 200 };
const ALERT_STOP = { stopIndex: 5 };
const ALIGHT_STOP = { stopIndex: 6 };

function getStatusBarStyle() {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
}

describe('progress', () => {
  test('shows no position until the first fix', async () => {
    await launchTrip();

    expect(screen.getByText('Finding your location')).toBeOnTheScreen();
    expect(screen.queryByText('You are here')).not.toBeOnTheScreen();
  });

  test('shows the remaining stops and distance', async () => {
    const { adapters } = await launchTrip();

    await moveAlongRoute(adapters, MID_RIDE);

    expect(screen.getByLabelText('4 stops to go')).toBeOnTheScreen();
    expect(screen.getByLabelText('1.7 kilometres to your stop')).toBeOnTheScreen();
    expect(screen.getByLabelText('Shui Bin Tsuen, passed')).toBeOnTheScreen();
  });

  test('warns of a weak signal when fixes stop', async () => {
    const { adapters } = await launchTrip();
    await moveAlongRoute(adapters, MID_RIDE);

    await advanceSeconds(30);

    expect(screen.getByText('Weak location signal')).toBeOnTheScreen();
  });

  test('the voice switch changes the setting', async () => {
    const { adapters } = await launchTrip();

    await pressControl('Voice announcements', 'switch');

    expect(readStoredValue(adapters, 'settings')).toMatchObject({ voiceOn: true });
  });

  test('a confirmed Cancel stops tracking and keeps the reminder', async () => {
    const { adapters } = await launchTrip();

    await pressControl('Cancel');
    await pressControl('Cancel trip');

    expect(adapters.location.isTracking).toBe(false);
    expect(readStoredValue(adapters, 'reminders')).toMatchObject([{ state: 'cancelled' }]);
  });

  test('a link without a trip leads to the reminders', async () => {
    await renderApp({ path: 'trip' });

    await pressControl('View reminders');

    expect(screen.getByText('No reminders.')).toBeOnTheScreen();
  });
});

describe('alerts', () => {
  test('an alert opens from another screen and is announced', async () => {
    const { adapters } = await launchTrip({ path: 'settings', isScreenReaderOn: true });

    await moveAlongRoute(adapters, ALERT_STOP);

    expect(screen.getByRole('heading', { name: 'Get ready to get off' })).toBeOnTheScreen();
    expect(adapters.screenReader.announce).toHaveBeenLastCalledWith(
      'Get ready to get off, Hang Hau Station is next, in 450 m'
    );
  });

  test('the first alert asks for the call-out only once the stop is next', async () => {
    const { adapters } = await launchTrip();
    await moveAlongRoute(adapters, { ...ALERT_STOP, offsetMeters: -120 });
    expect(screen.getByText('When your stop is next, call out')).toBeOnTheScreen();

    await advanceSeconds(15);
    await moveAlongRoute(adapters, { ...ALERT_STOP, offsetMeters: 50 });

    expect(screen.getByText('Call out to the driver')).toBeOnTheScreen();
  });

  test('the status bar turns from light to dark on the yellow alert', async () => {
    const { adapters } = await launchTrip();
    expect(getStatusBarStyle()).toBe('light-content');

    await moveAlongRoute(adapters, ALERT_STOP);

    expect(getStatusBarStyle()).toBe('dark-content');
  });

  test('dismissing the first alert returns to the trip', async () => {
    const { adapters } = await launchTrip();
    await moveAlongRoute(adapters, ALERT_STOP);

    await pressControl('Done');

    expect(screen.getByLabelText('1 stop to go')).toBeOnTheScreen();
  });

  test('dismissing the final alert returns to the previous screen', async () => {
    const { adapters } = await launchTrip({ path: 'stop/hkust-north' });
    await moveAlongRoute(adapters, ALIGHT_STOP);
    expect(screen.getByRole('heading', { name: 'This is your stop' })).toBeOnTheScreen();

    await pressControl('Done');

    expect(screen.getByRole('heading', { name: 'HKUST (North)' })).toBeOnTheScreen();
  });

  test('a first fix beyond the stop says that it was passed', async () => {
    const { adapters } = await launchTrip({ reminderFields: { alightStopId: 'shui-bin-tsuen' } });

    await moveAlongRoute(adapters, { stopIndex: 3 });

    expect(screen.getByRole('heading', { name: 'You’ve passed your stop' })).toBeOnTheScreen();
  });

  test('a minibus alert can call out in Cantonese', async () => {
    const { adapters } = await launchTrip();
    await moveAlongRoute(adapters, ALERT_STOP);

    await pressControl('Say it for me');

    expect(adapters.speech.speak).toHaveBeenCalledWith('有落，唔該！', 'zh-Hant');
  });

  test('a phone without a Cantonese voice says so', async () => {
    const { adapters } = await launchTrip();
    adapters.speech.hasVoice.mockResolvedValue(false);
    await moveAlongRoute(adapters, ALERT_STOP);

    await pressControl('Say it for me');

    expect(screen.getByText(/no Cantonese voice/)).toBeOnTheScreen();
  });

  test('a bus alert says to press the bell', async () => {
    const directionId = '792M_0';
    const { adapters } = await launchTrip({
      reminderFields: { routeId: '792M', directionId, alightStopId: 'po-lo-che-1' },
    });

    await moveAlongRoute(adapters, { directionId, stopIndex: 23 });

    expect(screen.getByText('Press the bell')).toBeOnTheScreen();
    expect(screen.queryByText('有落，唔該！')).not.toBeOnTheScreen();
  });
});

describe('the trip bar', () => {
  test('shows progress on another screen and opens the trip', async () => {
    const { adapters } = await launchTrip({ path: 'settings' });
    await moveAlongRoute(adapters, MID_RIDE);

    await pressControl('Get off at Hang Hau Station, 4 stops to go · 1.7 km');

    expect(screen.getByText('You are here')).toBeOnTheScreen();
  });

  test('holds an alert that the rider minimised', async () => {
    const { adapters } = await launchTrip();
    await moveAlongRoute(adapters, ALERT_STOP);

    await pressControl('Minimise trip');

    expect(screen.getByRole('button', { name: /^Get ready to get off/ })).toBeOnTheScreen();
  });
});
