import { Command } from 'commander';
import { writeFile } from 'node:fs/promises';

import { OperatorError } from '../../OperatorError.js';
import { exportContent } from '../../import/content/exportContent.js';
import { formatReport } from '../../import/content/formatReport.js';
import { importContent } from '../../import/content/importContent.js';
import { CONTENT_RESOURCES } from '../../import/content/resources.js';
import { withDatabase } from '../withDatabase.js';

function createImportCommand(resource) {
  return new Command(`import-${resource.name}`)
    .description(`replace the published ${resource.name} with the rows of a CSV file`)
    .argument('<csv>', 'file to read')
    .option('--dry-run', 'print the changes without publishing them')
    .option('--clear', `accept a file with no rows, which removes all ${resource.name}`)
    .action(async (path, { dryRun: isDryRun, clear: allowsEmpty }) => {
      const result = await withDatabase((pool) =>
        importContent({ pool, resource, path, nowMs: Date.now(), isDryRun, allowsEmpty })
      );
      console.log(formatReport({ resource, isDryRun, ...result }));
    });
}

function createExportCommand(resource) {
  return new Command(`export-${resource.name}`)
    .description(`write the published ${resource.name} as CSV`)
    .argument('[csv]', 'file to create (default: standard output)')
    .option('--force', 'overwrite an existing file')
    .action(async (path, { force: allowsOverwrite }) => {
      const csv = await withDatabase((pool) => exportContent(pool, resource));
      if (path) await writeExport(path, csv, allowsOverwrite);
      else process.stdout.write(csv);
    });
}

async function writeExport(path, csv, allowsOverwrite) {
  try {
    await writeFile(path, csv, { flag: allowsOverwrite ? 'w' : 'wx' });
  } catch (error) {
    throw new OperatorError(
      error.code === 'EEXIST'
        ? `${path} already exists. To overwrite it, add --force.`
        : `Cannot write ${path}: ${error.message}`
    );
  }
  console.log(`Wrote ${path}.`);
}

export const contentCommands = CONTENT_RESOURCES.flatMap((resource) => [
  createImportCommand(resource),
  createExportCommand(resource),
]);
