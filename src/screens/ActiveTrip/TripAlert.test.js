import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '@yau-lok/domain';
import { StatusBar } from 'react-native';

import { setClockMinutes } from '../../../test/app/launchService';
import { launchTrip, moveAlongRoute } from '../../../test/app/reminderSteps';
import { advanceSeconds, pressControl, renderApp, setAppState } from '../../../test/app/renderApp';

const ALERT_STOP = { stopIndex: 5 };
const ALIGHT_STOP = { stopIndex: 6 };

function getStatusBarStyle() {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;
}

test('an alert opens from another screen and is announced', async () => {
  const { adapters } = await launchTrip({ path: 'settings', isScreenReaderOn: true });

  await moveAlongRoute(adapters, ALERT_STOP);

  expect(screen.getByRole('heading', { name: 'Get ready to get off' })).toBeOnTheScreen();
  expect(adapters.screenReader.announce).toHaveBeenLastCalledWith(
    'Get ready to get off. Hang Hau Station is next, in 450 m'
  );
});

test('an alert takes the screen reader’s focus once, and later fixes announce nothing', async () => {
  const { adapters } = await launchTrip({ isScreenReaderOn: true });
  await moveAlongRoute(adapters, ALERT_STOP);
  adapters.screenReader.announce.mockClear();

  await moveAlongRoute(adapters, { ...ALERT_STOP, offsetMeters: 50 });

  expect(adapters.screenReader.focus).toHaveBeenCalledTimes(1);
  expect(adapters.screenReader.announce).not.toHaveBeenCalled();
});

test('a rider who got off with the phone locked comes back to the previous screen', async () => {
  const { adapters } = await launchTrip();
  await setAppState('background');
  await moveAlongRoute(adapters, ALIGHT_STOP);
  setClockMinutes(5);

  await setAppState('active');

  expect(screen.getByRole('heading', { name: 'Favourite stops' })).toBeOnTheScreen();
  expect(screen.getByText('Your trip has ended.')).toBeOnTheScreen();
});

test('a launch an hour after an undismissed alert opens Home', async () => {
  const { adapters } = await launchTrip();
  await moveAlongRoute(adapters, ALIGHT_STOP);
  screen.unmount();

  await renderApp({ adapters, nowMs: Date.now() + HOUR_MS });

  expect(screen.getByRole('heading', { name: 'Favourite stops' })).toBeOnTheScreen();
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

  expect(screen.getByText(/No Cantonese voice/)).toBeOnTheScreen();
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
