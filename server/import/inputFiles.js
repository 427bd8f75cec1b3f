import { access, constants, readFile, stat } from 'node:fs/promises';

import { ImportError } from './ImportError.js';

const MEGABYTE_BYTES = 1024 * 1024;

/** Returns the fs.Stats of `path`, or throws an ImportError when it cannot be read. */
export async function statInputPath(path) {
  try {
    await access(path, constants.R_OK);
    return await stat(path);
  } catch (error) {
    const cause = error.code === 'ENOENT' ? 'does not exist' : `cannot be read (${error.code})`;
    throw new ImportError([{ fileName: path, cause }]);
  }
}

/** Throws an ImportError unless `path` is a regular file: a pipe or device has no size to limit. */
export async function getFileSizeBytes(path) {
  const stats = await statInputPath(path);
  if (!stats.isFile()) throw new ImportError([{ fileName: path, cause: 'is not a regular file' }]);
  return stats.size;
}

export function assertSizeLimit({ fileName, sizeBytes, limitMegabytes, limitName = 'size' }) {
  if (sizeBytes <= limitMegabytes * MEGABYTE_BYTES) return;
  const cause = `exceeds the ${limitName} limit of ${limitMegabytes} MB (${sizeBytes} bytes)`;
  throw new ImportError([{ fileName, cause }]);
}

/** Returns the bytes at `path`. Throws an ImportError if it is unreadable or over the limit. */
export async function readInputFile(path, limitMegabytes) {
  assertSizeLimit({ fileName: path, sizeBytes: await getFileSizeBytes(path), limitMegabytes });
  return readFile(path);
}
