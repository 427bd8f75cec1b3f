import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';

import { buildArrivalResponses, launchArrivalSetup } from '../../../test/app/reminderSteps';
import { advanceSeconds, applyChange, pressControl } from '../../../test/app/renderApp';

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

test('does not deny the service once the timetable is out of date', async () => {
  await launchArrivalSetup({ nowMs: Date.parse('2099-01-05T10:00:00+08:00'), responses: {} });

  expect(screen.getByText(/^The route may still be running/)).toBeOnTheScreen();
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

  expect(screen.getByLabelText('Walking time in minutes').props).toMatchObject({
    inputMode: 'numeric',
    enterKeyHint: 'done',
  });
});

test('announces a stepped walking time with its unit', async () => {
  const { adapters } = await launchArrivalSetup({ isScreenReaderOn: true });

  await pressControl('One minute more');

  expect(adapters.screenReader.announce).toHaveBeenLastCalledWith('6 minutes');
});

test('announces nothing when the times refresh', async () => {
  const { adapters, server } = await launchArrivalSetup({ isScreenReaderOn: true });

  Object.assign(server.responses, buildArrivalResponses([3, 12, 16]));
  await advanceSeconds(20);

  expect(adapters.screenReader.announce).not.toHaveBeenCalled();
});

test('scrolls the walking time above the keyboard', async () => {
  await launchArrivalSetup();
  const input = screen.getByLabelText('Walking time in minutes');
  fireEvent(input, 'layout', { nativeEvent: { layout: { y: 240 } } });
  const endCoordinates = { screenX: 0, screenY: 400, width: 390, height: 260 };

  await applyChange(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 240, animated: true });
});
