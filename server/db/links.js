import { insertRows } from './insertRows.js';
import { nestTranslations } from './nestTranslations.js';

/** Returns every link with the flat fields of its CSV row, plus `id`. */
export async function listLinkRows(db) {
  const { rows } = await db.query(`
    SELECT id, title, description, url, sort_order AS "order", icon,
      title_zh AS "titleZh", description_zh AS "descriptionZh"
    FROM transport_links ORDER BY sort_order, title`);
  return rows;
}

/** Returns every TransportLink record, in display order. */
export async function listLinks(db) {
  return (await listLinkRows(db)).map(nestTranslations);
}

/** `client` must be in a transaction. */
export async function replaceLinkRows(client, rows) {
  const tableRows = rows.map(({ order, ...link }) => ({ ...link, sortOrder: order }));
  await client.query('DELETE FROM transport_links');
  await insertRows(client, 'transport_links', tableRows);
}
