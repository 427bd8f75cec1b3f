import {
  buildArrivalReminder,
  buildGetOffReminder,
  HANG_HAU_STATION_ID,
} from '../../fixtures/reminders.js';
import { createScene, pressButton, waitForDialog } from '../support/sceneSteps.js';
import { waitForText } from '../support/waitForText.js';

const STOP_PATH = 'stop/hkust-north?routeId=11M';
const DUPLICATE = buildArrivalReminder({ targetVehicleId: null });
const TEN_REMINDERS = Array.from({ length: 10 }, (_, index) =>
  buildGetOffReminder({ id: `getoff-${index}` })
);

/** Presses an option of the form's last list. A negative `index` counts from the end. */
function pressRadio(index) {
  return ({ page }) => page.getByRole('radiogroup').last().getByRole('radio').nth(index).click();
}

const pressSave = pressButton('reminderSetup.save');
const waitForTimes = waitForText('reminderSetup.leaveAt');

function createLeaveScene(name, options, steps) {
  const openSetup = pressButton('stop.remindToLeave');
  return createScene(`leave-${name}`, { path: STOP_PATH, ...options }, [openSetup, ...steps]);
}

function createGetOffScene(name, options, steps) {
  const openSetup = pressButton('stop.remindToGetOff');
  return createScene(`get-off-${name}`, { path: STOP_PATH, ...options }, [openSetup, ...steps]);
}

export const scenes = [
  createLeaveScene('setup', {}, [waitForTimes]),
  createLeaveScene('loading', { failure: 'timeout' }, [waitForText('reminderSetup.walkingTime')]),
  createLeaveScene('offline', { failure: 'offline' }, [waitForTimes]),
  createLeaveScene('last-trip', { nowMs: Date.parse('2027-01-11T23:52:00+08:00') }, [waitForTimes]),
  createLeaveScene('timetable-expired', { nowMs: Date.parse('2028-01-10T10:00:00+08:00') }, [
    waitForText('timetable.expiredDescription'),
  ]),
  createLeaveScene('too-close', {}, [
    pressRadio(0),
    pressSave,
    waitForText('reminderSetup.errors.tooClose'),
  ]),
  createLeaveScene('invalid-walk', {}, [({ page }) => page.getByRole('textbox').fill('75')]),
  createLeaveScene('duplicate', { storedValues: { reminders: [DUPLICATE] } }, [waitForTimes]),
  createLeaveScene('limit', { storedValues: { reminders: TEN_REMINDERS } }, [waitForTimes]),
  createLeaveScene('route-picker', {}, [
    pressButton('common.routeName', { route: '11-M' }),
    waitForDialog,
  ]),
  createLeaveScene('notifications-off', { sessionValues: { notificationPermission: 'denied' } }, [
    pressSave,
    waitForDialog,
  ]),
  createLeaveScene('exact-alarms', { sessionValues: { exactAlarms: 'ask' } }, [
    pressSave,
    waitForDialog,
  ]),

  createGetOffScene('setup', {}, [pressRadio(-1)]),
  createGetOffScene('stop-picker', {}, [
    ({ page }) => page.getByRole('button', { name: /HKUST|科技大學/ }).click(),
    waitForDialog,
  ]),
  createGetOffScene('immediate', { path: `stop/${HANG_HAU_STATION_ID}?routeId=11M` }, [
    pressRadio(0),
  ]),
  createGetOffScene('wrong-order', { path: 'stop/hkust-south' }, [
    pressButton('reminderSetup.showEarlierStops', { count: 6 }),
    pressRadio(4),
    pressSave,
    waitForText('reminderSetup.errors.alightBeforeBoard'),
  ]),
  ...['denied', 'approximate'].map((locationPermission) =>
    createGetOffScene(`location-${locationPermission}`, { sessionValues: { locationPermission } }, [
      pressRadio(-1),
      pressSave,
      waitForDialog,
    ])
  ),
  createGetOffScene('saved', {}, [pressRadio(-1), pressSave, waitForText('trip.startHint')]),
];
