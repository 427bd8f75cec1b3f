import { Command, InvalidArgumentError } from 'commander';

import { DIAGNOSTICS_RETENTION_DAYS, summarizeDiagnostics } from '../../db/diagnostics.js';
import { withDatabase } from '../withDatabase.js';

const DEFAULT_DAY_COUNT = 30;

function parseDayCount(text) {
  const dayCount = Number(text);
  if (Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= DIAGNOSTICS_RETENTION_DAYS) {
    return dayCount;
  }
  throw new InvalidArgumentError(`Expected an integer from 1 to ${DIAGNOSTICS_RETENTION_DAYS}.`);
}

export const summarizeDiagnosticsCommand = new Command('summarize-diagnostics')
  .description('print the totals of anonymous diagnostic events')
  .option('--days <count>', 'number of days to include', parseDayCount, DEFAULT_DAY_COUNT)
  .action(async ({ days: dayCount }) => {
    const totals = await withDatabase((pool) => summarizeDiagnostics(pool, dayCount, Date.now()));
    const eventCount = totals.reduce((sum, total) => sum + total.eventCount, 0);
    console.log(`Diagnostic events in the last ${dayCount} day(s): ${eventCount}`);
    if (eventCount > 0) console.table(totals);
  });
