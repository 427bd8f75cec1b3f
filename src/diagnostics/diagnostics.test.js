import { screen } from '@testing-library/react-native';
import { DIAGNOSTIC_EVENTS } from '@yau-lok/domain';

import { diagnosticEventSchema } from '../../server/routes/diagnostics';
import { launchArrivalSetup } from '../../test/app/reminderSteps';
import { advanceSeconds, pressControl, renderApp } from '../../test/app/renderApp';

jest.mock('../screens/More/MoreScreen', () => ({
  MoreScreen() {
    throw new Error('Render failure');
  },
}));

const DIAGNOSTICS_ON = { storedValues: { settings: { diagnosticsOn: true } } };

function listEvents(server, eventName) {
  return server.requests
    .filter(({ path }) => path === '/diagnostics')
    .map(({ body }) => JSON.parse(body))
    .filter(({ name }) => !eventName || name === eventName);
}

async function triggerEveryEvent(options) {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  const { server } = await launchArrivalSetup(options);
  await pressControl(/^Save/);
  server.failure = 'serverError';
  await advanceSeconds(15);
  await pressControl('Back');
  await pressControl('More', 'tab');
  return listEvents(server);
}

test('sends nothing while diagnostics are off, which is the default', async () => {
  expect(await triggerEveryEvent()).toEqual([]);
});

test('sends every kind of event, each in a form that the server accepts', async () => {
  const events = await triggerEveryEvent(DIAGNOSTICS_ON);

  const acceptedNames = events.map((event) => diagnosticEventSchema.parse(event).name);
  expect(new Set(acceptedNames)).toEqual(new Set(Object.keys(DIAGNOSTIC_EVENTS)));
});

test('stops sending when the rider turns diagnostics off', async () => {
  const { server } = await renderApp({ path: 'settings', ...DIAGNOSTICS_ON });
  const eventCount = listEvents(server).length;

  await pressControl(/^Anonymous diagnostics/, 'switch');
  await pressControl('Back');

  expect(listEvents(server)).toHaveLength(eventCount);
});

test('counts each screen view once', async () => {
  const { server } = await renderApp(DIAGNOSTICS_ON);

  await pressControl('Settings');
  await pressControl('Back');
  await pressControl('Shuttles', 'tab');

  const screenNames = listEvents(server, 'screen_viewed').map((event) => event.screen);
  expect(screenNames).toEqual(['Home', 'Settings', 'Home', 'Shuttles']);
});

test.each([
  ['timeout', 'timeout'],
  ['serverError', 'server'],
  ['loginPage', 'malformed'],
])('reports the feed failure "%s" once, as "%s"', async (failure, reason) => {
  const { server } = await launchArrivalSetup(DIAGNOSTICS_ON);
  server.failure = failure;

  await advanceSeconds(60);

  expect(listEvents(server, 'feed_failed')).toEqual([expect.objectContaining({ reason })]);
});

test('drops an event that fails to send', async () => {
  const { server } = await renderApp({ failure: 'serverError', ...DIAGNOSTICS_ON });

  await advanceSeconds(60);

  expect(listEvents(server, 'app_opened')).toHaveLength(1);
});

test('navigates without waiting for an event’s response', async () => {
  await renderApp({ failure: 'timeout', ...DIAGNOSTICS_ON });

  await pressControl('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
