import { followTargetArrival } from './targetArrival';
import { buildArrival } from '../../test/fixtures/records';
import { buildArrivalReminder } from '../../test/fixtures/reminders';
import { getTimeAfter } from '../../test/fixtures/time';

const reminder = buildArrivalReminder();

function buildEstimate(minutes, fields) {
  return buildArrival({
    scheduledAt: getTimeAfter(10),
    estimatedAt: getTimeAfter(minutes),
    ...fields,
  });
}

test('moves the target and the notify time when the estimate moves by 1 minute', () => {
  expect(followTargetArrival(reminder, [buildEstimate(11)])).toMatchObject({
    targetArrivalAt: getTimeAfter(11),
    notifyAt: getTimeAfter(6),
  });
});

test('accumulates a slow drift', () => {
  const driftedOnce = followTargetArrival(reminder, [buildEstimate(10.5)]);

  expect(followTargetArrival(driftedOnce, [buildEstimate(11)]).notifyAt).toBe(getTimeAfter(6));
});

test('follows its vehicle to another nominal departure', () => {
  const arrival = buildEstimate(12, { scheduledAt: getTimeAfter(13) });

  expect(followTargetArrival(reminder, [arrival]).targetArrivalAt).toBe(getTimeAfter(12));
});

test('follows a long delay of the same vehicle and departure', () => {
  expect(followTargetArrival(reminder, [buildEstimate(25)]).targetArrivalAt).toBe(getTimeAfter(25));
});

test('a timetable target adopts the vehicle that takes its departure', () => {
  const timetableReminder = buildArrivalReminder({ targetVehicleId: null });
  const arrivals = [
    buildEstimate(10, { scheduledAt: getTimeAfter(7), vehicleId: '11M-2' }),
    buildEstimate(10.5, { vehicleId: '11M-3' }),
  ];

  expect(followTargetArrival(timetableReminder, arrivals).targetVehicleId).toBe('11M-3');
});

test.each([
  ['a shift of under 1 minute', buildEstimate(10.9)],
  ['another vehicle', buildEstimate(12, { vehicleId: '11M-2' })],
  ['its vehicle’s next round', buildEstimate(32, { scheduledAt: getTimeAfter(31) })],
  ['its vehicle’s arrival in the other direction', buildEstimate(7, { directionId: '11M_0' })],
])('keeps its time despite %s', (_, arrival) => {
  expect(followTargetArrival(reminder, [arrival])).toEqual(reminder);
});
