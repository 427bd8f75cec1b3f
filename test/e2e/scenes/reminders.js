import { buildArrivalReminder, buildGetOffReminder, buildTrip } from '../../fixtures/reminders.js';
import { getTimeAfter } from '../../fixtures/time.js';
import { createScene, pressButton, waitForDialog } from '../support/sceneSteps.js';
import { waitForText } from '../support/waitForText.js';

const ALERT_STOP = { stopIndex: 5 };
const MID_RIDE = { stopIndex: 2, offsetMeters: 200 };
const BUS_RIDE = { routeId: '792M', directionId: '792M_0', alightStopId: '002107' };
const ROUTE_11_REMINDER = buildGetOffReminder({
  id: 'getoff-2',
  routeId: '11',
  directionId: '11_0',
  boardStopId: 'hkust-south',
  alightStopId: '20001117',
});
const LISTED_REMINDERS = [
  buildArrivalReminder({ targetVehicleId: null }),
  ROUTE_11_REMINDER,
  buildGetOffReminder({ ...BUS_RIDE, state: 'fired', endedAt: '2027-01-10T10:42:00.000Z' }),
  buildArrivalReminder({
    id: 'arrival-2',
    routeId: '12',
    directionId: '12_0',
    notifyAt: getTimeAfter(-107),
    state: 'expired',
    endedAt: getTimeAfter(-97),
  }),
];
const SILENT_TRIP = buildTrip({ startedAt: getTimeAfter(-1) });
const PASSED_ALERT = {
  reminderId: 'getoff-1',
  kind: 'passed',
  remainingStopCount: 1,
  remainingMeters: 0,
  givenAt: getTimeAfter(0),
};

function rideTo(routePoint) {
  return ({ page }) => page.evaluate((point) => window.previewRide.moveTo(point), routePoint);
}

function createListScene(
  name,
  { reminders = LISTED_REMINDERS, notificationPermission = 'granted' },
  steps
) {
  const options = {
    path: 'reminders',
    storedValues: { reminders },
    sessionValues: { notificationPermission },
  };
  return createScene(`reminders-${name}`, options, steps);
}

function createTripScene(name, { path = 'trip', ride, sessionValues, storedValues }, steps) {
  const reminders = [buildGetOffReminder({ state: 'tracking', ...ride }), ROUTE_11_REMINDER];
  const options = {
    path,
    storedValues: { reminders, trip: buildTrip(), ...storedValues },
    sessionValues: {
      ride: 'manual',
      notificationBanner: 'off',
      locationPermission: 'granted',
      notificationPermission: 'granted',
      ...sessionValues,
    },
  };
  return createScene(`trip-${name}`, options, steps);
}

export const scenes = [
  createListScene('empty', { reminders: [] }, [waitForText('reminders.empty')]),
  createListScene('list', {}, [waitForText('reminders.past')]),
  createListScene('notifications-off', { notificationPermission: 'denied' }, [
    waitForText('trip.signals.notificationsOff.title'),
  ]),
  createListScene('actions', {}, [
    pressButton('common.routeName', { route: '11-M' }),
    waitForDialog,
  ]),

  createScene('trip-none', { path: 'trip' }, [waitForText('trip.none')]),
  createTripScene('locating', {}, [waitForText('trip.signals.locating.title')]),
  createTripScene('boarding', {}, [rideTo({ stopIndex: 0 }), waitForText('trip.youAreHere')]),
  createTripScene('progress', {}, [rideTo(MID_RIDE), waitForText('trip.youAreHere')]),
  createTripScene('weak-signal', { storedValues: { trip: SILENT_TRIP } }, [
    waitForText('trip.signals.weak.title'),
  ]),
  createTripScene('location-off', { sessionValues: { locationPermission: 'denied' } }, [
    waitForText('trip.signals.unavailable.title'),
  ]),
  createTripScene('notifications-off', { sessionValues: { notificationPermission: 'denied' } }, [
    waitForText('trip.signals.notificationsOff.title'),
  ]),
  createTripScene('cancel', {}, [pressButton('common.cancel'), waitForDialog]),
  createTripScene('get-ready', {}, [rideTo(ALERT_STOP), waitForText('trip.sayIt')]),
  createTripScene('arriving-bus', { ride: BUS_RIDE }, [
    rideTo({ stopIndex: 26 }),
    waitForText('notifications.arriving.title'),
  ]),
  createTripScene('passed', { storedValues: { trip: null, tripAlert: PASSED_ALERT } }, [
    waitForText('notifications.passed.title'),
  ]),
  createTripScene('bar-home', { path: '' }, [rideTo(MID_RIDE)]),
  createTripScene('bar-alert', { path: 'stop/hkust-north' }, [
    rideTo(ALERT_STOP),
    pressButton('trip.minimize'),
  ]),
  createTripScene('replace', { path: 'reminders' }, [pressButton('trip.start'), waitForDialog]),
];
