import { addSortOrder, insertRows } from './insertRows.js';
import { nestTranslations } from './nestTranslations.js';

/** Returns every shuttle service with the flat fields of its CSV row, plus `id` and `updatedAt`. */
export async function listShuttleRows(db) {
  // An SQL edit can leave the departures unsorted.
  const { rows } = await db.query(`
    SELECT id, kind, name, origin, day_type AS "dayType",
      ARRAY(SELECT DISTINCT unnest(departures)::text ORDER BY 1) AS departures,
      hours_text AS "hoursText", updated_at AS "updatedAt",
      to_char(valid_from, 'YYYY-MM-DD') AS "validFrom",
      to_char(valid_until, 'YYYY-MM-DD') AS "validUntil",
      name_zh AS "nameZh", origin_zh AS "originZh", hours_text_zh AS "hoursTextZh"
    FROM shuttle_services ORDER BY sort_order NULLS LAST, origin, name, id`);
  return rows.map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
}

/** Returns every ShuttleService record. */
export async function listShuttles(db) {
  return (await listShuttleRows(db)).map(nestTranslations);
}

/** `client` must be in a transaction. */
export async function replaceShuttleRows(client, rows) {
  await client.query('DELETE FROM shuttle_services');
  await insertRows(client, 'shuttle_services', addSortOrder(rows));
}
