import { MINUTE_MS, SECOND_MS } from '@yau-lok/domain';
import * as fc from 'fast-check';

import { createDraft } from './drafts';
import { isScheduledArrival } from './reminderLists';
import { launchService, relaunchService } from '../../test/app/launchService';
import { buildArrival, getDirection } from '../../test/fixtures/records';
import { buildArrivalDraft, buildGetOffDraft } from '../../test/fixtures/reminders';
import { clockOffsetAtom, getNowMs, toDeviceTimeMs } from '../state/clock';

const RUN_OPTIONS = { seed: 20270111, numRuns: 100 };
const SCHEDULER_METHODS = ['schedule', 'cancel', 'listPendingIds'];
const STOP_IDS = getDirection('11M_1').stopIds.slice(0, 4);
const DELIVERY_MARGIN_MS = 3 * SECOND_MS;

const index = fc.nat();
const form = {
  stopId: fc.constantFrom(...STOP_IDS),
  waitSeconds: fc.integer({ min: 290, max: 900 }),
  isGetOff: fc.constantFrom(false, false, false, true),
};
const ARGUMENTS_BY_COMMAND = {
  save: form,
  edit: { index, ...form },
  delete: { index },
  cancel: { index },
  refresh: { index, shiftSeconds: fc.integer({ min: -400, max: 400 }) },
  advanceClock: { seconds: fc.integer({ min: 1, max: 600 }) },
  advanceToAlarm: { index, offsetSeconds: fc.integer({ min: -5, max: 5 }) },
  correctClock: { offsetSeconds: fc.integer({ min: -300, max: 300 }) },
  forceStop: {},
  restart: {},
};
const stepArbitrary = fc.oneof(
  ...Object.entries(ARGUMENTS_BY_COMMAND).map(([command, commandArguments]) =>
    fc.record({
      ...commandArguments,
      command: fc.constant(command),
      failingMethods: fc.oneof(fc.constant([]), fc.subarray(SCHEDULER_METHODS)),
    })
  )
);
const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
  deliveryDelayMs: fc.constantFrom(0, SECOND_MS, 10 * MINUTE_MS),
});

function selectItem(items, itemIndex) {
  return items[itemIndex % items.length];
}

function saveForm({ service, store }, { stopId, waitSeconds, isGetOff }, id) {
  const estimatedAt = new Date(getNowMs(store) + waitSeconds * SECOND_MS).toISOString();
  const fields = { id, boardStopId: stopId, arrival: buildArrival({ stopId, estimatedAt }) };
  return service.saveReminder(isGetOff ? buildGetOffDraft(fields) : buildArrivalDraft(fields));
}

function shiftTarget({ service }, reminder, shiftSeconds) {
  if (reminder?.type !== 'arrival') return service.followArrivals([]);
  const estimatedAtMs = Date.parse(reminder.targetArrivalAt) + shiftSeconds * SECOND_MS;
  const estimatedAt = new Date(estimatedAtMs).toISOString();
  return service.followArrivals([{ ...createDraft(reminder).arrival, estimatedAt }]);
}

function advanceClockTo({ service }, timeMs) {
  jest.setSystemTime(Math.max(timeMs, Date.now()));
  return service.reconcile();
}

async function restartApp(app) {
  Object.assign(app, await relaunchService(app.adapters));
}

const COMMANDS = {
  save: (app, step) => saveForm(app, step),
  edit: (app, step, reminder) => saveForm(app, step, reminder?.id),
  delete: (app, _, reminder) => app.service.deleteReminder(reminder?.id),
  cancel: (app, _, reminder) => app.service.cancelReminder(reminder?.id),
  refresh: (app, step, reminder) => shiftTarget(app, reminder, step.shiftSeconds),
  advanceClock: (app, step) => advanceClockTo(app, Date.now() + step.seconds * SECOND_MS),
  advanceToAlarm(app, step) {
    const request = selectItem([...app.adapters.notifications.pending.values()], step.index);
    return advanceClockTo(app, (request?.at.getTime() ?? 0) + step.offsetSeconds * SECOND_MS);
  },
  async correctClock({ service, store }, step) {
    await store.set(clockOffsetAtom, step.offsetSeconds * SECOND_MS);
    await service.reconcile();
  },
  forceStop(app) {
    app.adapters.notifications.pending.clear();
    return restartApp(app);
  },
  restart: restartApp,
};

async function runStep(app, step) {
  const { notifications } = app.adapters;
  const workingMethods = step.failingMethods.map((name) => [name, notifications[name]]);
  for (const name of step.failingMethods) {
    notifications[name] = () => Promise.reject(new Error(`${name} failed`));
  }
  const reminder = selectItem(app.getState().reminders, step.index);
  const result = await COMMANDS[step.command](app, step, reminder);
  Object.assign(notifications, Object.fromEntries(workingMethods));
  return result;
}

/** Calls `checkStep` after each step of each scenario. */
function checkScenarios(checkStep, isCommandIncluded = () => true) {
  const runScenario = async ({ steps, deliveryDelayMs }) => {
    const app = await launchService({ deliveryDelayMs });
    const { notifications } = app.adapters;
    // An edit keeps its id and starts a new reminder, so deliveries count from the last save.
    const firstDeliveryIndexById = new Map();
    const countDeliveries = ({ id }) =>
      notifications.delivered
        .slice(firstDeliveryIndexById.get(id))
        .filter((request) => request.id === id).length;

    for (const step of steps.filter(({ command }) => isCommandIncluded(command))) {
      const deliveryIndex = notifications.delivered.length;
      const result = await runStep(app, step);
      if (result?.status === 'saved') firstDeliveryIndexById.set(result.reminder.id, deliveryIndex);
      const { reminders } = app.getState();
      const hasFailure = step.failingMethods.length > 0;
      checkStep({ reminders, notifications, store: app.store, hasFailure, countDeliveries });
    }
  };
  return fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), RUN_OPTIONS);
}

test('each scheduled arrival reminder has one pending notification, and no other exists', () =>
  checkScenarios(({ reminders, notifications, hasFailure }) => {
    if (hasFailure) return;
    const scheduledIds = reminders.filter(isScheduledArrival).map(({ id }) => id);

    expect([...notifications.pending.keys()].sort()).toEqual(scheduledIds.sort());
  }));

test('a pending notification is due at its reminder’s notify time, or being delivered', () =>
  checkScenarios(({ reminders, notifications, store, hasFailure }) => {
    if (hasFailure) return;
    const mistimedReminders = reminders.filter(isScheduledArrival).filter(({ id, notifyAt }) => {
      const alarmMs = notifications.pending.get(id).at.getTime();
      const isBeingDelivered = Math.abs(alarmMs - Date.now()) <= DELIVERY_MARGIN_MS;
      return alarmMs !== toDeviceTimeMs(store, Date.parse(notifyAt)) && !isBeingDelivered;
    });

    expect(mistimedReminders).toEqual([]);
  }));

test('no reminder is delivered twice', () =>
  checkScenarios(({ notifications, countDeliveries }) => {
    expect(notifications.delivered.filter((request) => countDeliveries(request) > 1)).toEqual([]);
  }));

// The app cannot tell an alarm that the system removed unobserved from one that it delivered.
test('every fired reminder was delivered, unless the system removed its alarm', () =>
  checkScenarios(
    ({ reminders, countDeliveries }) => {
      const firedReminders = reminders.filter(({ state }) => state === 'fired');

      expect(firedReminders.filter((reminder) => countDeliveries(reminder) === 0)).toEqual([]);
    },
    (command) => command !== 'forceStop'
  ));
