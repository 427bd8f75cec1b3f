import { Command } from 'commander';

import { applyMigrations } from '../../db/migrations.js';
import { withDatabase } from '../withDatabase.js';

export const migrateCommand = new Command('migrate')
  .description('apply pending database migrations')
  .action(async () => {
    const names = await withDatabase(applyMigrations, { requiresMigrations: false });
    console.log(names.length > 0 ? `Applied ${names.join(', ')}.` : 'No pending migrations.');
  });
