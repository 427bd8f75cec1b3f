import { alertsResource } from './alertsResource.js';
import { linksResource } from './linksResource.js';
import { shuttlesResource } from './shuttlesResource.js';

/**
 * The sets that an editor imports and exports as CSV. Each resource has:
 *
 * - `name`: the plural noun in its commands.
 * - `keyColumns`: the columns that identify a row from one import to the next.
 * - `listRows(db)` and `replaceRows(client, rows)`: its storage.
 * - `describeRow(row)`: the row's label in the import report.
 * - `getRowWarning(row, nowMs)`, optional: a message if the row is valid but probably a mistake.
 * - `hasUpdatedAt`, optional: whether rows record when they last changed.
 * - `loadFormat(db)`, which resolves to its CSV format:
 *   - `schema`: a zod object that parses the cells, with the columns in export order.
 *   - `columnAliases`, optional: other lower-case headings that name a column.
 *   - `completeRow(row, rowIndex)`, optional: fills the defaults that depend on the row's index.
 *   - `formatRow(row)`, optional: converts values to the text that `schema` parses.
 */
export const CONTENT_RESOURCES = [shuttlesResource, linksResource, alertsResource];
