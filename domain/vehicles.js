import { MINUTE_MS } from './campusTime.js';

/** Neither the server nor the app shows a vehicle whose last report is older than this. */
export const MAX_REPORT_AGE_MS = 10 * MINUTE_MS;
