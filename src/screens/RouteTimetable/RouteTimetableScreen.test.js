import { FlashList } from '@shopify/flash-list';
import { screen } from '@testing-library/react-native';

import { advanceSeconds, pressControl, renderApp } from '../../../test/app/renderApp';
import { buildServiceAlert } from '../../../test/fixtures/content';
import { timetables } from '../../api/bundledNetwork.json';

const path = 'route/11M/timetable';

test('shows the last minibus from campus two taps from Home, offline too', async () => {
  await renderApp({ isOnline: false });

  await pressControl('Route 11');
  await pressControl('Timetable');

  expect(screen.getByLabelText('Route 11, Departures from HKUST (South)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last minibus, 00:00')).toBeOnTheScreen();
});

test('shows the times at another stop that the rider picks', async () => {
  await renderApp({ path: 'route/11/timetable' });

  await pressControl(/Departures from/);
  await pressControl('Hang Hau Village', 'radio');

  expect(screen.getByLabelText('Last minibus, 23:50')).toBeOnTheScreen();
});

test('moves the mark to the following departure as time passes', async () => {
  await renderApp({ path, nowMs: Date.parse('2027-01-11T16:05:59+08:00') });

  await advanceSeconds(1);

  expect(screen.getByLabelText(/next departure/)).toHaveTextContent(/^16:10/);
});

test('does not re-render the list at a clock tick between departures', async () => {
  await renderApp({ path });
  const { props } = screen.UNSAFE_getByType(FlashList.type);

  await advanceSeconds(61);

  expect(screen.UNSAFE_getByType(FlashList.type).props).toBe(props);
});

test('changes to the Saturday timetable once the last minibus of Friday has left', async () => {
  await renderApp({ path, nowMs: Date.parse('2027-01-16T00:00:59+08:00') });
  expect(screen.getByRole('radio', { name: 'Weekday' })).toBeChecked();

  await advanceSeconds(1);

  expect(screen.getByRole('radio', { name: 'Saturday' })).toBeChecked();
});

test('shows another day type without a next departure', async () => {
  await renderApp({ path });
  await pressControl('To HKUST (North)', 'tab');

  await pressControl('Holiday', 'radio');

  expect(screen.getByLabelText('First minibus, 06:30')).toBeOnTheScreen();
  expect(screen.queryByText('Next')).toBeNull();
});

test('selects the holiday timetable on a public holiday', async () => {
  await renderApp({ path, nowMs: Date.parse('2027-02-08T23:00:00+08:00') });

  expect(screen.getByRole('radio', { name: 'Holiday' })).toBeChecked();
});

test('expands a headway band to its departures', async () => {
  await renderApp({ path });

  await pressControl('20:00 to 00:00, every 6 minutes');

  expect(screen.getByText('23:54')).toBeOnTheScreen();
});

test('shows an alert for the route once', async () => {
  await renderApp({ path, responses: { '/alerts': [buildServiceAlert({ routeIds: ['11M'] })] } });

  expect(screen.getAllByText('Typhoon signal 8')).toHaveLength(1);
});

test('says when a day has no service', async () => {
  const schedules = timetables.schedules.filter(({ serviceId }) => serviceId !== 'sun_holiday');
  await renderApp({ path, responses: { '/timetables': { ...timetables, schedules } } });

  await pressControl('Holiday', 'radio');

  expect(screen.getByText('No service on this day')).toBeOnTheScreen();
});

test('says when the timetable is out of date', async () => {
  await renderApp({ path, nowMs: Date.parse('2028-01-10T10:00:00+08:00') });

  expect(screen.getByText('Timetable out of date')).toBeOnTheScreen();
});
