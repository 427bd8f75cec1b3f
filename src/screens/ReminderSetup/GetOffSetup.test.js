import { fireEvent, screen, within } from '@testing-library/react-native';

import { launchGetOffSetup, visitSystemSettings } from '../../../test/app/reminderSteps';
import { applyChange, pressControl } from '../../../test/app/renderApp';
import { HANG_HAU_STATION_ID } from '../../../test/fixtures/reminders';

test('names the stop at which the alert comes', async () => {
  await launchGetOffSetup();

  await pressControl('Hang Hau Station', 'radio');
  await pressControl('2 stops before', 'radio');

  expect(screen.getByText('Alert at Tseung Kwan O Hospital')).toBeOnTheScreen();
});

test('says when the alert would come at once', async () => {
  await launchGetOffSetup({ stopId: HANG_HAU_STATION_ID });

  await pressControl('HKUST (North)', 'radio');
  await pressControl('2 stops before', 'radio');

  expect(screen.getByText('Alert as soon as you start, at Hang Hau Station')).toBeOnTheScreen();
});

test('keeps the alighting stop when the boarding stop changes', async () => {
  await launchGetOffSetup();
  await pressControl('Hang Hau Station', 'radio');

  await pressControl('From HKUST (North)');
  const picker = within(screen.getByLabelText('Get on at'));
  await applyChange(() => fireEvent.press(picker.getByRole('radio', { name: 'Shui Bin Tsuen' })));

  expect(screen.getByRole('button', { name: 'From Shui Bin Tsuen' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Hang Hau Station' })).toBeChecked();
});

test('refuses to save without an alighting stop', async () => {
  await launchGetOffSetup();

  await pressControl('Save');

  expect(screen.getByText('Choose where you get off.')).toBeOnTheScreen();
});

test('Save returns to the stop, where the trip bar offers Start', async () => {
  const { adapters } = await launchGetOffSetup();
  await pressControl('Hang Hau Station', 'radio');

  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Start, Get off at Hang Hau Station' })).toBeEnabled();
  expect(adapters.location.startTracking).not.toHaveBeenCalled();
});

test('the trip bar appears without remounting the screen above it', async () => {
  await launchGetOffSetup();
  const stopButton = screen.getByLabelText('Read aloud', { includeHiddenElements: true });
  await pressControl('Hang Hau Station', 'radio');

  await pressControl('Save');

  expect(stopButton).toBeOnTheScreen();
});

test('"Start now" starts tracking and opens Active Trip', async () => {
  const { adapters } = await launchGetOffSetup();
  await pressControl('Hang Hau Station', 'radio');

  await pressControl('Start now');

  expect(screen.getByLabelText('6 stops to go')).toBeOnTheScreen();
  expect(adapters.location.isTracking).toBe(true);
});

test.each([
  ['denied', 'Allow location', 'openAppSettings'],
  ['approximate', 'Turn on precise location', 'openAppSettings'],
  ['disabled', 'Turn on location', 'openLocationSettings'],
])('%s location shows "%s" and leads to its setting', async (locationPermission, title, method) => {
  const { adapters } = await launchGetOffSetup({ locationPermission });
  await pressControl('Hang Hau Station', 'radio');

  await pressControl('Save');
  await pressControl('Open settings');

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(adapters.systemSettings[method]).toHaveBeenCalledTimes(1);
});

test('the trip starts on return from settings with location allowed', async () => {
  const { adapters } = await launchGetOffSetup({ locationPermission: 'denied' });
  await pressControl('Hang Hau Station', 'radio');
  await pressControl('Start now');

  await visitSystemSettings(() => adapters.location.setPermission('granted'));

  expect(adapters.location.isTracking).toBe(true);
});
