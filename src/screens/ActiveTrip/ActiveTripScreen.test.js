import { screen } from '@testing-library/react-native';

import { launchTrip, moveAlongRoute, visitSystemSettings } from '../../../test/app/reminderSteps';
import {
  advanceSeconds,
  pressControl,
  readStoredValue,
  renderApp,
} from '../../../test/app/renderApp';

const MID_RIDE = { stopIndex: 2, offsetMeters: 200 };
const ALERT_STOP = { stopIndex: 5 };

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

  test('does not call the boarding stop passed while the rider waits there', async () => {
    const { adapters } = await launchTrip();

    await moveAlongRoute(adapters, { stopIndex: 0, offsetMeters: 20 });

    expect(screen.getByLabelText('HKUST (North)')).toBeOnTheScreen();
  });

  test('keeps the "You are here" element mounted as a stop is passed', async () => {
    const { adapters } = await launchTrip();
    await moveAlongRoute(adapters, { stopIndex: 2, offsetMeters: -60 });
    const positionLabel = screen.getByText('You are here');

    await moveAlongRoute(adapters, { stopIndex: 2, offsetMeters: 60 });

    expect(positionLabel).toBeOnTheScreen();
  });

  test('sends no request for a location update', async () => {
    const { adapters, server } = await launchTrip();
    const initialCount = server.requests.length;

    await moveAlongRoute(adapters, MID_RIDE);

    expect(server.requests).toHaveLength(initialCount);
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

describe('permissions', () => {
  test('a trip whose one-time location permission has lapsed prompts again and resumes', async () => {
    const { adapters } = await launchTrip({ locationPermission: 'undetermined' });

    await pressControl('Turn on location');

    expect(adapters.location.isTracking).toBe(true);
  });

  test('a trip with approximate location asks for precise location', async () => {
    await launchTrip({ locationPermission: 'approximate' });

    await pressControl('Turn on location');

    expect(screen.getByText('Turn on precise location')).toBeOnTheScreen();
  });

  test('a trip warns when notifications are turned off', async () => {
    const { adapters } = await launchTrip();

    await visitSystemSettings(() => adapters.notifications.setPermission('denied'));

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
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
