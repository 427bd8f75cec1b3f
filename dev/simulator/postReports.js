import { groupBy } from '../../server/collections.js';

async function postReport(apiUrl, token, { lat, lon, reportedAtMs, heading, accuracyMeters }) {
  const body = new URLSearchParams({
    id: token,
    lat,
    lon,
    timestamp: reportedAtMs,
    accuracy: accuracyMeters,
  });
  if (heading !== null) body.set('bearing', heading);
  const response = await fetch(`${apiUrl}/vehicle-reports`, { method: 'POST', body });
  const text = await response.text();
  if (!response.ok) throw new Error(`POST /vehicle-reports returned ${response.status}: ${text}`);
}

/**
 * Sends `reports` as trackers do, in the OsmAnd protocol. Those of one route are sent one at a time,
 * so that its vehicles claim their departures in time order.
 */
export async function postReports({ apiUrl, reports, tokensByVehicleId }) {
  async function postInOrder(routeReports) {
    for (const report of routeReports) {
      await postReport(apiUrl, tokensByVehicleId.get(report.vehicleId), report);
    }
  }

  await Promise.all([...groupBy(reports, (report) => report.routeId).values()].map(postInOrder));
}
