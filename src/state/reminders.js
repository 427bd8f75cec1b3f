import * as v from 'valibot';

import { createStoredAtom } from './storedAtom';
import { timestampSchema } from '../api/schemas/common';

const commonEntries = {
  id: v.string(),
  routeId: v.string(),
  directionId: v.string(),
  boardStopId: v.string(),
  state: v.picklist(['scheduled', 'tracking', 'fired', 'cancelled', 'expired']),
  createdAt: timestampSchema,
  endedAt: v.nullable(timestampSchema),
};

const arrivalReminderSchema = v.object({
  ...commonEntries,
  type: v.literal('arrival'),
  alightStopId: v.null(),
  stopsBefore: v.null(),
  walkMinutes: v.number(),
  targetArrivalAt: timestampSchema,
  notifyAt: timestampSchema,
  boardStopIndex: v.number(),
  targetVehicleId: v.nullable(v.string()),
  targetScheduledAt: timestampSchema,
  // The time on the device's clock for which the scheduler accepted the notification.
  alarmAt: v.nullable(timestampSchema),
});

const getOffReminderSchema = v.object({
  ...commonEntries,
  type: v.literal('getoff'),
  alightStopId: v.string(),
  stopsBefore: v.pipe(v.number(), v.integer(), v.minValue(1)),
  walkMinutes: v.null(),
  targetArrivalAt: v.null(),
  notifyAt: v.null(),
});

export const remindersAtom = createStoredAtom({
  key: 'reminders',
  schema: v.array(v.variant('type', [arrivalReminderSchema, getOffReminderSchema])),
  defaultValue: [],
});

/** expo-notifications does not expose whether exact alarms are allowed, so this approximates it. */
export const hasOpenedExactAlarmSettingsAtom = createStoredAtom({
  key: 'hasOpenedExactAlarmSettings',
  schema: v.boolean(),
  defaultValue: false,
});
