import { on } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import yauzl from 'yauzl';

import { listUnique } from '../../collections.js';
import { ImportError } from '../ImportError.js';
import { assertSizeLimit, getFileSizeBytes, readInputFile, statInputPath } from '../inputFiles.js';

const MAX_ZIP_MEGABYTES = 16;
const MAX_UNZIPPED_MEGABYTES = 32;

/** Returns a Map from file name to bytes, for those of `fileNames` in the directory or zip. */
export async function readFeedFiles(path, fileNames) {
  const stats = await statInputPath(path);
  if (stats.isDirectory()) return readEntries(path, await listDirectoryEntries(path, fileNames));

  const zipBytes = await readInputFile(path, MAX_ZIP_MEGABYTES);
  try {
    return await readEntries(path, await listZipEntries(path, zipBytes, fileNames));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    const cause = `is neither a directory nor a valid zip file (${error.message})`;
    throw new ImportError([{ fileName: path, cause }]);
  }
}

// The limit applies before any entry is inflated. yauzl fails an entry that exceeds its declared size.
async function readEntries(path, entries) {
  assertSizeLimit({
    fileName: path,
    sizeBytes: entries.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
    limitMegabytes: MAX_UNZIPPED_MEGABYTES,
    limitName: 'unzipped size',
  });
  const files = new Map();
  for (const { fileName, readBytes } of entries) files.set(fileName, await readBytes());
  return files;
}

async function listDirectoryEntries(directory, fileNames) {
  const presentFileNames = (await readdir(directory)).filter((name) => fileNames.includes(name));
  return Promise.all(
    presentFileNames.map(async (fileName) => {
      const path = join(directory, fileName);
      return { fileName, sizeBytes: await getFileSizeBytes(path), readBytes: () => readFile(path) };
    })
  );
}

async function listZipEntries(path, zipBytes, fileNames) {
  const zipFile = await promisify(yauzl.fromBuffer)(zipBytes);
  const openReadStream = promisify(zipFile.openReadStream.bind(zipFile));
  const entries = [];
  for await (const [entry] of on(zipFile, 'entry', { close: ['end'] })) {
    const { dir: directory, base: fileName } = posix.parse(entry.fileName);
    if (!fileNames.includes(fileName)) continue;
    const readBytes = async () => buffer(await openReadStream(entry));
    entries.push({ directory, fileName, sizeBytes: entry.uncompressedSize, readBytes });
  }
  if (listUnique(entries.map(({ directory }) => directory)).length > 1) {
    throw new ImportError([{ fileName: path, cause: 'has GTFS files in more than one directory' }]);
  }
  return entries;
}
