import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import * as fc from 'fast-check';

import { setUpContentImporter } from './contentFiles.js';
import { FREQUENCIES_HEADER, MINIMAL_TABLES, SHAPES_HEADER, setUpFeedReader } from './gtfsFeeds.js';
import { readNetwork, replaceNetwork } from '../../server/db/network.js';
import { withTransaction } from '../../server/db/pool.js';
import { ImportError } from '../../server/import/ImportError.js';
import { exportContent } from '../../server/import/content/exportContent.js';
import { CONTENT_RESOURCES } from '../../server/import/content/resources.js';

// A refused input does not count as a run, so each property also tries many invalid ones.
const RUN_OPTIONS = { seed: 1, numRuns: 50 };
const VALID_CONTENT = {
  shuttles: [
    'kind,name,origin,dayType,departures,hoursText,validFrom,validUntil,nameZh',
    'campus,To HKUST,Hang Hau,weekday,08:30,Mornings,2027-02-01,2027-05-31,往科大',
    'staff,To HKUST,Hang Hau,weekday,07:35,,,,',
  ],
  links: [
    'title,description,url,order,icon,titleZh',
    'A,Trains,https://a.example,1,train,港鐵',
    'B,,https://b.example,,,',
  ],
  alerts: [
    'title,description,startsAt,endsAt,routeIds,descriptionZh',
    'A,No service,2027-07-20 14:00,2027-07-21 06:00,11,暫停',
    'B,,2027-07-20 14:00,2027-07-21 06:00,11,',
  ],
};
const VALID_TABLES = {
  ...MINIMAL_TABLES,
  stops: [
    `${MINIMAL_TABLES.stops[0]},parent_station`,
    'A,Alpha,22.30,114.2,P',
    'P,Plaza,22.30,114.2,',
    ...MINIMAL_TABLES.stops.slice(2),
  ],
  trips: ['route_id,service_id,trip_id,shape_id,direction_id', 'R,weekday,T,S,0'],
  shapes: [SHAPES_HEADER, 'S,22.30,114.2,1', 'S,22.32,114.2,2', 'S,22.34,114.2,3'],
  frequencies: [FREQUENCIES_HEADER, 'T,08:00:00,09:00:00,600'],
  calendar_dates: ['service_id,date,exception_type', 'weekday,20270208,1'],
  fare_attributes: ['fare_id,price,currency_type', 'F,8.80,HKD'],
  attributions: ['organization_name,attribution_url', 'Operator,https://a.example'],
  translations: [
    'table_name,field_name,language,translation,record_id',
    'stops,stop_name,zh-Hant,乙,B',
  ],
};
const BOUNDARY_VALUES =
  `0 1 -1 90 1e-400 2147483648 A B __proto__ constructor ' '' = \\ {} \0 \u0085 \u180E
  00:00 27:59 47:59:59 00000101 99991231 2000-01-01T00:00 2099-12-31T27:59 https:a.example UTC`.split(
    /[ \n]+/
  );

const cellValue = fc.oneof(
  fc.constantFrom('', ...BOUNDARY_VALUES),
  fc.string(),
  fc.string({ unit: 'binary' })
);
const cellEdit = fc.record({ rowSeed: fc.nat(), columnSeed: fc.nat(), value: cellValue });
const { importCsv, getPool } = setUpContentImporter();
const readFeed = setUpFeedReader();

function applyCellEdit(lines, { rowSeed, columnSeed, value }) {
  const rowIndex = rowSeed % lines.length;
  const [cells] = parse(lines[rowIndex]);
  return lines.with(
    rowIndex,
    stringify([cells.with(columnSeed % cells.length, value)], { eof: false })
  );
}

function skipRefusedInput(error) {
  fc.pre(!(error instanceof ImportError));
  throw error;
}

test('a GTFS feed with any value in any cell is refused or stored exactly', async () => {
  const tableName = fc.constantFrom(...Object.keys(VALID_TABLES));
  const property = fc.asyncProperty(tableName, cellEdit, async (name, edit) => {
    const tables = { ...VALID_TABLES, [name]: applyCellEdit(VALID_TABLES[name], edit) };
    const network = await readFeed(tables).catch(skipRefusedInput);

    await withTransaction(getPool(), (client) => replaceNetwork(client, network));

    expect(await readNetwork(getPool())).toEqual(JSON.parse(JSON.stringify(network)));
  });

  await fc.assert(property, RUN_OPTIONS);
});

describe.each(CONTENT_RESOURCES)('$name', (resource) => {
  test('any value in any cell is refused, or survives an export and an import', async () => {
    const property = fc.asyncProperty(cellEdit, async (edit) => {
      await importCsv(resource, applyCellEdit(VALID_CONTENT[resource.name], edit)).catch(
        skipRefusedInput
      );

      const { changes } = await importCsv(resource, await exportContent(getPool(), resource));

      expect(changes.map((change) => change.type)).toEqual(['unchanged', 'unchanged']);
    });

    await fc.assert(property, RUN_OPTIONS);
  });

  test('arbitrary bytes below the header are refused with an ImportError', async () => {
    const header = Buffer.from(`${VALID_CONTENT[resource.name][0]}\n`);
    const csvSyntax = fc.string({ unit: fc.constantFrom(...'a1",;\t\r\n '), size: 'medium' });
    const body = fc.oneof(fc.uint8Array(), csvSyntax).map((value) => Buffer.from(value));
    const property = fc.asyncProperty(body, async (bytes) => {
      await expect(importCsv(resource, Buffer.concat([header, bytes]))).rejects.toThrow(
        ImportError
      );
    });

    await fc.assert(property, RUN_OPTIONS);
  });
});
