import { campusNetwork } from '../../../test/server/campus.js';
import { CALENDAR_HEADER, setUpFeedReader } from '../../../test/server/gtfsFeeds.js';

const readFeed = setUpFeedReader();

async function readTimetables(exceptionLines, tables) {
  const calendarDates = ['service_id,date,exception_type', ...exceptionLines];
  return (await readFeed({ calendar_dates: calendarDates, ...tables })).timetables;
}

test('a service combines its weekly pattern with its exceptions', async () => {
  const { services } = await readTimetables(['weekday,20270109,1', 'weekday,20270208,2']);

  expect(services).toEqual([
    {
      id: 'weekday',
      daysOfWeek: [1, 2, 3, 4, 5],
      startDate: '2027-01-01',
      endDate: '2027-12-31',
      addedDates: ['2027-01-09'],
      removedDates: ['2027-02-08'],
    },
  ]);
});

test('a feed can list all its dates in calendar_dates.txt', async () => {
  const timetables = await readTimetables(['weekday,20270112,1', 'weekday,20270111,1'], {
    calendar: null,
  });

  expect(timetables).toMatchObject({
    startDate: '2027-01-11',
    endDate: '2027-01-12',
    holidays: [],
    services: [{ daysOfWeek: [], addedDates: ['2027-01-11', '2027-01-12'] }],
  });
});

test('an added date extends the end of the calendar', async () => {
  expect((await readTimetables(['weekday,20280103,1'])).endDate).toBe('2028-01-03');
});

test('Lunar New Year runs Sunday service and so is a holiday', () => {
  const holidays = campusNetwork.timetables.holidays.filter((date) => date.startsWith('2027-02'));

  expect(holidays).toEqual(['2027-02-06', '2027-02-08', '2027-02-09']);
});

test('a weekday without service is a holiday when Sundays have none either', async () => {
  expect((await readTimetables(['weekday,20270208,2'])).holidays).toEqual(['2027-02-08']);
});

test('an extra day of weekday service is not a holiday', async () => {
  expect((await readTimetables(['weekday,20270109,1'])).holidays).toEqual([]);
});

test('a feed with the same service every day has no holidays', async () => {
  const calendar = [CALENDAR_HEADER, 'weekday,1,1,1,1,1,1,1,20270101,20271231'];

  expect((await readTimetables(['weekday,20270208,1'], { calendar })).holidays).toEqual([]);
});
