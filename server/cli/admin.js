import { Command } from 'commander';

import { reportFatalError } from '../OperatorError.js';
import { migrateCommand } from './commands/migrate.js';

const COMMANDS = [migrateCommand];

const program = new Command('admin').description('Manage the database at DATABASE_URL.');
for (const command of COMMANDS) program.addCommand(command);

await program.parseAsync().catch(reportFatalError);
