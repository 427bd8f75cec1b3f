import { Command, InvalidArgumentError } from 'commander';
import { z } from 'zod';

import { reportFatalError } from '../OperatorError.js';
import { runReplay } from '../replay/runReplay.js';

function parseTimeMs(value) {
  if (!z.iso.datetime({ offset: true }).safeParse(value).success) {
    throw new InvalidArgumentError('Expected an ISO 8601 time such as 2027-01-11T08:00:00+08:00.');
  }
  return Date.parse(value);
}

const program = new Command('replay')
  .description('Write the forecasts that the server would make from recorded vehicle reports.')
  .requiredOption('--gtfs <path>', 'GTFS directory or zip file')
  .requiredOption('--from <time>', 'first forecast time; earlier reports are history', parseTimeMs)
  .requiredOption('--output <csv>', 'file to write')
  .argument('<reports...>', 'CSV files with vehicleId, routeId, reportedAt, lat, lon and heading')
  .action((reportPaths, { gtfs, from, output }) =>
    runReplay({ gtfsPath: gtfs, reportPaths, fromMs: from, outputPath: output, log: console.error })
  );

await program.parseAsync().catch(reportFatalError);
