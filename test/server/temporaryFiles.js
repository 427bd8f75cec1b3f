import { afterAll, beforeAll } from '@jest/globals';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Returns functions that write temporary files, and registers Jest hooks that delete them. */
export function setUpTemporaryFiles() {
  let rootDirectory;

  /** Writes `files`, contents by file name, to a new directory and returns its path. */
  async function writeDirectory(files) {
    const directory = await mkdtemp(join(rootDirectory, 'files-'));
    for (const [name, contents] of Object.entries(files)) {
      await writeFile(join(directory, name), contents);
    }
    return directory;
  }

  async function writeTemporaryFile(fileName, contents) {
    return join(await writeDirectory({ [fileName]: contents }), fileName);
  }

  beforeAll(async () => {
    rootDirectory = await mkdtemp(join(tmpdir(), 'yau-lok-'));
  });
  afterAll(() => rm(rootDirectory, { recursive: true }));

  return { writeDirectory, writeTemporaryFile };
}
