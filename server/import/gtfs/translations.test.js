import { campusNetwork } from '../../../test/server/campus.js';
import { setUpFeedReader } from '../../../test/server/gtfsFeeds.js';

const readFeed = setUpFeedReader();

function readStopTranslations(...lines) {
  return readFeed({
    translations: [
      'table_name,field_name,language,translation,record_id,field_value',
      ...lines.map((line) => `stops,stop_name,${line}`),
    ],
  });
}

test.each([
  ['by record_id', ['zh-Hant,甲,A,']],
  ['by field_value', ['zh-Hant,甲,,Alpha']],
  ['by record_id in preference to field_value', ['zh-Hant,甲,A,', 'zh-Hant,乙,,Alpha']],
  ['from the language zh-HK', ['zh-HK,甲,A,']],
])('translates only the matching stop %s', async (_, lines) => {
  const { stops } = await readStopTranslations(...lines);

  expect(stops.map((stop) => stop.translations)).toEqual([{ 'zh-Hant': { name: '甲' } }, {}, {}]);
});

test("a headsign taken from the last stop has that stop's translation", async () => {
  const { routes } = await readStopTranslations('zh-Hant,丙,C,');

  expect(routes[0].directions[0].translations).toEqual({ 'zh-Hant': { headsign: '丙' } });
});

test('every campus route, direction and stop has Chinese text', () => {
  const { routes, stops } = campusNetwork;
  const records = [...routes, ...routes.flatMap((route) => route.directions), ...stops];

  expect(records.filter((record) => !record.translations['zh-Hant'])).toEqual([]);
});
