import { SECOND_MS } from '@yau-lok/domain';

import { campusNetwork } from '../../test/server/campus.js';
import { setUpFeedReader, STOP_TIMES_HEADER } from '../../test/server/gtfsFeeds.js';
import { parseTime } from '../../test/server/liveScenario.js';
import { NEXT_TRIP, parseEntities, toEpochSeconds } from '../../test/server/operatorFeed.js';

const { stopOffsetsSeconds } = campusNetwork.timetables.schedules.find(
  (schedule) => schedule.tripId === NEXT_TRIP.tripId
);

/** Returns the delay in seconds by stop_sequence: null if unknown, and absent if not served. */
function parseDelays(stopTimeUpdate, fields = {}) {
  const tripUpdate = { trip: NEXT_TRIP, stopTimeUpdate, ...fields };
  const [{ departureMs, estimates }] = parseEntities([{ tripUpdate }]).tripUpdates;
  return Object.fromEntries(
    estimates.map(({ stopIndex, estimatedAtMs }) => [
      stopIndex + 1,
      estimatedAtMs && (estimatedAtMs - departureMs) / SECOND_MS - stopOffsetsSeconds[stopIndex],
    ])
  );
}

test('a delay applies from its stop until the next update', () => {
  const delays = parseDelays([
    { stopSequence: 3, arrival: { delay: 90 } },
    { stopSequence: 8, arrival: { delay: 60 } },
  ]);

  expect(delays).toMatchObject({ 2: null, 3: 90, 7: 90, 8: 60, 29: 60 });
});

test('a delay of 0 means on time', () => {
  expect(parseDelays([{ stopSequence: 3, arrival: { delay: 0 } }])[3]).toBe(0);
});

test('an event with neither time nor delay is no prediction', () => {
  expect(parseDelays([{ stopSequence: 3, arrival: { uncertainty: 30 } }])[3]).toBeNull();
});

test('a time takes precedence over a delay, and propagates as a delay', () => {
  const arrival = { time: toEpochSeconds('10:20:13'), delay: 600 };

  expect(parseDelays([{ stopSequence: 2, arrival }])).toMatchObject({ 2: 120, 3: 120 });
});

test('a time of 0 counts as absent', () => {
  expect(parseDelays([{ stopSequence: 2, arrival: { time: 0, delay: 45 } }])[2]).toBe(45);
});

test('a time in milliseconds is no prediction', () => {
  const arrival = { time: toEpochSeconds('10:20') * SECOND_MS };

  expect(parseDelays([{ stopSequence: 2, arrival }])[2]).toBeNull();
});

test('a stop shows the arrival, and the departure propagates', () => {
  const update = { stopSequence: 2, arrival: { delay: 30 }, departure: { delay: 100 } };

  expect(parseDelays([update])).toMatchObject({ 2: 30, 3: 100 });
});

test('the first stop shows the departure', () => {
  const update = { stopSequence: 1, arrival: { delay: -300 }, departure: { delay: 20 } };

  expect(parseDelays([update])[1]).toBe(20);
});

test("the trip's delay applies until the first stop that has its own", () => {
  const delays = parseDelays([{ stopSequence: 3, arrival: { delay: 90 } }], { delay: 30 });

  expect(delays).toMatchObject({ 1: 30, 2: 30, 3: 90 });
});

test('a delay propagates over a skipped stop, which is omitted', () => {
  const delays = parseDelays([
    { stopSequence: 2, arrival: { delay: 60 } },
    { stopSequence: 3, scheduleRelationship: 'SKIPPED' },
  ]);

  expect([delays[3], delays[4]]).toEqual([undefined, 60]);
});

test('NO_DATA ends the predictions until the next update', () => {
  const delays = parseDelays([
    { stopSequence: 2, arrival: { delay: 60 } },
    { stopSequence: 4, scheduleRelationship: 'NO_DATA' },
    { stopSequence: 9, arrival: { delay: 30 } },
  ]);

  expect(delays).toMatchObject({ 3: 60, 4: null, 8: null, 9: 30 });
});

test("a platform's stop_id identifies its parent station", () => {
  expect(parseDelays([{ stopId: '003130', arrival: { delay: 60 } }])).toMatchObject({
    13: null,
    14: 60,
  });
});

test('stop_sequence takes precedence over stop_id', () => {
  expect(parseDelays([{ stopSequence: 2, stopId: '003130', arrival: { delay: 60 } }])[2]).toBe(60);
});

test('an update that identifies no stop of the trip is ignored', () => {
  const delays = parseDelays([
    { stopId: 'unknown', arrival: { delay: 60 } },
    { arrival: { delay: 60 } },
  ]);

  expect(new Set(Object.values(delays))).toEqual(new Set([null]));
});

test('an estimate is never earlier than that of the stop before', () => {
  const delays = parseDelays([
    { stopSequence: 1, departure: { delay: 300 } },
    { stopSequence: 2, arrival: { delay: 0 } },
  ]);

  expect(delays[2]).toBe(300 - stopOffsetsSeconds[1]);
});

test('every stop up to the last one that was passed is omitted', () => {
  const update = { stopSequence: 2, departure: { time: toEpochSeconds('10:01:30') } };

  expect(Object.keys(parseDelays([update]))[0]).toBe('3');
});

test('a stop before the first update is omitted once its timetable time has passed', () => {
  // This trip was due to leave one minute ago, and is due at the second stop at 10:04:13.
  const trip = { ...NEXT_TRIP, startTime: '10:01:00' };

  const delays = parseDelays([{ stopSequence: 3, arrival: { delay: 0 } }], { trip });

  expect([delays[1], delays[2]]).toEqual([undefined, null]);
});

describe('a trip that is scheduled to wait at B from 10:00 to 10:10', () => {
  const readFeed = setUpFeedReader();

  async function parseEstimates(events) {
    const network = await readFeed({
      stop_times: [
        STOP_TIMES_HEADER,
        'T,9:55:00,,A,1',
        'T,10:00:00,10:10:00,B,2',
        'T,10:15:00,,C,3',
      ],
    });
    const tripUpdate = { trip: { tripId: 'T' }, stopTimeUpdate: [{ stopId: 'B', ...events }] };
    return parseEntities([{ tripUpdate }], { network }).tripUpdates[0].estimates;
  }

  test('reaches C on time if it leaves B on time', async () => {
    const estimates = await parseEstimates({ departure: { time: toEpochSeconds('10:10') } });

    expect(estimates.at(-1)).toEqual({ stopIndex: 2, estimatedAtMs: parseTime('10:15') });
  });

  test('is still at B at 10:02', async () => {
    const estimates = await parseEstimates({ arrival: { delay: -60 } });

    expect(estimates[0]).toEqual({ stopIndex: 1, estimatedAtMs: parseTime('10:02') });
  });
});

test('a stale update keeps its skipped stop but not its predictions', () => {
  const fields = { delay: 60, timestamp: toEpochSeconds('10:00') };

  const delays = parseDelays([{ stopSequence: 3, scheduleRelationship: 'SKIPPED' }], fields);

  expect([delays[2], delays[3]]).toEqual([null, undefined]);
});

test.each([
  ['CANCELED', 3],
  ['DELETED', 7],
])('a %s trip serves no stop, whatever its predictions', (_, scheduleRelationship) => {
  const trip = { ...NEXT_TRIP, scheduleRelationship };

  expect(parseDelays([{ stopSequence: 2, arrival: { delay: 0 } }], { trip })).toEqual({});
});
