import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceSeconds,
  applyChange,
  pressControl,
  renderApp,
  setAppState,
} from '../../../test/app/renderApp';
import { buildArrival } from '../../../test/fixtures/records';
import { getTimeAfter } from '../../../test/fixtures/time';

const path = 'search';
const NEAREST_STOP_LABEL = /^HKUST \(North\), 0 m away/;

function getField() {
  return screen.getByLabelText('Stop name or route number');
}

function typeQuery(text) {
  return applyChange(() => fireEvent.changeText(getField(), text));
}

function showNearbyStops() {
  return pressControl(/^Show stops near me/);
}

test('lists the campus stops before typing', async () => {
  await renderApp({ path });

  expect(screen.getAllByRole('button', { name: /^HKUST/ })).toHaveLength(2);
});

test('says which way each kerb faces, offline too', async () => {
  await renderApp({ path, isOnline: false });

  await typeQuery('pak shek wo');

  expect(
    screen.getByLabelText('Pak Shek Wo, To Choi Hung, Route 11, Route 11-S')
  ).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Pak Shek Wo, To Hang Hau Village/)).toBeOnTheScreen();
});

test.each([
  ['a stop', '科大南', /^HKUST \(South\)/],
  ['a route', '11m', /^Route 11-M/],
])('opens %s from the results', async (_, text, name) => {
  await renderApp({ path });
  await typeQuery(text);

  await pressControl(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  await renderApp({ path });

  await typeQuery('Mong Kok');

  expect(screen.getByText('No stops found')).toBeOnTheScreen();
});

test('clears the text', async () => {
  await renderApp({ path });
  await typeQuery('Mong Kok');

  await pressControl('Clear search');

  expect(getField()).toHaveDisplayValue('');
});

test('announces the result count once typing pauses', async () => {
  const { adapters } = await renderApp({ path });
  await typeQuery('pak');
  await typeQuery('pak shek');

  await advanceSeconds(1);

  expect(adapters.screenReader.announce.mock.calls).toEqual([['2 results']]);
});

test('opens the keyboard without autocorrection', async () => {
  await renderApp({ path });

  expect(getField().props).toMatchObject({ autoFocus: true, autoCorrect: false });
});

test('takes a tap on a result with the keyboard open, and closes it on a drag', async () => {
  await renderApp({ path });

  expect(screen.getByTestId('search-results').props).toMatchObject({
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
  });
});

describe('nearby stops', () => {
  test('uses no location until the rider asks', async () => {
    const { location } = (await renderApp({ path, locationPermission: 'granted' })).adapters;

    expect(location.requestPermission).not.toHaveBeenCalled();
    expect(location.getPosition).not.toHaveBeenCalled();
  });

  test('lists the nearest stop first, with its soonest arrival', async () => {
    const arrivals = [
      buildArrival({ directionId: '11_1', estimatedAt: getTimeAfter(6) }),
      buildArrival({ directionId: '11M_1', estimatedAt: getTimeAfter(2) }),
    ];
    await renderApp({ path, responses: { '/stops/hkust-north/arrivals': arrivals } });

    await showNearbyStops();
    await screen.findByLabelText(/estimated$/);

    expect(screen.getAllByLabelText(/ away, /)[0]).toHaveAccessibleName(
      'HKUST (North), 0 m away, Route 11-M, To Hang Hau Station, arriving in 2 minutes, estimated'
    );
  });

  test.each([
    ['Location isn’t allowed', { locationAnswer: 'denied' }],
    ['Precise location is off', { locationPermission: 'approximate' }],
    ['Location is switched off', { locationPermission: 'disabled' }],
    ['No stops nearby', { position: { lat: 22.28, lon: 114.16 } }],
  ])('shows and announces "%s"', async (title, options) => {
    const { adapters } = await renderApp({ path, ...options });

    await showNearbyStops();

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(adapters.screenReader.announce).toHaveBeenCalledWith(title);
  });

  test('continues after the rider allows location in the system settings', async () => {
    const { adapters } = await renderApp({ path, locationPermission: 'denied' });
    adapters.systemSettings.openAppSettings.mockImplementation(() =>
      adapters.location.setPermission('granted')
    );
    await showNearbyStops();

    await pressControl('Open settings');
    await setAppState('background');
    await setAppState('active');

    expect(screen.getByLabelText(NEAREST_STOP_LABEL)).toBeOnTheScreen();
  });

  test('retries after a failed fix, offline too', async () => {
    const { adapters } = await renderApp({ path, isOnline: false });
    adapters.location.getPosition.mockRejectedValueOnce(new Error('No location fix'));
    await showNearbyStops();

    await pressControl('Try again');

    expect(screen.getByLabelText(NEAREST_STOP_LABEL)).toBeOnTheScreen();
  });
});
