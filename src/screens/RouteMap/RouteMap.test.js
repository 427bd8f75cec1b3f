import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { StopHeading } from './StopHeading';
import { advanceSeconds, applyChange, pressControl, renderApp } from '../../../test/app/renderApp';
import { buildArrival, buildVehicle } from '../../../test/fixtures/records';
import { getTimeAfter } from '../../../test/fixtures/time';

// The real component, wrapped so that a test can count its renders.
jest.mock('./StopHeading', () => ({
  StopHeading: jest.fn(jest.requireActual('./StopHeading').StopHeading),
}));

const ARRIVALS_PATH = '/routes/11M/arrivals';
const VEHICLES_PATH = '/routes/11M/vehicles';
const MARKER_LABEL = 'Route 11-M, heading south';
const ROW_LABEL = 'Minibus, next stop Tai Po Tsai Village';

function renderLiveRoute({ vehicle, ...options } = {}) {
  return renderApp({
    path: 'route/11M',
    responses: {
      [ARRIVALS_PATH]: [buildArrival({ estimatedAt: getTimeAfter(7) })],
      [VEHICLES_PATH]: [buildVehicle(vehicle)],
    },
    ...options,
  });
}

function queryVehicleDiscs() {
  return screen.queryAllByTestId('vehicle-disc', { includeHiddenElements: true });
}

test('rotates the glyph of a vehicle to its heading', async () => {
  await renderLiveRoute();

  expect(screen.getByTestId('vehicle-heading')).toHaveStyle({ transform: [{ rotate: '180deg' }] });
});

test('counts the age of a vehicle without changing its spoken labels', async () => {
  await renderLiveRoute();

  await advanceSeconds(8);

  expect(screen.getByLabelText(MARKER_LABEL)).toHaveTextContent('8 s');
  expect(screen.getByLabelText(ROW_LABEL)).toHaveTextContent(/Minibus · 8 s ago/);
});

test('lists a vehicle between the stop that it left and its next stop', async () => {
  const expectedLabels = ['HKUST (North)', ROW_LABEL, 'Tai Po Tsai Village'];

  await renderLiveRoute();

  const rows = screen.getAllByLabelText(/^(HKUST|Minibus|Tai Po Tsai)/);
  expectedLabels.forEach((label, index) => expect(rows[index]).toHaveAccessibleName(label));
});

test('lists a vehicle that waits at the first stop', async () => {
  await renderLiveRoute({ vehicle: { nextStopIndex: 0 } });

  expect(screen.getByLabelText('Minibus, next stop HKUST (North)')).toBeOnTheScreen();
});

test('hides a vehicle once its report is over 10 minutes old', async () => {
  await renderLiveRoute({ vehicle: { reportedAt: getTimeAfter(-10) } });
  expect(queryVehicleDiscs()).toHaveLength(2);

  await advanceSeconds(1);

  expect(queryVehicleDiscs()).toHaveLength(0);
});

test('moves a vehicle at the refresh after 15 seconds', async () => {
  const { server } = await renderLiveRoute();
  server.responses[VEHICLES_PATH] = [buildVehicle({ lat: 22.33 })];

  await advanceSeconds(16);

  expect(screen.getByLabelText(MARKER_LABEL).props.position.lat).toBe(22.33);
});

test('does not move the camera at a refresh', async () => {
  const { server } = await renderLiveRoute();
  const { region } = screen.getByTestId('map').props;
  server.responses[VEHICLES_PATH] = [];

  await advanceSeconds(16);

  expect(screen.getByTestId('map').props.region).toBe(region);
});

test('stops polling while another screen covers it', async () => {
  const { server } = await renderLiveRoute();
  await pressControl('Timetable');

  await advanceSeconds(30);

  expect(server.countRequests(VEHICLES_PATH)).toBe(1);
});

test('refetches on a pull', async () => {
  const { server } = await renderLiveRoute();

  await applyChange(() => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh'));

  expect(server.countRequests(VEHICLES_PATH)).toBe(2);
});

test('shows the stops with skeletons while the times load', async () => {
  await renderLiveRoute({ failure: 'timeout' });

  expect(screen.getAllByLabelText('Loading times')).toHaveLength(7);
});

test.each([ARRIVALS_PATH, VEHICLES_PATH])('shows a feed error when %s fails', async (path) => {
  const { server } = await renderLiveRoute();
  server.failuresByPath[path] = 'serverError';

  await advanceSeconds(16);

  expect(screen.getByText('Live times unavailable')).toBeOnTheScreen();
  expect(queryVehicleDiscs()).toHaveLength(0);
});

test('re-renders the vehicle at a clock tick, and not the map, its stops or the list', async () => {
  const { map } = (await renderLiveRoute()).adapters;
  await advanceSeconds(1);
  [map.MapView, map.Polyline, map.Marker, StopHeading].forEach((mock) => mock.mockClear());

  await advanceSeconds(1);

  expect(map.Marker.mock.calls.map(([{ label }]) => label)).toEqual([MARKER_LABEL]);
  expect(map.MapView).not.toHaveBeenCalled();
  expect(map.Polyline).not.toHaveBeenCalled();
  expect(StopHeading).not.toHaveBeenCalled();
});
