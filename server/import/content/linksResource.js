import { z } from 'zod';

import { lineSchema } from './textSchemas.js';
import { listLinkRows, replaceLinkRows } from '../../db/links.js';
import { createEnumSchema } from '../schemaHelpers.js';

const MAX_URL_LENGTH = 2000;
// Mirrors the url_is_https constraint: a domain name, with no user name or password.
const HTTPS_URL_PATTERN = /^https:\/\/([a-z\d-]+\.)+[a-z][a-z\d-]+(:\d{1,5})?([/?#]\S*)?$/i;

const urlSchema = z
  .string()
  // Spreadsheets capitalise the first letter of a cell.
  .overwrite((url) => url.replace(/^https:/i, 'https:'))
  .max(MAX_URL_LENGTH, { error: `is longer than ${MAX_URL_LENGTH} characters`, abort: true })
  .refine(
    (url) => HTTPS_URL_PATTERN.test(url) && !/\p{Cc}/u.test(url) && URL.canParse(url),
    'is not an https address, such as https://www.mtr.com.hk'
  );

const schema = z.object({
  title: lineSchema,
  description: lineSchema.default(''),
  url: urlSchema,
  order: z
    .string()
    .normalize('NFKC')
    .regex(/^\d{1,4}(\.0+)?$/, 'is not a whole number from 0 to 9999')
    .transform(Number)
    .default(null),
  icon: createEnumSchema(['train', 'bus', 'shuttle', 'weather', 'link']).default('link'),
  titleZh: lineSchema.default(''),
  descriptionZh: lineSchema.default(''),
});

function completeRow(link, rowIndex) {
  return { ...link, order: link.order ?? rowIndex + 1 };
}

export const linksResource = {
  name: 'links',
  keyColumns: ['title'],
  loadFormat: async () => ({ schema, completeRow }),
  listRows: listLinkRows,
  replaceRows: replaceLinkRows,
  describeRow: (link) => link.title,
};
