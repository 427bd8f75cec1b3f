import { fireEvent, screen } from '@testing-library/react-native';

import { applyChange, pressControl, renderApp, setAppState } from '../../../test/app/renderApp';
import { buildFavourite } from '../../../test/fixtures/records';

test('draws both directions of the five routes', async () => {
  await renderApp();

  expect(screen.getAllByTestId('map-line')).toHaveLength(10);
});

test('opens a favourite stop from its marker', async () => {
  await renderApp({ storedValues: { favourites: [buildFavourite()] } });

  await applyChange(() => fireEvent.press(screen.getByLabelText('Stop: HKUST (North)')));

  expect(screen.getByRole('heading', { name: 'HKUST (North)' })).toBeOnTheScreen();
});

test('covers the map with the panel for a screen reader', async () => {
  await renderApp({ isScreenReaderOn: true });

  expect(screen.queryByTestId('map')).toBeNull();
});

test('shows no location dot or button, and no prompt, without the permission', async () => {
  const { adapters } = await renderApp();

  expect(screen.getByTestId('map')).toHaveProp('showsUserLocation', false);
  expect(screen.queryByRole('button', { name: 'Show my location' })).toBeNull();
  expect(adapters.location.requestPermission).not.toHaveBeenCalled();
});

test('shows the location dot after the permission is granted in the system settings', async () => {
  const { adapters } = await renderApp();

  await setAppState('background');
  adapters.location.setPermission('granted');
  await setAppState('active');

  expect(screen.getByTestId('map')).toHaveProp('showsUserLocation', true);
});

test('centres on the rider with the location button', async () => {
  await renderApp({ locationPermission: 'granted', position: { lat: 22.3, lon: 114.2 } });

  await pressControl('Show my location');

  expect(screen.getByTestId('map').props.region).toMatchObject({
    latitude: 22.3,
    longitude: 114.2,
  });
});

test('says when the location button gets no fix', async () => {
  const { adapters } = await renderApp({ locationPermission: 'granted' });
  adapters.location.getPosition.mockRejectedValue(new Error('No location fix'));

  await pressControl('Show my location');

  expect(screen.getByText(/Couldn’t find your location/)).toBeOnTheScreen();
});
