import { getTimeAfter } from '../../fixtures/time.js';
import { waitForText } from '../support/waitForText.js';

const path = 'route/11';
const NIGHT_MS = Date.parse('2027-01-12T02:00:00+08:00');
const AFTER_CALENDAR_END_MS = Date.parse('2028-01-10T10:00:00+08:00');
const waitForEstimates = waitForText('arrivals.estimated');
const waitForTimetable = waitForText('timetable.timesAtStop');

function serveStaleVehicle({ page }) {
  return page.route('**/vehicles', async (route) => {
    const vehicles = await (await route.fetch()).json();
    const outboundVehicles = vehicles
      .filter(({ directionId }) => directionId === '11M_1')
      .sort((first, second) => first.nextStopIndex - second.nextStopIndex);
    const json = [
      { ...outboundVehicles[1], reportedAt: getTimeAfter(-3) },
      outboundVehicles.at(-1),
    ];
    await route.fulfill({ json });
  });
}

function removeHolidaySchedules({ page }) {
  return page.route('**/timetables', async (route) => {
    const timetables = await (await route.fetch()).json();
    const schedules = timetables.schedules.filter(({ serviceId }) => serviceId !== 'sun_holiday');
    await route.fulfill({ json: { ...timetables, schedules } });
  });
}

export const scenes = [
  {
    name: 'route-live',
    options: { path, sessionValues: { locationPermission: 'granted' } },
    open: waitForEstimates,
  },
  { name: 'route-bus', options: { path: 'route/792M' }, open: waitForEstimates },
  {
    name: 'route-stale-vehicle',
    options: { path: 'route/11M', prepare: serveStaleVehicle },
    open: waitForEstimates,
  },
  {
    name: 'route-screen-reader',
    options: { path: 'route/11M?directionId=11M_0', sessionValues: { screenReader: 'on' } },
    open: waitForEstimates,
  },
  {
    name: 'route-map-unavailable',
    options: { path: 'route/12', sessionValues: { map: 'unavailable' } },
    open: waitForEstimates,
  },
  {
    name: 'home-map-unavailable',
    options: { sessionValues: { map: 'unavailable' } },
    open: waitForText('map.unavailable'),
  },
  {
    name: 'route-loading',
    options: { path, failure: 'timeout' },
    open: ({ page }) => page.getByTestId('stop-list').waitFor(),
  },
  {
    name: 'route-offline',
    options: { path, failure: 'offline' },
    open: waitForText('arrivals.banners.offline.title'),
  },
  {
    name: 'route-unavailable',
    options: { path, failure: 'serverError' },
    open: waitForText('arrivals.banners.unavailable.title'),
  },
  {
    name: 'route-no-service',
    options: { path: 'route/11S' },
    open: waitForText('arrivals.noService'),
  },
  {
    name: 'route-before-service',
    options: { path: 'route/11M', nowMs: NIGHT_MS, failure: 'offline' },
    open: waitForText('routeMap.fullTimetable'),
  },
  {
    name: 'route-timetable-expired',
    options: { path, nowMs: AFTER_CALENDAR_END_MS, failure: 'offline' },
    open: waitForText('timetable.expiredDescription'),
  },
  {
    name: 'route-unknown',
    options: { path: 'route/99' },
    open: waitForText('routeMap.unknownRoute'),
  },
  { name: 'timetable-headways', options: { path: 'route/11M/timetable' }, open: waitForTimetable },
  {
    name: 'timetable-evening',
    options: { path: 'route/11/timetable', nowMs: Date.parse('2027-01-11T20:10:00+08:00') },
    async open({ page, t }) {
      const heading = page.getByRole('heading', { name: t('timetable.departures'), exact: true });
      await heading.evaluate((element) => element.scrollIntoView());
    },
  },
  { name: 'timetable-night', options: { path: 'route/11S/timetable' }, open: waitForTimetable },
  {
    name: 'timetable-stop-picker',
    options: { path: 'route/11M/timetable' },
    async open({ page, t }) {
      await page.getByText(t('timetable.timesAtStop')).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'timetable-no-service',
    options: { path: 'route/11M/timetable', prepare: removeHolidaySchedules },
    async open(app) {
      await app.pressControl(app.t('common.dayTypes.holiday'), 'radio');
      await waitForText('timetable.noService')(app);
    },
  },
  {
    name: 'timetable-expired',
    options: { path: 'route/11/timetable', nowMs: AFTER_CALENDAR_END_MS, failure: 'offline' },
    open: waitForText('timetable.expiredDescription'),
  },
];
