import { DAY_MS, getUtcDate } from '@yau-lok/domain';

export const DIAGNOSTICS_RETENTION_DAYS = 90;
// Any client can invent versions. Past this many in a day, new ones count as "other".
const MAX_APP_VERSIONS_PER_DAY = 20;

/** Adds one to the count of `event` on the UTC date of `nowMs`. */
export async function countDiagnosticEvent(db, { name, detail, platform, appVersion }, nowMs) {
  await db.query(
    `INSERT INTO diagnostic_counts (utc_date, name, detail, platform, app_version, event_count)
     SELECT $1::date, $2, $3, $4,
       CASE WHEN count(DISTINCT app_version) < $6 OR bool_or(app_version = $5) THEN $5 ELSE 'other' END,
       1
     FROM diagnostic_counts WHERE utc_date = $1::date
     ON CONFLICT ON CONSTRAINT diagnostic_counts_pkey
     DO UPDATE SET event_count = diagnostic_counts.event_count + 1`,
    [getUtcDate(nowMs), name, detail, platform, appVersion, MAX_APP_VERSIONS_PER_DAY]
  );
}

/** Returns the totals of the last `dayCount` UTC dates, including that of `nowMs`. */
export async function summarizeDiagnostics(db, dayCount, nowMs) {
  const { rows } = await db.query(
    `SELECT name, detail, platform, app_version AS "appVersion",
       sum(event_count)::double precision AS "eventCount"
     FROM diagnostic_counts WHERE utc_date > $1
     GROUP BY name, detail, platform, app_version
     ORDER BY name, detail, platform, app_version`,
    [getUtcDate(nowMs - dayCount * DAY_MS)]
  );
  return rows;
}

export async function pruneDiagnostics(db, nowMs) {
  await db.query('DELETE FROM diagnostic_counts WHERE utc_date <= $1', [
    getUtcDate(nowMs - DIAGNOSTICS_RETENTION_DAYS * DAY_MS),
  ]);
}
