import { waitForText } from '../support/waitForText.js';

const path = 'search';

function searchFor(text, expectedKey) {
  return async (app) => {
    await app.page.getByRole('searchbox').fill(text);
    await waitForText(expectedKey)(app);
  };
}

function createNearbyScene(name, sessionValues, expectedKey) {
  return {
    name,
    options: { path, sessionValues },
    async open(app) {
      await app.page.getByText(app.t('search.nearby.idle.title')).click();
      await waitForText(expectedKey)(app);
    },
  };
}

async function crashSearch(app) {
  await app.page.evaluate(() => delete String.prototype.normalize);
  await searchFor('tai po', 'common.crash.title')(app);
}

export const scenes = [
  { name: 'search-start', options: { path }, open: waitForText('search.nearbyStops') },
  { name: 'search-by-name', options: { path }, open: searchFor('tai po', 'search.stops') },
  { name: 'search-by-route', options: { path }, open: searchFor('11m', 'search.routes') },
  { name: 'search-no-results', options: { path }, open: searchFor('Mong Kok', 'search.noResults') },
  { name: 'search-crash', options: { path }, open: crashSearch },
  createNearbyScene('search-nearby', { position: '22.3365,114.2635' }, 'arrivals.estimated'),
  createNearbyScene(
    'search-nearby-empty',
    { position: '22.28,114.16' },
    'search.nearby.empty.title'
  ),
  createNearbyScene(
    'search-nearby-failed',
    { locationSignal: 'none' },
    'search.nearby.failed.title'
  ),
  ...['denied', 'approximate', 'disabled'].map((locationPermission) =>
    createNearbyScene(
      `search-nearby-${locationPermission}`,
      { locationPermission },
      `search.nearby.${locationPermission}.title`
    )
  ),
];
