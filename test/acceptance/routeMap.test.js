import { screen, within } from '@testing-library/react-native';

import { LIGHT_THEME } from '../../src/styles/themes.js';
import { pressControl, renderApp } from '../app/renderApp.js';
import { buildArrival, buildVehicle } from '../fixtures/records.js';
import { getTimeAfter } from '../fixtures/time.js';

test('a vehicle reported 3 minutes ago is greyed with "last seen 3 min ago"', async () => {
  await renderApp({
    path: 'route/11M',
    responses: { '/routes/11M/vehicles': [buildVehicle({ reportedAt: getTimeAfter(-3) })] },
  });

  const map = within(screen.getByTestId('map'));
  expect(map.getByText('last seen 3 min ago')).toBeOnTheScreen();
  expect(map.getByTestId('vehicle-disc')).toHaveStyle({
    backgroundColor: LIGHT_THEME.colors.staleVehicle,
  });
});

test('offline, Route Map shows the banner, no vehicles and only scheduled times', async () => {
  await renderApp({
    isOnline: false,
    responses: {
      '/routes/11M/arrivals': [buildArrival({ estimatedAt: getTimeAfter(2) })],
      '/routes/11M/vehicles': [buildVehicle()],
    },
  });

  await pressControl('Route 11-M');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.queryByTestId('vehicle-disc', { includeHiddenElements: true })).toBeNull();
  expect(screen.getAllByLabelText(/, scheduled, at HKUST \(North\)/)).toHaveLength(3);
  expect(screen.queryByText('estimated')).toBeNull();
});
