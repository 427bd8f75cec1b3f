import { SECOND_MS } from '@yau-lok/domain';
import { createWriteStream } from 'node:fs';
import { resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { formatForecasts } from './formatForecasts.js';
import { readReportFile } from './readReportFile.js';
import { replayReports } from './replayReports.js';
import { OperatorError } from '../OperatorError.js';
import { groupBy } from '../collections.js';
import { readGtfsFeed } from '../import/gtfs/readGtfsFeed.js';
import { quoteValue } from '../import/validateRow.js';

const PROGRESS_STEP_PERCENT = 10;
const OUTPUT_BUFFER_BYTES = 1024 * 1024;

async function readReports(reportPaths, log) {
  const reportsByFile = [];
  for (const path of reportPaths) {
    reportsByFile.push(await readReportFile(path));
    log(`Read ${reportsByFile.at(-1).length} reports from ${path}`);
  }
  return reportsByFile.flat();
}

function checkRouteIds(network, reports, log) {
  const reportsByRouteId = groupBy(reports, ({ routeId }) => routeId);
  const routeIds = network.routes.map(({ id }) => id);
  if (!routeIds.some((routeId) => reportsByRouteId.has(routeId))) {
    throw new OperatorError(`No report has a routeId of the feed (${routeIds.join(', ')}).`);
  }
  for (const [routeId, { length }] of reportsByRouteId) {
    if (routeId === null || routeIds.includes(routeId)) continue;
    log(`Discarding ${length} reports: routeId ${quoteValue(routeId)} is not in the feed`);
  }
}

function* logProgress(steps, totalReportCount, log) {
  const startMs = performance.now();
  let loggedPercent = 0;
  let estimateCount = 0;
  for (const step of steps) {
    yield step;
    for (const { estimates } of step.forecasts) estimateCount += estimates.length;
    const percent = Math.floor((100 * step.reportCount) / totalReportCount);
    if (percent < loggedPercent + PROGRESS_STEP_PERCENT) continue;
    loggedPercent = percent;
    log(`${percent}% replayed, at ${new Date(step.forecastAtMs).toISOString()}`);
  }
  const seconds = ((performance.now() - startMs) / SECOND_MS).toFixed(1);
  log(`Replayed ${totalReportCount} reports and wrote ${estimateCount} estimates in ${seconds} s`);
}

/** Writes the forecasts for the reports in `reportPaths` to `outputPath`, as CSV. */
export async function runReplay({ gtfsPath, reportPaths, fromMs, outputPath, log }) {
  if (reportPaths.some((path) => resolve(path) === resolve(outputPath))) {
    throw new OperatorError(`--output ${outputPath} would overwrite a report file.`);
  }
  const network = await readGtfsFeed(gtfsPath);
  const reports = await readReports(reportPaths, log);
  checkRouteIds(network, reports, log);
  const steps = logProgress(replayReports({ network, reports, fromMs }), reports.length, log);
  try {
    const output = createWriteStream(outputPath, { highWaterMark: OUTPUT_BUFFER_BYTES });
    await pipeline(formatForecasts(network, steps), output);
  } catch (error) {
    if (!error.syscall) throw error;
    throw new OperatorError(`--output ${outputPath} cannot be written (${error.code}).`);
  }
}
