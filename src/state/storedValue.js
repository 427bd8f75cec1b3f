import * as v from 'valibot';

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.pipe(v.number(), v.integer(), v.minValue(1)), data: v.unknown() })
);

// A format starts at version 1, and `migrations[n - 1]` converts the data of version n to n + 1.
function getFormatVersion({ migrations = [] }) {
  return migrations.length + 1;
}

function migrateData({ migrations = [] }, { version, data }) {
  return migrations.slice(version - 1).reduce((current, migrate) => migrate(current), data);
}

export function serializeValue(format, value) {
  return JSON.stringify({ version: getFormatVersion(format), data: value });
}

/**
 * Returns the readable part of stored `text`: the valid records of a list, or else the default.
 * `isComplete` is false when anything was left out.
 */
export function deserializeValue(format, text) {
  const { schema, defaultValue } = format;
  const envelope = v.safeParse(envelopeSchema, text);
  if (!envelope.success) return { value: defaultValue, isComplete: false };

  const data = migrateData(format, envelope.output);
  const result = v.safeParse(schema, data);
  if (result.success) return { value: result.output, isComplete: true };

  const isList = schema.type === 'array' && Array.isArray(data);
  if (!isList) return { value: defaultValue, isComplete: false };
  const validRecords = data.filter((record) => v.is(schema.item, record));
  return { value: v.parse(schema, validRecords), isComplete: false };
}
