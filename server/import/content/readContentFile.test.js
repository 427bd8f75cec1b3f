import { readContentFile } from './readContentFile.js';
import { shuttlesResource } from './shuttlesResource.js';
import { SHUTTLES_HEADER } from '../../../test/server/contentFiles.js';
import { setUpTemporaryFiles } from '../../../test/server/temporaryFiles.js';

const HEADER = `${SHUTTLES_HEADER},nameZh`;
const ROWS =
  'campus,To HKUST,Hang Hau,weekday,08:30 08:35,,往科大\nstaff,To HKUST,Sha Tin,saturday,07:35,Mornings,\n';
const CLEAN_CSV = `${HEADER}\n${ROWS}`;
const { writeDirectory, writeTemporaryFile } = setUpTemporaryFiles();

async function readPath(path) {
  return readContentFile(path, await shuttlesResource.loadFormat(), shuttlesResource.keyColumns);
}

async function readCsv(contents) {
  return readPath(await writeTemporaryFile('input.csv', contents));
}

test.each([
  ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
  ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
  ['semicolons, and commas between times', CLEAN_CSV.replaceAll(',', ';').replace('30 ', '30,')],
  ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
  ['quotes around every cell', CLEAN_CSV.replace(/[^,\n]+/g, '"$&"')],
  [
    'other header case and spacing',
    `Kind, NAME ,Origin,Day Type,Departures,hours_text,Name (zh)\n${ROWS}`,
  ],
  ['a title row', `Shuttles, spring term\n\n${CLEAN_CSV}`],
  ["a title that is a column's name", `Departures\n${CLEAN_CSV}`],
  ['empty rows', CLEAN_CSV.replaceAll('\n', '\n,,,,,,\n\n')],
  ['trailing empty columns', CLEAN_CSV.replaceAll('\n', ',,\n')],
  ['capitalised values', CLEAN_CSV.replace('campus', 'Campus').replace('weekday', 'WEEKDAY')],
  ['full-width letters in a value', CLEAN_CSV.replace('staff', 'ｓｔａｆｆ')],
])("a file with %s gives the clean file's result", async (_, csv) => {
  expect(await readCsv(csv)).toEqual(await readCsv(CLEAN_CSV));
});

test('lists every invalid cell by its row in the spreadsheet', async () => {
  const lines = [
    'Spring term',
    `${SHUTTLES_HEADER},validFrom,validUntil`,
    'campus,To HKUST,Hang Hau,weekday,"08:30\n08:35"',
    '',
    'student,,Hang Hau,weekday,08:30 8:75,,2027-05-01,2027-02-01',
    'staff,To HKUST,Sha Tin,weekday,07:35,,1/2/2027',
    'campus,To HKUST,Hang Hau,weekday,09:00',
  ];

  const error = await readCsv(lines.join('\n')).catch((reason) => reason);

  expect(error.message.replace(/^.*input\.csv, /gm, '').split('\n')).toEqual([
    'row 5, column kind: "student" is not one of campus, staff',
    'row 5, column name: is empty',
    'row 5, column departures: "8:75" is not a time from 00:00 to 27:59, such as 08:15',
    'row 5, column validUntil: "2027-02-01" is before validFrom',
    `row 6, column validFrom: "1/2/2027" is ambiguous. Type '2027-02-01 or '2027-01-02, with the apostrophe.`,
    'row 7: has the same kind, name, origin, dayType, validFrom as row 3',
  ]);
});

test.each([
  ['a missing column', 'kind,name,origin,dayType', 'column departures: is missing'],
  ['a repeated column', `${HEADER},Name`, 'column name: appears more than once'],
  ['no header', ROWS, 'has no header row'],
  ['unquoted commas', `${SHUTTLES_HEADER}\ncampus,A,B,weekday,8:15,8:20,Daily`, 'no header'],
  ['an unclosed quote', CLEAN_CSV.replace('Hang', '"Hang'), 'row 2: has an unclosed'],
  ['a control character', CLEAN_CSV.replace('Hang', '\x1B'), 'contains a control character'],
  ['a long name', CLEAN_CSV.replace('Hang', 'a'.repeat(200)), 'is longer than 200 characters'],
  ['Big5 text', Buffer.from(CLEAN_CSV.replace('往科大', '\xA9\xB9'), 'latin1'), 'is not UTF-8'],
  ['Chinese saved as question marks', CLEAN_CSV.replace('往科大', '???'), 'has lost its Chinese'],
  ['UTF-16 text', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le'), 'is not UTF-8'],
  ['over 1 MB', 'a'.repeat(1024 * 1024 + 1), 'exceeds the size limit of 1 MB'],
  ['over 10,000 lines', 'a\n'.repeat(10_001), 'exceeds the limit of 10000 lines'],
  ['a very long row', ','.repeat(100_000), 'exceeds the limit of 20000 characters'],
])('refuses a file with %s', async (_, contents, message) => {
  await expect(readCsv(contents)).rejects.toThrow(message);
});

test('refuses a directory', async () => {
  await expect(readPath(await writeDirectory({}))).rejects.toThrow('is not a regular file');
});

test('warns of a column that it ignores', async () => {
  const { warnings } = await readCsv(`${HEADER},validUntill\n${ROWS}`);

  expect(warnings).toEqual(['Ignored the unknown column "validUntill".']);
});
