import { getTimetableStatus } from '@yau-lok/domain';
import { Command } from 'commander';

import { replaceNetwork } from '../../db/network.js';
import { withTransaction } from '../../db/pool.js';
import { readGtfsFeed } from '../../import/gtfs/readGtfsFeed.js';
import { withDatabase } from '../withDatabase.js';

async function importGtfs(path) {
  const network = await readGtfsFeed(path);
  await withDatabase((pool) => withTransaction(pool, (client) => replaceNetwork(client, network)));

  const { routes, stops, timetables } = network;
  const { schedules, startDate, endDate } = timetables;
  const bandCount = schedules.flatMap((schedule) => schedule.headwayBands).length;
  console.log(
    `Imported ${routes.length} routes, ${stops.length} stops, ${schedules.length} trips and ` +
      `${bandCount} headway bands, valid from ${startDate} to ${endDate}.`
  );
  const status = getTimetableStatus(timetables, Date.now());
  if (status !== 'valid') {
    console.warn(
      `Warning: The calendar ${status === 'expired' ? 'ended' : 'ends'} on ${endDate}. ` +
        'Riders get no scheduled times after that date. Import a feed with a later end_date.'
    );
  }
}

export const importGtfsCommand = new Command('import-gtfs')
  .description('replace the routes, stops and timetables with a GTFS feed')
  .argument('<path>', 'GTFS directory or zip file')
  .action(importGtfs);
