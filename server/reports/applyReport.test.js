import { applyReport } from './applyReport.js';
import { campusNetwork } from '../../test/server/campus.js';
import { driveVehicle } from '../../test/server/liveScenario.js';
import { indexNetwork } from '../tracking/networkIndex.js';

const networkIndex = indexNetwork(campusNetwork);
const reports = driveVehicle('A', '11M_0', { '10:00': 0, '10:02': 1000 });

function getNextState(state, report) {
  return applyReport({ networkIndex, state, otherStates: [], report }).state;
}

test('a repeated report returns the same state object', () => {
  const state = reports.reduce(getNextState, null);

  expect(getNextState(state, reports.at(-1))).toBe(state);
});

test('a discarded first report leaves no state', () => {
  expect(getNextState(null, { ...reports[0], routeId: 'unknown' })).toBeNull();
});

test('a state with a claim is unchanged by JSON serialization', () => {
  const state = reports.reduce(getNextState, null);

  expect(state.claims).toHaveLength(1);
  expect(JSON.parse(JSON.stringify(state))).toEqual(state);
});
