import { createStore } from 'jotai';

import {
  describeArrivalAlert,
  describeStopRequest,
  describeTripAlert,
  formatDistance,
} from './reminderText';
import { buildArrivalReminder, buildGetOffReminder } from '../../test/fixtures/reminders';
import { createI18n } from '../locales/i18n';
import { networkAtom } from '../state/network';

const network = createStore().get(networkAtom);

test.each([
  [454, '450 m'],
  [996, '1.0 km'],
  [1720, '1.7 km'],
])('%i metres read as "%s"', async (distanceMeters, expectedText) => {
  expect(formatDistance(await createI18n('en'), distanceMeters)).toBe(expectedText);
});

test('an arrival alert stays readable when a new feed has dropped its stop', async () => {
  const reminder = buildArrivalReminder({ boardStopId: 'removed' });

  const { body } = describeArrivalAlert({ i18n: await createI18n('en'), network, reminder });

  expect(body).toBe('Due at your stop at 10:12. It’s a 5 min walk.');
});

test.each([
  ['en', 1, 'Hang Hau Station is next, in 450 m'],
  ['en', 2, '2 stops to go, 450 m to Hang Hau Station'],
  ['zh-Hant', 1, '下一站是坑口站，尚餘 450 米'],
  ['zh-Hant', 2, '尚餘 2 個站，距離坑口站 450 米'],
])(
  'the first alert in %s with %i to go is "%s"',
  async (language, remainingStopCount, expectedBody) => {
    const i18n = await createI18n(language);
    const alert = { kind: 'getReady', remainingStopCount, remainingMeters: 450 };

    const { body } = describeTripAlert({ i18n, network, reminder: buildGetOffReminder(), alert });

    expect(body).toBe(expectedBody);
  }
);

test.each([
  ['11M', '有落，唔該'],
  ['792M', 'press the bell'],
])('the way to stop route %s includes "%s"', async (routeId, expectedText) => {
  const i18n = await createI18n('en');
  const subject = { i18n, network, reminder: { routeId }, alert: { kind: 'arriving' } };

  expect(describeStopRequest(subject)).toContain(expectedText);
});
