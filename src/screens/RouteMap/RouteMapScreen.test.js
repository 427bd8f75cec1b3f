import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceSeconds, applyChange, pressControl, renderApp } from '../../../test/app/renderApp';
import { buildTraffic } from '../../../test/fixtures/records';

const path = 'route/11M';

function getSelectedDirection() {
  return screen.getByRole('tab', { selected: true });
}

test('names the route with its current headway and fare', async () => {
  await renderApp({ path });

  expect(screen.getByRole('heading', { name: /^Route 11-M/ })).toHaveTextContent(
    /Every 5 min · up to \$6\.5/
  );
});

test('opens in the direction that leaves campus', async () => {
  await renderApp({ path });

  expect(getSelectedDirection()).toHaveTextContent('To Hang Hau Station');
});

test('switches direction, and marks where that one ends', async () => {
  await renderApp({ path });

  await pressControl('To HKUST (North)', 'tab');

  expect(screen.getByRole('button', { name: 'HKUST (North), Ends here' })).toBeOnTheScreen();
});

test('switches route with a chip', async () => {
  await renderApp({ path: `${path}?directionId=11M_0` });

  await pressControl('Route 11');

  expect(getSelectedDirection()).toHaveTextContent('To Choi Hung');
});

test('gives a stop its traffic level in words', async () => {
  await renderApp({
    path,
    responses: { '/routes/11M/traffic': [buildTraffic({ level: 'slow' })] },
  });

  expect(screen.getByRole('button', { name: 'HKUST (North), Traffic is slow' })).toHaveTextContent(
    /Slow$/
  );
});

test.each([
  ['list', 'Shui Bin Tsuen'],
  ['map', 'Stop: Shui Bin Tsuen'],
])('opens Stop Detail from the %s', async (_, label) => {
  await renderApp({ path });

  await applyChange(() => fireEvent.press(screen.getByLabelText(label)));

  expect(screen.getByRole('heading', { name: 'Shui Bin Tsuen' })).toBeOnTheScreen();
});

test('shows a route without service with its first departure and its timetable', async () => {
  await renderApp({ path: 'route/11S' });

  expect(screen.getByText('No service at this time')).toBeOnTheScreen();
  expect(screen.getByText('First minibus leaves HKUST (South) at 00:13')).toBeOnTheScreen();
  expect(screen.getByLabelText('00:13, next departure')).toBeOnTheScreen();
});

test('leads from the first departures of a day route at night to its timetable', async () => {
  await renderApp({ path, nowMs: Date.parse('2027-01-12T02:00:00+08:00'), isOnline: false });

  await pressControl('See the full timetable');

  expect(screen.getByLabelText('First minibus, 06:40')).toBeOnTheScreen();
});

test('starts to list times when the first departure is 90 minutes away', async () => {
  const nowMs = Date.parse('2027-01-11T22:42:59+08:00');
  await renderApp({ path: 'route/11S', nowMs, isOnline: false });

  await advanceSeconds(60);

  expect(screen.getByLabelText(/in 90 minutes, scheduled, at HKUST/)).toBeOnTheScreen();
});

test('says that an expired timetable is out of date, not that there is no service', async () => {
  await renderApp({ path, nowMs: Date.parse('2028-01-10T10:00:00+08:00') });

  expect(screen.getByText('No times: the timetable is out of date')).toBeOnTheScreen();
  expect(screen.queryByText(/No service/)).toBeNull();
});

test('leads from a link to an unknown route to the current routes', async () => {
  await renderApp({ path: 'route/99' });

  await pressControl('See current routes');

  expect(screen.getByRole('button', { name: 'Route 11' })).toBeOnTheScreen();
});

test('expands the list over the map with the handle', async () => {
  await renderApp({ path });

  await pressControl('Expand the stop list');

  expect(screen.queryByTestId('map')).toBeNull();
});

test('starts with the list expanded for a screen reader', async () => {
  await renderApp({ path, isScreenReaderOn: true });

  expect(screen.queryByTestId('map')).toBeNull();
  expect(screen.getByRole('button', { name: 'Show the map' })).toBeOnTheScreen();
});

test('moves the chips into the list when large text makes the header too tall', async () => {
  await renderApp({ path });

  await applyChange(() =>
    fireEvent(screen.getByTestId('map-header'), 'layout', {
      nativeEvent: { layout: { height: 600 } },
    })
  );

  const list = within(screen.getByTestId('stop-list'));
  expect(list.getByRole('button', { name: 'Route 12' })).toBeOnTheScreen();
});

test('lists the stops and mounts no map in a build without one', async () => {
  const { adapters } = await renderApp({ path, isMapAvailable: false });

  expect(adapters.map.MapView).not.toHaveBeenCalled();
  expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Shui Bin Tsuen' })).toBeOnTheScreen();
});
