import { getArrivalTimeMs, SECOND_MS } from '@yau-lok/domain';

import { buildLiveSnapshot } from './buildLiveSnapshot.js';
import { createMemoryStore } from '../../dev/simulator/createMemoryStore.js';
import { generateTraces } from '../../dev/simulator/generateTraces.js';
import { campusNetwork } from '../../test/server/campus.js';
import { parseTime } from '../../test/server/liveScenario.js';
import { groupBy, listUnique, serializeKey } from '../collections.js';
import { indexNetwork } from '../tracking/networkIndex.js';

const { reports, departures } = generateTraces({
  network: campusNetwork,
  fromMs: parseTime('08:00'),
  toMs: parseTime('08:30'),
  seed: 1,
  reportIntervalMs: 20 * SECOND_MS,
});
const store = createMemoryStore(campusNetwork);
reports.forEach(store.addReport);
const inputs = store.getSnapshotInputs(parseTime('08:30'));
const { arrivals } = buildLiveSnapshot(inputs);
const stopLists = [
  ...groupBy(arrivals, (arrival) => serializeKey(arrival, ['directionId', 'stopIndex'])).values(),
];

describe('with the whole fleet in the morning peak', () => {
  test('every stop of every direction lists three arrivals', () => {
    const stopIds = campusNetwork.routes.flatMap(({ directions }) =>
      directions.flatMap((direction) => direction.stopIds)
    );

    expect(stopLists.map((list) => list.length)).toEqual(stopIds.map(() => 3));
  });

  test('each list is in time order', () => {
    const timeLists = stopLists.map((list) => list.map(getArrivalTimeMs));

    expect(timeLists).toEqual(
      timeLists.map((times) => times.toSorted((first, second) => first - second))
    );
  });

  test('no departure is listed twice at a stop', () => {
    const keys = arrivals.map((arrival) =>
      serializeKey(arrival, ['directionId', 'stopIndex', 'scheduledAt'])
    );

    expect(keys).toEqual(listUnique(keys));
  });

  test('each vehicle has claimed the departures that it ran', () => {
    const claimedDepartures = inputs.vehicleStates.flatMap(({ vehicleId, claims }) =>
      claims
        .filter((claim) => claim.departureMs > parseTime('08:00'))
        .map(({ directionId, departureMs }) => ({
          vehicleId,
          directionId,
          scheduledAtMs: departureMs,
        }))
    );

    expect(claimedDepartures.length).toBeGreaterThan(20);
    expect(departures).toEqual(
      expect.arrayContaining(claimedDepartures.map(expect.objectContaining))
    );
  });

  test('an import that removes a route removes its vehicles and arrivals', () => {
    const routes = campusNetwork.routes.filter((route) => route.id === '12');

    const snapshot = buildLiveSnapshot({
      ...inputs,
      networkIndex: indexNetwork({ ...campusNetwork, routes }),
    });

    const records = Object.values(snapshot).flat();
    expect(listUnique(records.map((record) => record.routeId))).toEqual(['12']);
  });
});
