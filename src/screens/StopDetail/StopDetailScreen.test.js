import { screen } from '@testing-library/react-native';

import { pressControl, readStoredValue, renderApp } from '../../../test/app/renderApp';
import { buildArrival, buildFavourite, buildTraffic } from '../../../test/fixtures/records';
import { getTimeAfter } from '../../../test/fixtures/time';

const ARRIVALS_PATH = '/stops/hkust-north/arrivals';
const CHOI_HUNG_ESTATE_ID = '20012492';
const PO_LAM_INTERCHANGE_ID = '20001149';

function renderStop(options) {
  return renderApp({
    path: 'stop/hkust-north',
    responses: {
      [ARRIVALS_PATH]: [buildArrival({ estimatedAt: getTimeAfter(1) })],
      '/routes/11M/traffic': [buildTraffic({ level: 'slow' })],
    },
    ...options,
  });
}

function listFavouriteRouteIds(adapters) {
  return readStoredValue(adapters, 'favourites').map(({ routeId }) => routeId);
}

describe('arrivals', () => {
  test('leaves out a direction that ends at the stop', async () => {
    const arrivals = [
      buildArrival({ directionId: '11M_0', estimatedAt: getTimeAfter(1) }),
      buildArrival({ directionId: '11M_1', estimatedAt: getTimeAfter(4) }),
    ];

    await renderStop({ responses: { [ARRIVALS_PATH]: arrivals } });

    expect(screen.getByLabelText(/^Route 11-M, arriving/)).toHaveTextContent(/^4 min/);
  });

  test('shows a direction that ends at the stop when it is the only kind', async () => {
    await renderStop({ path: `stop/${CHOI_HUNG_ESTATE_ID}`, isOnline: false });

    expect(screen.getByRole('button', { name: 'Route 11, Ends here' })).toBeOnTheScreen();
  });

  test('offers no reminder where every direction ends', async () => {
    await renderStop({ path: `stop/${CHOI_HUNG_ESTATE_ID}` });

    expect(screen.queryByRole('button', { name: /^Remind me/ })).toBeNull();
  });

  test('labels 11M in 60 s with a singular minute and a separate route letter', async () => {
    await renderStop();

    expect(screen.getByLabelText(/^Route 11-M, arriving in 1 minute, estimated/)).toBeOnTheScreen();
  });

  test('marks the last trip of the day', async () => {
    await renderStop({ responses: { [ARRIVALS_PATH]: [buildArrival({ isLastTrip: true })] } });

    expect(screen.getByText('Last of the day')).toBeOnTheScreen();
  });

  test('names the traffic level in words', async () => {
    await renderStop();

    expect(screen.getByRole('button', { name: /Traffic is slow$/ })).toHaveTextContent(/Slow/);
  });

  test('gives the next clock time of a route with no service', async () => {
    await renderStop({ isOnline: false });

    expect(screen.getByText('No service at this time · next at 00:09')).toBeOnTheScreen();
  });

  test("counts down to tomorrow's first 11S at 23:50, offline on a first launch", async () => {
    const nowMs = Date.parse('2027-01-11T23:50:00+08:00');

    await renderStop({ path: `stop/${PO_LAM_INTERCHANGE_ID}`, nowMs, isOnline: false });

    expect(
      screen.getByLabelText(/^Route 11-S, arriving in 10 minutes, scheduled/)
    ).toBeOnTheScreen();
  });

  test('says that the timetable is out of date after its last day', async () => {
    await renderStop({ nowMs: Date.parse('2099-01-05T10:00:00+08:00'), responses: {} });

    expect(screen.getByRole('alert')).toHaveAccessibleName(/^Timetable out of date/);
    expect(screen.queryByText(/No service/)).toBeNull();
  });

  test('promises no scheduled times offline once the timetable is out of date', async () => {
    await renderStop({ nowMs: Date.parse('2099-01-05T10:00:00+08:00'), isOnline: false });

    expect(screen.getByRole('alert')).toHaveAccessibleName('Offline');
  });

  test('labels a time in Chinese', async () => {
    await renderStop({ storedValues: { settings: { language: 'zh-Hant' } } });

    expect(
      screen.getByLabelText('11-M 號線，1 分鐘後到站，預計，香港科技大學（北站），往坑口站')
    ).toBeOnTheScreen();
  });
});

describe('the star', () => {
  test('stores the route that the rider came from', async () => {
    const { adapters } = await renderStop({ path: 'stop/hkust-north?routeId=11M' });

    await pressControl('Add to favourites');

    expect(listFavouriteRouteIds(adapters)).toEqual(['11M']);
  });

  test('stores no route when the rider came from none', async () => {
    const { adapters } = await renderStop();

    await pressControl('Add to favourites');

    expect(listFavouriteRouteIds(adapters)).toEqual([null]);
  });

  test('removes every route of the stop', async () => {
    const favourites = [buildFavourite({ routeId: '11' }), buildFavourite({ routeId: '12' })];
    const { adapters } = await renderStop({ storedValues: { favourites } });

    await pressControl('Remove from favourites');

    expect(listFavouriteRouteIds(adapters)).toEqual([]);
  });

  test('lets the rider add a route to Home', async () => {
    const { adapters } = await renderStop({
      storedValues: { favourites: [buildFavourite({ routeId: '11M' })] },
    });

    await pressControl(/^Routes shown on Home/);
    await pressControl('Route 12', 'checkbox');

    expect(listFavouriteRouteIds(adapters)).toEqual(['11M', '12']);
  });

  test('keeps the last chosen route', async () => {
    await renderStop({ storedValues: { favourites: [buildFavourite({ routeId: '11M' })] } });

    await pressControl(/^Routes shown on Home/);

    expect(screen.getByRole('checkbox', { name: 'Route 11-M' })).toBeDisabled();
  });
});

describe('Read aloud', () => {
  const EXPECTED_SENTENCE = expect.stringContaining(
    'HKUST (North). Route 11-M, To Hang Hau Station, arriving in 1 minute, estimated'
  );

  test('speaks although voice announcements are off', async () => {
    const { adapters } = await renderStop();

    await pressControl('Read aloud');

    expect(adapters.speech.speak).toHaveBeenCalledWith(EXPECTED_SENTENCE, 'en');
  });

  test('uses only the screen reader when one is on', async () => {
    const { adapters } = await renderStop({ isScreenReaderOn: true });

    await pressControl('Read aloud');

    expect(adapters.screenReader.announce).toHaveBeenCalledWith(EXPECTED_SENTENCE);
    expect(adapters.speech.speak).not.toHaveBeenCalled();
  });

  test.each(['Back', 'Remind me to leave'])('stops when the rider taps %s', async (name) => {
    const { adapters } = await renderStop();
    await pressControl('Read aloud');

    await pressControl(name);

    expect(adapters.speech.stop).toHaveBeenCalled();
  });
});

test('a link to an unknown stop says that it is no longer served', async () => {
  await renderStop({ path: 'stop/unknown' });

  expect(screen.getByText('This stop is no longer served')).toBeOnTheScreen();
});
