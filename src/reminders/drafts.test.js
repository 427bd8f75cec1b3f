import { createStore } from 'jotai';

import { createReminder } from './createReminder';
import { createDraft, findDuplicate, validateDraft } from './drafts';
import { buildArrival } from '../../test/fixtures/records';
import {
  buildArrivalDraft,
  buildArrivalReminder,
  buildGetOffDraft,
  buildGetOffReminder,
  HANG_HAU_STATION_ID,
} from '../../test/fixtures/reminders';
import { getTimeAfter, NOW_MS } from '../../test/fixtures/time';
import { networkAtom } from '../state/network';

const network = createStore().get(networkAtom);

function getRefusal(draft, activeReminders = []) {
  return validateDraft({ draft, network, activeReminders, nowMs: NOW_MS });
}

function buildOtherReminders(count) {
  return Array.from({ length: count }, (_, index) =>
    buildArrivalReminder({ id: `other-${index}`, boardStopId: `stop-${index}` })
  );
}

describe('validateDraft', () => {
  test.each([1, 60])('accepts a walk of %p minutes', (walkMinutes) => {
    const arrival = buildArrival({ estimatedAt: getTimeAfter(60) });

    expect(getRefusal(buildArrivalDraft({ arrival, walkMinutes }))).toBeNull();
  });

  test.each([0, 61, 2.5, NaN, '5'])('refuses a walk of %p minutes', (walkMinutes) => {
    expect(getRefusal(buildArrivalDraft({ walkMinutes }))).toBe('invalidWalkMinutes');
  });

  test.each([
    ['tooClose', buildArrivalDraft({ walkMinutes: 11 })],
    ['missingArrival', buildArrivalDraft({ arrival: null })],
    ['notBoardable', buildArrivalDraft({ boardStopId: HANG_HAU_STATION_ID })],
    ['stopNotServed', buildArrivalDraft({ directionId: 'removed' })],
    ['stopNotServed', buildGetOffDraft({ alightStopId: 'hkust-south' })],
    ['missingAlightStop', buildGetOffDraft({ alightStopId: null })],
    ['invalidStopsBefore', buildGetOffDraft({ stopsBefore: 3 })],
    ['alightBeforeBoard', buildGetOffDraft({ alightStopId: 'hkust-north' })],
    [
      'alightBeforeBoard',
      buildGetOffDraft({ boardStopId: 'east-point-city', alightStopId: 'shui-bin-tsuen' }),
    ],
  ])('refuses a draft with %s', (expectedRefusal, draft) => {
    expect(getRefusal(draft)).toBe(expectedRefusal);
  });

  test('accepts a tenth active reminder', () => {
    expect(getRefusal(buildArrivalDraft(), buildOtherReminders(9))).toBeNull();
  });

  test('refuses an eleventh active reminder', () => {
    expect(getRefusal(buildArrivalDraft(), buildOtherReminders(10))).toBe('limitReached');
  });

  test('does not count the duplicate that the draft replaces', () => {
    const activeReminders = [...buildOtherReminders(9), buildArrivalReminder()];

    expect(getRefusal(buildArrivalDraft(), activeReminders)).toBeNull();
  });

  test('does not count the reminder that the draft edits', () => {
    expect(getRefusal(buildArrivalDraft({ id: 'other-0' }), buildOtherReminders(10))).toBeNull();
  });
});

describe('findDuplicate', () => {
  const reminder = buildGetOffReminder();

  test('finds a reminder with the same type, route and stops', () => {
    expect(findDuplicate([reminder], buildGetOffDraft({ stopsBefore: 2 }))).toBe(reminder);
  });

  test.each([
    { id: reminder.id },
    { type: 'arrival' },
    { routeId: '11' },
    { boardStopId: 'shui-bin-tsuen' },
    { alightStopId: 'shui-bin-tsuen' },
  ])('finds none for a draft with %j', (fields) => {
    expect(findDuplicate([reminder], buildGetOffDraft(fields))).toBeUndefined();
  });
});

test.each([buildArrivalReminder(), buildGetOffReminder()])(
  'an unchanged $type draft saves the reminder that it came from',
  (reminder) => {
    expect(createReminder(createDraft(reminder), reminder.id, NOW_MS)).toEqual(reminder);
  }
);
