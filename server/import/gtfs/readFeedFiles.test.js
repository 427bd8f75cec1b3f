import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import yazl from 'yazl';

import { readFeedFiles } from './readFeedFiles.js';
import { setUpTemporaryFiles } from '../../../test/server/temporaryFiles.js';

const MEGABYTE_BYTES = 1024 * 1024;
const FILE_NAMES = ['stops.txt', 'trips.txt'];
const { writeDirectory, writeTemporaryFile } = setUpTemporaryFiles();

function buildZip(files) {
  const zipFile = new yazl.ZipFile();
  for (const [name, contents] of Object.entries(files)) {
    zipFile.addBuffer(Buffer.from(contents), name);
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}

async function readZip(bytes) {
  const files = await readFeedFiles(await writeTemporaryFile('feed.zip', bytes), FILE_NAMES);
  return Object.fromEntries([...files].map(([name, contents]) => [name, String(contents)]));
}

test.each([
  ['at its root', { 'stops.txt': 'a', 'notes.txt': 'b' }],
  ['in one directory', { 'gtfs/stops.txt': 'a' }],
  ['beside macOS metadata', { 'gtfs/stops.txt': 'a', '__MACOSX/gtfs/._stops.txt': 'b' }],
])('reads a zip with the feed %s', async (_, files) => {
  expect(await readZip(await buildZip(files))).toEqual({ 'stops.txt': 'a' });
});

test('refuses a zip with two feeds', async () => {
  const bytes = await buildZip({ 'old/stops.txt': 'a', 'new/stops.txt': 'b' });

  await expect(readZip(bytes)).rejects.toThrow('has GTFS files in more than one directory');
});

test('refuses a file that is not a zip', async () => {
  await expect(readZip('stop_id')).rejects.toThrow('is neither a directory nor a valid zip file');
});

test('names a path that does not exist', async () => {
  await expect(readFeedFiles('absent', FILE_NAMES)).rejects.toThrow('absent: does not exist');
});

test('refuses a zip over 16 MB', async () => {
  await expect(readZip(Buffer.alloc(16 * MEGABYTE_BYTES + 1))).rejects.toThrow(
    'size limit of 16 MB'
  );
});

test('refuses a small zip that unzips to over 32 MB', async () => {
  const bytes = await buildZip({ 'stops.txt': Buffer.alloc(32 * MEGABYTE_BYTES + 1) });

  await expect(readZip(bytes)).rejects.toThrow('unzipped size limit of 32 MB');
});

test('refuses a zip entry that is larger than it declares', async () => {
  const bytes = await buildZip({ 'stops.txt': Buffer.alloc(MEGABYTE_BYTES) });
  const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(100, uncompressedSizeOffset);

  await expect(readZip(bytes)).rejects.toThrow('too many bytes');
});

test('refuses a directory with over 32 MB of feed files', async () => {
  const directory = await writeDirectory({ 'stops.txt': '', 'trips.txt': '' });
  for (const name of FILE_NAMES) await truncate(join(directory, name), 17 * MEGABYTE_BYTES);

  await expect(readFeedFiles(directory, FILE_NAMES)).rejects.toThrow('limit of 32 MB');
});
