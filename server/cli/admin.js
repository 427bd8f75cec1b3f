import { Command } from 'commander';

import { reportFatalError } from '../OperatorError.js';
import { contentCommands } from './commands/content.js';
import { summarizeDiagnosticsCommand } from './commands/diagnostics.js';
import { importGtfsCommand } from './commands/importGtfs.js';
import { migrateCommand } from './commands/migrate.js';
import { vehicleCommands } from './commands/vehicles.js';

const COMMANDS = [
  migrateCommand,
  importGtfsCommand,
  ...vehicleCommands,
  ...contentCommands,
  summarizeDiagnosticsCommand,
];

const program = new Command('admin').description('Manage the database at DATABASE_URL.');
for (const command of COMMANDS) program.addCommand(command.showHelpAfterError());

await program.parseAsync().catch(reportFatalError);
