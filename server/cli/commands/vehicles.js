import { Command } from 'commander';
import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';

import { OperatorError } from '../../OperatorError.js';
import { readNetwork } from '../../db/network.js';
import { addVehicle, listVehicles, revokeVehicle } from '../../db/vehicles.js';
import { withDatabase } from '../withDatabase.js';

// ":" is reserved for the ids of vehicles from a GTFS-Realtime feed.
const VEHICLE_ID_PATTERN = /^[\w.-]{1,40}$/;

async function assertRouteExists(pool, routeId) {
  const network = await readNetwork(pool);
  if (!network) throw new OperatorError('The database has no routes. Run import-gtfs first.');
  const routeIds = network.routes.map((route) => route.id);
  if (!routeIds.includes(routeId)) {
    throw new OperatorError(`--route is "${routeId}". Expected one of: ${routeIds.join(', ')}`);
  }
}

async function runAddVehicle(pool, { vehicleId, routeId }) {
  if (!VEHICLE_ID_PATTERN.test(vehicleId)) {
    throw new OperatorError(
      `vehicleId is "${vehicleId}". Expected 1 to 40 letters, digits, ".", "_" or "-".`
    );
  }
  await assertRouteExists(pool, routeId);
  const token = await addVehicle(pool, { vehicleId, routeId });
  if (!token) {
    throw new OperatorError(
      `Vehicle ${vehicleId} already has a token. To replace it, run revoke-vehicle first.`
    );
  }
  console.log(`Added vehicle ${vehicleId} on route ${routeId}. Its token is shown only once:`);
  console.log(token);
}

async function runRevokeVehicle(pool, vehicleId) {
  const isRegistered = await revokeVehicle(pool, vehicleId);
  if (!isRegistered) throw new OperatorError(`No vehicle has the id "${vehicleId}".`);
  console.log(`Revoked the token of vehicle ${vehicleId}.`);
}

function formatLastReport(date) {
  if (!date) return 'never';
  return `${date.toISOString()} (${formatDistanceToNowStrict(date, { addSuffix: true })})`;
}

async function runListVehicles(pool) {
  const vehicles = await listVehicles(pool);
  if (vehicles.length === 0) return console.log('No vehicles. Register one with add-vehicle.');
  console.table(
    vehicles.map(({ id, routeId, isRevoked, lastReportAt }) => ({
      vehicle: id,
      route: routeId,
      token: isRevoked ? 'revoked' : 'active',
      'last report': formatLastReport(lastReportAt),
    }))
  );
}

export const vehicleCommands = [
  new Command('add-vehicle')
    .description("register a vehicle, or a revoked one again, and print its tracker's token")
    .argument('<vehicleId>', 'an id that the API publishes, such as 11M-1')
    .requiredOption('--route <routeId>', 'the route that the vehicle serves')
    .action((vehicleId, { route: routeId }) =>
      withDatabase((pool) => runAddVehicle(pool, { vehicleId, routeId }))
    ),
  new Command('revoke-vehicle')
    .description("revoke a vehicle's token and remove its position")
    .argument('<vehicleId>')
    .action((vehicleId) => withDatabase((pool) => runRevokeVehicle(pool, vehicleId))),
  new Command('list-vehicles')
    .description('list the vehicles and when each last reported')
    .action(() => withDatabase(runListVehicles)),
];
