import { insertRows } from './insertRows.js';
import { nestTranslations } from './nestTranslations.js';

/** Returns every alert with the flat fields of its CSV row, plus `id`. */
export async function listAlertRows(db) {
  const { rows } = await db.query(`
    SELECT id, title, description, starts_at AS "startsAt", ends_at AS "endsAt",
      route_ids AS "routeIds", title_zh AS "titleZh", description_zh AS "descriptionZh"
    FROM service_alerts ORDER BY starts_at, title, route_ids`);
  return rows.map((row) => ({
    ...row,
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
  }));
}

/** Returns every ServiceAlert record, including those that have ended or not yet started. */
export async function listAlerts(db) {
  return (await listAlertRows(db)).map(nestTranslations);
}

/** `client` must be in a transaction. */
export async function replaceAlertRows(client, rows) {
  await client.query('DELETE FROM service_alerts');
  await insertRows(client, 'service_alerts', rows);
}
