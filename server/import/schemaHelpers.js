import { z } from 'zod';

/** Fails a zod transform. `value` is the part of the cell to quote, by default all of it. */
export function rejectValue(context, message, value) {
  context.addIssue({ code: 'custom', message, params: { value } });
  return z.NEVER;
}

/**
 * Returns a check for a zod object that `endColumn` is after `startColumn`. It runs whenever both
 * cells are valid and filled, even if other cells fail, so that one import reports every problem.
 */
export function createRangeCheck({ startColumn, endColumn, allowsEqual = false }) {
  const columns = [startColumn, endColumn];
  const isOrdered = ({ [startColumn]: start, [endColumn]: end }) =>
    allowsEqual ? start <= end : start < end;
  return z.refine(isOrdered, {
    path: [endColumn],
    error: `${allowsEqual ? 'is before' : 'is not after'} ${startColumn}`,
    when: ({ value, issues }) =>
      columns.every((column) => value[column] !== null) &&
      !issues.some(({ path }) => columns.includes(path[0])),
  });
}

/** Accepts one of the lower-case `values`, in any case and character width. */
export function createEnumSchema(values) {
  return z
    .string()
    .normalize('NFKC')
    .toLowerCase()
    .pipe(z.enum(values, `is not one of ${values.join(', ')}`));
}
