import * as v from 'valibot';

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const dateSchema = v.pipe(v.string(), v.isoDate());

/** Text by language, then by the field that it translates. */
export const translationsSchema = v.optional(
  v.record(v.string(), v.record(v.string(), v.nullable(v.string()))),
  {}
);
