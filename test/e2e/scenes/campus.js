import { buildLink, buildServiceAlert, buildShuttle } from '../../fixtures/content.js';
import { waitForText } from '../support/waitForText.js';

const LINK = buildLink();
const LINK_PAGE = `<html lang="en"><title>Metro</title>
  <main style="font-family: sans-serif"><h1>Metro</h1><p>Good service on all lines.</p></main>`;
const ALERTS = [
  buildServiceAlert(),
  buildServiceAlert({
    id: 'diversion',
    title: 'Diversion at Hang Hau',
    description: 'Po Ning Road is closed. Board at the temporary stop on Chung Wa Road.',
    routeIds: ['11M', '792M'],
  }),
];

function serveJson(path, json) {
  return ({ page, server }) => page.route(server.url + path, (route) => route.fulfill({ json }));
}

function waitForRole(role) {
  return ({ page }) => page.getByRole(role).first().waitFor();
}

function createShuttlesScene(name, campusDateTime, open = waitForRole('radio')) {
  const nowMs = Date.parse(`${campusDateTime}+08:00`);
  return { name: `shuttles-${name}`, options: { path: 'shuttles', nowMs }, open };
}

/** `resource` is the API path, the storage key and the locale key of the screen at `path`. */
function createDownloadScenes(path, resource, storedRecords) {
  const offlineOptions = { path, failure: 'offline' };
  return [
    {
      name: `${path}-loading`,
      options: { path, failure: 'timeout' },
      open: waitForText(`${resource}.title`),
    },
    {
      name: `${path}-unavailable`,
      options: { path, failure: 'serverError' },
      open: waitForText(`${resource}.unavailable.title`),
    },
    {
      name: `${path}-offline`,
      options: { ...offlineOptions, storedValues: { [resource]: storedRecords } },
      open: waitForText(`${resource}.showingSaved`),
    },
    {
      name: `${path}-offline-first-launch`,
      options: offlineOptions,
      open: waitForText(`${resource}.offline.description`),
    },
    {
      name: `${path}-unpublished`,
      options: { path, prepare: serveJson(`/${resource}`, []) },
      open: waitForText(`${resource}.unpublished.title`),
    },
  ];
}

function createAlertScene(name, path) {
  return {
    name: `${name}-service-alert`,
    options: { path, prepare: serveJson('/alerts', ALERTS) },
    open: ({ page }) => page.getByRole('button', { name: ALERTS[0].title }).waitFor(),
  };
}

function createBrowserScene(name, handlePageRequest, waitUntilReady) {
  return {
    name: `browser-${name}`,
    options: { path: 'more', prepare: serveJson('/links', [LINK]) },
    async open(app) {
      await app.page.route(LINK.url, handlePageRequest);
      await app.page.getByRole('link', { name: LINK.title }).click();
      await waitUntilReady(app);
    },
  };
}

function createSettingsSheetScene(name, rowName, sessionValues) {
  return {
    name: `settings-${name}`,
    options: { path: 'settings', sessionValues },
    async open({ page, t }) {
      await page.getByRole('button', { name: t(`settings.${rowName}.title`) }).click();
      await page.getByRole('dialog').waitFor();
    },
  };
}

export const scenes = [
  createShuttlesScene('morning', '2027-01-11T08:32'),
  createShuttlesScene('leaving', '2027-01-11T08:20', ({ page }) =>
    page.getByRole('list').first().scrollIntoViewIfNeeded()
  ),
  createShuttlesScene('ended', '2027-01-15T22:30', ({ page, t }) =>
    page.getByText(t('shuttles.ended')).first().scrollIntoViewIfNeeded()
  ),
  createShuttlesScene('no-service', '2027-02-06T10:00'),
  createShuttlesScene('staff-saturday', '2027-01-11T10:02', async ({ pressControl, t }) => {
    await pressControl(t('shuttles.kinds.staff'), 'tab');
    await pressControl(t('common.dayTypes.saturday'), 'radio');
  }),
  ...createDownloadScenes('shuttles', 'shuttles', [buildShuttle({ validUntil: '2027-05-31' })]),
  createAlertScene('home', ''),
  createAlertScene('stop', 'stop/hkust-north'),
  createAlertScene('route', 'route/11M'),
  createAlertScene('shuttles', 'shuttles'),
  {
    name: 'service-alert-details',
    options: { prepare: serveJson('/alerts', ALERTS) },
    async open({ page }) {
      await page.getByText(ALERTS[0].title).click();
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'more-links', options: { path: 'more' }, open: waitForRole('link') },
  ...createDownloadScenes('more', 'links', [LINK]),
  createBrowserScene('loading', () => {}, waitForRole('progressbar')),
  createBrowserScene('error', (route) => route.abort(), waitForText('links.pageError.title')),
  createBrowserScene(
    'page',
    (route) => route.fulfill({ contentType: 'text/html', body: LINK_PAGE }),
    ({ page }) => page.frameLocator('iframe').getByRole('heading').waitFor()
  ),
  {
    name: 'settings-voice-on',
    options: { path: 'settings', storedValues: { settings: { voiceOn: true } } },
    open: waitForRole('switch'),
  },
  createSettingsSheetScene('language', 'language'),
  createSettingsSheetScene('clear-data', 'clearData'),
  createSettingsSheetScene('notifications-denied', 'testAlert', {
    notificationPermission: 'denied',
  }),
  { name: 'about-privacy', options: { path: 'about' }, open: waitForText('about.summary') },
  {
    name: 'about-credits',
    options: { path: 'about' },
    open: ({ page }) => page.getByRole('link').last().scrollIntoViewIfNeeded(),
  },
];
