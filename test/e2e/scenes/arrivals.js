import { getTimeAfter } from '../../fixtures/time.js';
import { waitForText } from '../support/waitForText.js';

const createdAt = getTimeAfter(-60);
const storedValues = {
  favourites: [
    { stopId: 'hkust-north', routeId: '11M', createdAt },
    { stopId: 'hkust-north', routeId: '11', createdAt },
    { stopId: 'hkust-south', routeId: null, createdAt },
  ],
};
const LONGEST_NAME_STOP_ID = '20012492';

function serveOutdatedArrivals({ page }) {
  return page.route('**/arrivals', async (route) => {
    const response = await route.fetch();
    const arrivals = await response.json();
    const json = arrivals.map((arrival) => ({ ...arrival, fetchedAt: getTimeAfter(-2) }));
    await route.fulfill({ json });
  });
}

export const scenes = [
  { name: 'home-first-launch', open: waitForText('home.noFavourites') },
  { name: 'home-favourites', options: { storedValues }, open: waitForText('arrivals.estimated') },
  {
    name: 'home-loading',
    options: { storedValues, failure: 'timeout' },
    open: waitForText('home.favouriteStops'),
  },
  {
    name: 'home-offline',
    options: { storedValues, failure: 'offline' },
    open: waitForText('arrivals.banners.offline.title'),
  },
  {
    name: 'home-unavailable',
    options: { storedValues, failure: 'serverError' },
    open: waitForText('arrivals.banners.unavailable.title'),
  },
  {
    name: 'home-removed-stop',
    options: { storedValues: { favourites: [{ stopId: 'removed', routeId: null, createdAt }] } },
    open: waitForText('stop.noLongerServed'),
  },
  {
    name: 'stop-live',
    options: { path: 'stop/hkust-north' },
    open: waitForText('arrivals.estimated'),
  },
  {
    name: 'stop-longest-name',
    options: { path: `stop/${LONGEST_NAME_STOP_ID}`, failure: 'offline' },
    open: waitForText('arrivals.scheduled'),
  },
  {
    name: 'stop-outdated',
    options: { path: 'stop/hkust-south', storedValues, prepare: serveOutdatedArrivals },
    open: waitForText('arrivals.banners.outdated.title'),
  },
  {
    name: 'stop-last-trip',
    options: { path: 'stop/hkust-north', nowMs: Date.parse('2027-01-11T23:52:00+08:00') },
    open: waitForText('arrivals.lastTrip'),
  },
  {
    name: 'stop-timetable-expired',
    options: {
      path: 'stop/hkust-south',
      nowMs: Date.parse('2028-01-10T10:00:00+08:00'),
      failure: 'offline',
    },
    open: waitForText('arrivals.timetableExpired'),
  },
  {
    name: 'stop-routes-on-home',
    options: { path: 'stop/hkust-north', storedValues },
    async open({ page, t }) {
      await page.getByText(t('stop.routesOnHome')).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'stop-unknown',
    options: { path: 'stop/removed' },
    open: waitForText('stop.noLongerServed'),
  },
];
