import { listAlerts } from '../db/alerts.js';
import { listLinks } from '../db/links.js';
import { readNetwork } from '../db/network.js';
import { listShuttles } from '../db/shuttles.js';
import { indexNetwork } from '../tracking/networkIndex.js';

const EMPTY_NETWORK = { routes: [], stops: [], timetables: null };

/** Reads the network and the editor's content, which change only with the data version. */
export async function readPublishedData(db) {
  const network = (await readNetwork(db)) ?? EMPTY_NETWORK;
  return {
    network,
    networkIndex: indexNetwork(network),
    shuttles: await listShuttles(db),
    links: await listLinks(db),
    alerts: await listAlerts(db),
  };
}
