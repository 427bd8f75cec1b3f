import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../app/renderApp.js';
import { buildArrival, buildFavourite } from '../fixtures/records.js';
import { getTimeAfter } from '../fixtures/time.js';

function buildRoute11Arrivals(waitsInMinutes) {
  return {
    '/stops/hkust-south/arrivals': waitsInMinutes.map((minutes) =>
      buildArrival({
        directionId: '11_0',
        stopId: 'hkust-south',
        estimatedAt: getTimeAfter(minutes),
      })
    ),
  };
}

test('a fresh install shows the route chips and the empty favourites message', async () => {
  await renderApp();

  for (const routeName of ['11', '11-M', '11-S', '12', '792-M']) {
    expect(screen.getByRole('button', { name: `Route ${routeName}` })).toBeOnTheScreen();
  }
  expect(screen.getByText('No favourite stops yet. Pick a route to add one.')).toBeOnTheScreen();
});

test('a starred stop appears on Home with at most three arrivals', async () => {
  await renderApp({ path: 'stop/hkust-south', responses: buildRoute11Arrivals([2, 6, 9, 14]) });

  await pressControl('Add to favourites');
  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'HKUST (South)' })).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Route 11, arriving in/)).toHaveLength(3);
});

test('an arrival estimated 7 minutes away shows "7 min" with the estimated badge', async () => {
  await renderApp({ path: 'stop/hkust-south', responses: buildRoute11Arrivals([7]) });

  expect(screen.getByText('7 min')).toBeOnTheScreen();
  expect(screen.getByText('estimated')).toBeOnTheScreen();
});

test('a time on Home has a spoken label with route, minutes, status and stop', async () => {
  await renderApp({
    isScreenReaderOn: true,
    storedValues: { favourites: [buildFavourite({ stopId: 'hkust-south' })] },
    responses: buildRoute11Arrivals([4]),
  });

  expect(
    screen.getByLabelText(
      'Route 11, arriving in 4 minutes, estimated, at HKUST (South), to Choi Hung'
    )
  ).toHaveProp('accessible', true);
});
