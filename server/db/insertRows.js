import pg from 'pg';

function toSnakeCase(field) {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function toSnakeCaseKeys(row) {
  return Object.fromEntries(
    Object.entries(row).map(([field, value]) => [toSnakeCase(field), value])
  );
}

/** Inserts `rows` with one statement. A field such as `dayType` goes to the column `day_type`. */
export async function insertRows(client, tableName, rows) {
  if (rows.length === 0) return;
  const table = pg.escapeIdentifier(tableName);
  const records = rows.map(toSnakeCaseKeys);
  const columns = Object.keys(records[0]).map(pg.escapeIdentifier).join(', ');
  await client.query(
    `INSERT INTO ${table} (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`,
    [JSON.stringify(records)]
  );
}

/** Records the order of `rows` in the field `sortOrder`. */
export function addSortOrder(rows) {
  return rows.map((row, sortOrder) => ({ ...row, sortOrder }));
}
