import {
  FREQUENCIES_HEADER,
  STOP_TIMES_HEADER,
  setUpFeedReader,
} from '../../../test/server/gtfsFeeds.js';

const HOUR_SECONDS = 3600;
const readFeed = setUpFeedReader();

async function readSchedule(tables) {
  return (await readFeed(tables)).timetables.schedules[0];
}

function readStopTimes(...lines) {
  return readSchedule({ stop_times: [STOP_TIMES_HEADER, ...lines] });
}

test('a fixed trip has a start, offsets and no headway bands', async () => {
  expect(await readSchedule()).toEqual({
    tripId: 'T',
    directionId: 'R_0',
    serviceId: 'weekday',
    startSeconds: 8 * HOUR_SECONDS,
    stopOffsetsSeconds: [0, 180, 480],
    stopSequences: [1, 2, 3],
    headwayBands: [],
  });
});

test('frequencies become headway bands in time order', async () => {
  const schedule = await readSchedule({
    frequencies: [FREQUENCIES_HEADER, 'T,10:00:00,25:00:00,600', 'T,06:00:00,10:00:00,300'],
  });

  expect(schedule.headwayBands).toEqual([
    { startSeconds: 6 * HOUR_SECONDS, endSeconds: 10 * HOUR_SECONDS, headwaySeconds: 300 },
    { startSeconds: 10 * HOUR_SECONDS, endSeconds: 25 * HOUR_SECONDS, headwaySeconds: 600 },
  ]);
});

test('a trip after 24:00 stays on its service date', async () => {
  const schedule = await readStopTimes('T,25:00:00,25:00:00,A,1', 'T,25:10:00,25:10:00,B,2');

  expect(schedule).toMatchObject({ startSeconds: 25 * HOUR_SECONDS, stopOffsetsSeconds: [0, 600] });
});

test('a trip starts when it leaves its first stop, not when it arrives there', async () => {
  const schedule = await readStopTimes('T,07:50:00,08:00:00,A,1', 'T,08:05:00,08:05:00,B,2');

  expect(schedule).toMatchObject({ startSeconds: 8 * HOUR_SECONDS, stopOffsetsSeconds: [0, 300] });
});

test('a blank time is interpolated by distance', async () => {
  const schedule = await readStopTimes('T,,08:00:00,A,1', 'T,,,B,2', 'T,08:08:00,,C,3');

  expect(schedule.stopOffsetsSeconds).toEqual([0, 120, 480]);
});

test('stop sequences sort as numbers and may have gaps', async () => {
  const schedule = await readStopTimes('T,08:05:00,,B,10', 'T,08:00:00,,A,9', 'T,08:08:00,,C,100');

  expect(schedule.stopSequences).toEqual([9, 10, 100]);
});
