import { screen } from '@testing-library/react-native';

import { advanceSeconds, pressControl, renderApp } from '../../../test/app/renderApp';
import { buildShuttle } from '../../../test/fixtures/content';

const SHUTTLES = [
  buildShuttle(),
  buildShuttle({ dayType: 'saturday', departures: ['08:30'] }),
  buildShuttle({ kind: 'staff', origin: 'North Point', departures: ['17:45'] }),
];

function openShuttles({ dateTime = '2027-01-11T10:02', shuttles = SHUTTLES, ...options } = {}) {
  const nowMs = Date.parse(`${dateTime}+08:00`);
  return renderApp({ path: 'shuttles', nowMs, responses: { '/shuttles': shuttles }, ...options });
}

test('shows a service under its origin, with its hours and the date of the last update', async () => {
  await openShuttles();

  expect(screen.getByRole('heading', { name: 'From Diamond Hill' })).toBeOnTheScreen();
  expect(screen.getByText('Monday to Friday')).toBeOnTheScreen();
  expect(screen.getByText('Updated 4 January 2027')).toBeOnTheScreen();
});

test('counts down to the next departure', async () => {
  await openShuttles({ dateTime: '2027-01-11T10:13:59' });

  await advanceSeconds(1);

  expect(screen.getByLabelText('Leaves in 1 minute')).toHaveTextContent('1 min');
});

test('says "Leaving" during the minute of the departure', async () => {
  await openShuttles({ dateTime: '2027-01-11T10:15:30' });

  expect(screen.getByText('Leaving')).toBeOnTheScreen();
});

test('the staff tab shows only staff shuttles', async () => {
  await openShuttles();

  await pressControl('Staff shuttle', 'tab');

  expect(screen.getByRole('listitem')).toHaveTextContent('17:45Next');
});

test('the day selector shows another day’s departures, with none marked', async () => {
  await openShuttles();

  await pressControl('Saturday', 'radio');

  expect(screen.getByRole('listitem')).toHaveAccessibleName('08:30, To HKUST');
});

test('the day selector returns to the current day type at midnight', async () => {
  await openShuttles({ dateTime: '2027-01-11T23:59:59' });
  await pressControl('Saturday', 'radio');

  await advanceSeconds(1);

  expect(screen.getByRole('radio', { name: 'Weekday' })).toBeChecked();
});

test('after the last departure, says so and gives the service’s next one', async () => {
  await openShuttles({ dateTime: '2027-01-15T22:00' });

  expect(screen.getByText('No more departures today')).toBeOnTheScreen();
  expect(screen.getByText('Next: 08:30 tomorrow')).toBeOnTheScreen();
});

test.each([
  ['2027-01-11T10:02', 'First shuttle tomorrow, 10:00, From Diamond Hill'],
  ['2027-01-15T22:00', 'First shuttle tomorrow, 08:30, From Diamond Hill'],
  ['2027-01-16T01:00', 'First shuttle today, 08:30, From Diamond Hill'],
  ['2027-01-16T12:00', 'First shuttle on Monday 18 January, 10:00, From Diamond Hill'],
])('at %s, shows "%s"', async (dateTime, expectedLabel) => {
  await openShuttles({ dateTime });

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('on a Wednesday outside term, Weekday stays selected with no service', async () => {
  const shuttles = [buildShuttle({ validFrom: '2027-02-01' })];

  await openShuttles({ dateTime: '2027-01-13T10:02', shuttles });

  expect(screen.getByRole('radio', { name: 'Weekday' })).toBeChecked();
  expect(screen.getByText('No service today')).toBeOnTheScreen();
});

test('selects Holiday on a public holiday while offline', async () => {
  const storedValues = { shuttles: SHUTTLES };

  await openShuttles({ dateTime: '2027-02-08T10:02', isOnline: false, storedValues });

  expect(screen.getByRole('radio', { name: 'Holiday' })).toBeChecked();
});

test('warns that public holidays are unknown after the calendar’s end', async () => {
  await openShuttles({ dateTime: '2099-01-01T10:02' });

  expect(screen.getByText(/public holidays is out of date/)).toBeOnTheScreen();
});

test('says when no timetable is published', async () => {
  await openShuttles({ shuttles: [] });

  expect(screen.getByText('No timetable published yet')).toBeOnTheScreen();
});

test('shows the editor’s Chinese text, and English where there is none', async () => {
  const shuttles = [buildShuttle({ translations: { 'zh-Hant': { origin: '鑽石山' } } })];

  await openShuttles({ shuttles, storedValues: { settings: { language: 'zh-Hant' } } });

  expect(screen.getByRole('heading', { name: '由鑽石山開出' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'To HKUST' })).toBeOnTheScreen();
});
