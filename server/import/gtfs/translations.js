import { groupBy } from '../../collections.js';

const TRANSLATED_COLUMNS = {
  stop_name: { tableName: 'stops', idColumn: 'stop_id' },
  route_long_name: { tableName: 'routes', idColumn: 'route_id' },
  trip_headsign: { tableName: 'trips', idColumn: 'trip_id' },
};

/**
 * Returns getTranslations(row, column, field), which gives the translations of `row[column]` as
 * { [language]: { [field]: text } }. A match by record_id overrides a match by field_value.
 */
export function createTranslationLookup(translationRows) {
  const groupByColumn = (matchColumn) =>
    groupBy(translationRows, (row) =>
      JSON.stringify([row.table_name, row.field_name, row[matchColumn]])
    );
  const rowsByRecordId = groupByColumn('record_id');
  const rowsByFieldValue = groupByColumn('field_value');

  return function getTranslations(row, column, field) {
    if (row[column] === undefined) return {};
    const { tableName, idColumn } = TRANSLATED_COLUMNS[column];
    const listMatches = (groups, value) =>
      groups.get(JSON.stringify([tableName, column, value])) ?? [];
    const matches = [
      ...listMatches(rowsByFieldValue, row[column]),
      ...listMatches(rowsByRecordId, row[idColumn]),
    ];
    return Object.fromEntries(
      matches.map(({ language, translation }) => [language, { [field]: translation }])
    );
  };
}
