import { screen } from '@testing-library/react-native';

import { advanceSeconds, pressControl, renderApp } from '../../../test/app/renderApp';
import { buildServiceAlert } from '../../../test/fixtures/content';
import { getTimeAfter } from '../../../test/fixtures/time';

const TYPHOON = buildServiceAlert();
const DIVERSION = buildServiceAlert({ id: 'diversion', title: 'Diversion', routeIds: ['11M'] });

function launchWithAlerts(alerts, path) {
  return renderApp({ path, responses: { '/alerts': alerts } });
}

function querySummary() {
  return screen.queryByRole('button', { name: /^Service alert/ });
}

test.each(['', 'stop/hkust-north'])('a route’s alert shows at "/%s"', async (path) => {
  await launchWithAlerts([DIVERSION], path);

  expect(querySummary()).toHaveAccessibleName('Service alert: Diversion');
});

test.each(['shuttles', 'stop/hkust-south'])('a route’s alert is absent at "/%s"', async (path) => {
  await launchWithAlerts([DIVERSION], path);

  expect(querySummary()).toBeNull();
});

test.each(['shuttles', 'stop/hkust-south'])('a network-wide alert shows at "/%s"', async (path) => {
  await launchWithAlerts([TYPHOON], path);

  expect(querySummary()).toHaveAccessibleName('Service alert: Typhoon signal 8');
});

test('several alerts share one row, which names the network-wide one', async () => {
  await launchWithAlerts([DIVERSION, TYPHOON]);

  expect(querySummary()).toHaveAccessibleName('Service alert: Typhoon signal 8, 1 more alert');
});

test('one tap shows the full text and the period in campus time', async () => {
  await launchWithAlerts([DIVERSION]);

  await pressControl(/^Service alert/);

  expect(screen.getByText(DIVERSION.description)).toBeOnTheScreen();
  expect(screen.getByText('11 January 2027, 10:00')).toBeOnTheScreen();
  expect(screen.getByText('11 January 2027, 11:00')).toBeOnTheScreen();
});

test('a stored alert disappears at its end while offline', async () => {
  const serviceAlerts = [buildServiceAlert({ endsAt: getTimeAfter(1) })];
  await renderApp({ isOnline: false, storedValues: { serviceAlerts } });
  await advanceSeconds(59);
  expect(querySummary()).toBeOnTheScreen();

  await advanceSeconds(1);

  expect(querySummary()).toBeNull();
});

test('a withdrawn alert disappears at the next poll', async () => {
  const { server } = await launchWithAlerts([TYPHOON]);
  server.responses['/alerts'] = [];

  await advanceSeconds(60);

  expect(querySummary()).toBeNull();
});

test('an alert is announced once, across polls and screens', async () => {
  const { adapters } = await launchWithAlerts([TYPHOON]);

  await advanceSeconds(60);
  await pressControl('Shuttles', 'tab');

  expect(adapters.screenReader.announce.mock.calls).toEqual([['Service alert: Typhoon signal 8']]);
});
