import { stringify } from 'csv-stringify/sync';
import * as fc from 'fast-check';
import { readFile } from 'node:fs/promises';

import { alertsResource } from './alertsResource.js';
import { exportContent } from './exportContent.js';
import { linksResource } from './linksResource.js';
import { CONTENT_RESOURCES } from './resources.js';
import { shuttlesResource } from './shuttlesResource.js';
import { CONTENT_PATHS } from '../../../dev/paths.js';
import { SHUTTLES_HEADER, setUpContentImporter } from '../../../test/server/contentFiles.js';

const { importCsv, getPool } = setUpContentImporter();

async function reimportExport(resource) {
  const { changes } = await importCsv(resource, await exportContent(getPool(), resource));
  return [...new Set(changes.map((change) => change.type))];
}

test.each(CONTENT_RESOURCES)(
  'the export of the sample $name imports back unchanged',
  async (resource) => {
    await importCsv(resource, await readFile(CONTENT_PATHS[resource.name]));

    expect(await reimportExport(resource)).toEqual(['unchanged']);
  }
);

test('the export of an alert written with SQL imports back unchanged', async () => {
  await getPool().query(`
    INSERT INTO service_alerts (title, description, starts_at, ends_at, route_ids)
    VALUES ('=T8', E'One\\nTwo', '2027-07-20 06:00:12.345Z', '2027-07-21 06:00Z', '{12,11}')`);

  expect(await reimportExport(alertsResource)).toEqual(['unchanged']);
});

test('any printable title survives an export and an import', async () => {
  const character = fc.oneof(
    fc.constantFrom(...`'"=+-@,;\\01`),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 })
  );
  const title = fc.string({ unit: character, minLength: 1 }).filter((text) => !/\s/.test(text));
  const property = fc.asyncProperty(title, async (text) => {
    await importCsv(
      linksResource,
      stringify([
        ['title', 'url'],
        [`'${text}`, 'https://ferry.example'],
      ])
    );

    await reimportExport(linksResource);

    expect(await linksResource.listRows(getPool())).toMatchObject([{ title: text }]);
  });

  await fc.assert(property, { seed: 1, numRuns: 60 });
});

test('marks a formula, a lone time and a date as text', async () => {
  await importCsv(shuttlesResource, [
    `${SHUTTLES_HEADER},validFrom`,
    'campus,=1+1,"A;=2",weekday,8:15,,2027-02-01',
  ]);

  expect(await exportContent(getPool(), shuttlesResource)).toContain(
    `campus,'=1+1,"A;=2",weekday,'08:15,,'2027-02-01,`
  );
});

test('with nothing published, exports a byte order mark and the header as a template', async () => {
  expect(await exportContent(getPool(), linksResource)).toBe(
    '\uFEFFtitle,description,url,order,icon,titleZh,descriptionZh\n'
  );
});
