import { listUtcOffsets } from './listUtcOffsets.js';

const CALENDAR = { startDate: '2025-10-27', endDate: '2025-11-03' };

test('Hong Kong has one offset', () => {
  expect(listUtcOffsets('Asia/Hong_Kong', CALENDAR)).toMatchObject([{ offsetMinutes: 480 }]);
});

test('New York changes offset at the instant that daylight saving time ends', () => {
  expect(listUtcOffsets('America/New_York', CALENDAR).slice(0, 2)).toMatchObject([
    { offsetMinutes: -240 },
    { fromMs: Date.parse('2025-11-02T06:00Z'), offsetMinutes: -300 },
  ]);
});

test('a calendar that ends in 9999 lists no offset after 2100', () => {
  const offsets = listUtcOffsets('America/New_York', { ...CALENDAR, endDate: '9999-12-31' });

  expect(new Date(offsets.at(-1).fromMs).getUTCFullYear()).toBe(2099);
});
