import { selectRouteVisit, toBoardableVisit } from './routeVisit';
import { getVisit, NETWORK } from '../../test/fixtures/appNetwork';

function selectVisit(routeId, params = {}) {
  const { direction, stop } = selectRouteVisit(NETWORK, NETWORK.routesById.get(routeId), params);
  return [direction.id, stop.name];
}

test('selects campus, in a direction that is boardable there', () => {
  expect(selectVisit('11M')).toEqual(['11M_1', 'HKUST (North)']);
});

test('selects the first stop of a direction that ends at campus', () => {
  expect(selectVisit('11M', { directionId: '11M_0' })).toEqual(['11M_0', 'Hang Hau Station']);
});

test('selects the direction that calls at the given stop', () => {
  expect(selectVisit('11', { stopId: 'hkust-north' })).toEqual(['11_1', 'HKUST (North)']);
});

test('selects the departing direction at a terminus', () => {
  expect(selectVisit('11M', { stopId: 'hkust-north' })).toEqual(['11M_1', 'HKUST (North)']);
});

test('selects the opposite kerb in the other direction', () => {
  const { stop } = getVisit('11_0', 12);

  expect(selectVisit('11', { directionId: '11_1', stopId: stop.id })).toEqual(['11_1', stop.name]);
});

test('selects the other campus gate in the other direction', () => {
  const params = { directionId: '11_1', stopId: 'hkust-south' };

  expect(selectVisit('11', params)).toEqual(['11_1', 'HKUST (North)']);
});

test('ignores a direction and a stop of another route', () => {
  expect(selectVisit('11M', { directionId: '12_0', stopId: getVisit('12_0', 0).stop.id })).toEqual(
    selectVisit('11M')
  );
});

test('replaces a last stop with one that has departures', () => {
  expect(toBoardableVisit(NETWORK, getVisit('11M_0', 2)).stop.name).toBe('Hang Hau Station');
});
