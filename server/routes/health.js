import { Router } from 'express';

const STALE_SNAPSHOT_ERROR = {
  code: 'database_unavailable',
  message: 'The last refresh from the database failed. Riders get the data of fetchedAt.',
};

export function createHealthRouter({ getSnapshot }) {
  return Router().get('/health', (request, response) => {
    const { isStale, fetchedAt, timetable } = getSnapshot();
    if (isStale) {
      response.status(503).json({ error: STALE_SNAPSHOT_ERROR, fetchedAt, timetable });
    } else {
      response.json({ status: 'ok', fetchedAt, timetable });
    }
  });
}
