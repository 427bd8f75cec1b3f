import { parseReport } from './parseReport.js';

const NOW_MS = Date.parse('2027-01-11T02:02:00Z');
const FIX_TIME_MS = Date.parse('2027-01-11T02:01:00Z');

function parseParameters(overrides) {
  return parseReport({
    parameters: { lat: '22.33', lon: '114.26', ...overrides },
    vehicle: { vehicleId: '11M-1', routeId: '11M' },
    nowMs: NOW_MS,
  });
}

test('converts text parameters to a report', () => {
  const { report } = parseParameters({
    timestamp: `${FIX_TIME_MS}`,
    bearing: '7.5',
    accuracy: '4',
  });

  expect(report).toEqual({
    vehicleId: '11M-1',
    routeId: '11M',
    reportedAtMs: FIX_TIME_MS,
    lat: 22.33,
    lon: 114.26,
    heading: 7.5,
    accuracyMeters: 4,
  });
});

test.each([
  `${FIX_TIME_MS / 1000}`,
  `${FIX_TIME_MS / 1000}.0`,
  FIX_TIME_MS,
  '2027-01-11T02:01:00.000Z',
  '2027-01-11T10:01:00+08:00',
  '2027-01-11T10:01:00+0800',
  '2027-01-11T10:01:00 08:00',
])('reads the timestamp %p', (timestamp) => {
  expect(parseParameters({ timestamp }).report.reportedAtMs).toBe(FIX_TIME_MS);
});

test('dates a report without a timestamp now', () => {
  expect(parseParameters({}).report.reportedAtMs).toBe(NOW_MS);
});

test("dates a report now if the tracker's clock is up to 60 s ahead", () => {
  expect(parseParameters({ timestamp: '2027-01-11T02:03:00Z' }).report.reportedAtMs).toBe(NOW_MS);
});

test.each([-1, '', 'NaN', null, undefined])(
  'reads a bearing or accuracy of %p as unknown',
  (value) => {
    const { report } = parseParameters({ bearing: value, accuracy: value });

    expect(report).toMatchObject({ heading: null, accuracyMeters: null });
  }
);

test.each([
  [{ lat: '' }, 'invalid_coordinates'],
  [{ lat: null }, 'invalid_coordinates'],
  [{ lat: '114.26', lon: '22.33' }, 'invalid_coordinates'],
  [{ lat: '0.0', lon: '0.0' }, 'invalid_coordinates'],
  [{ timestamp: '{2}' }, 'invalid_timestamp'],
  [{ timestamp: '2027-01-11T10:01:00' }, 'invalid_timestamp'],
  [{ timestamp: '2027-02-30T10:01:00Z' }, 'invalid_timestamp'],
  [{ timestamp: '2027-01-11T02:03:01Z' }, 'future_timestamp'],
  [{ timestamp: '2027-01-10T20:01:59Z' }, 'expired_timestamp'],
])('discards %j as %s', (overrides, discardReason) => {
  expect(parseParameters(overrides)).toEqual({ discardReason });
});
