import { applyChange, pressControl, renderApp, setAppState } from './renderApp.js';
import { buildArrival } from '../fixtures/records.js';
import { buildGetOffReminder, buildTrip, getRoutePosition } from '../fixtures/reminders.js';
import { getTimeAfter } from '../fixtures/time.js';

const GRANTED_PERMISSIONS = { notificationPermission: 'granted', locationPermission: 'granted' };

/** Returns the responses for one 11M at HKUST (North) per wait, each with its own vehicle. */
export function buildArrivalResponses(waitsInMinutes) {
  return {
    '/stops/hkust-north/arrivals': waitsInMinutes.map((minutes, index) =>
      buildArrival({ estimatedAt: getTimeAfter(minutes), vehicleId: `11M-${index + 1}` })
    ),
  };
}

/** Opens an arrival reminder's form for the 11M from HKUST (North). */
export async function launchArrivalSetup({ waitsInMinutes = [2, 10, 15], ...options } = {}) {
  const responses = buildArrivalResponses(waitsInMinutes);
  const app = await renderApp({ path: 'stop/hkust-north?routeId=11M', responses, ...options });
  await pressControl('Remind me to leave');
  return app;
}

/** Opens a get-off reminder's form for the 11M from `stopId`. */
export async function launchGetOffSetup({ stopId = 'hkust-north', ...options } = {}) {
  const app = await renderApp({ path: `stop/${stopId}?routeId=11M`, ...options });
  await pressControl('Remind me to get off');
  return app;
}

export function launchReminderList(reminders, options) {
  return renderApp({
    path: 'reminders',
    storedValues: { reminders },
    ...GRANTED_PERMISSIONS,
    ...options,
  });
}

/** Launches the app during a trip that has had no location fix. */
export function launchTrip({ reminderFields, otherReminders = [], ...options } = {}) {
  const reminder = buildGetOffReminder({ state: 'tracking', ...reminderFields });
  const storedValues = { reminders: [reminder, ...otherReminders], trip: buildTrip() };
  return renderApp({ path: 'trip', storedValues, ...GRANTED_PERMISSIONS, ...options });
}

/** Delivers one fix at `routePoint`, which getRoutePosition takes. */
export function moveAlongRoute(adapters, routePoint) {
  return applyChange(() => adapters.location.replay([getRoutePosition(routePoint)]));
}

/** Leaves the app, runs `changeSettings` and returns. */
export async function visitSystemSettings(changeSettings) {
  await setAppState('background');
  changeSettings();
  await setAppState('active');
}
