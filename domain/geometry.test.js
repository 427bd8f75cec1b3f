import {
  createRouteLine,
  getDistanceMeters,
  getHeading,
  getPositionAlongLine,
  listProjections,
} from './geometry.js';

// At this latitude, 0.01° is 1,107 m north or 1,030 m east.
const ORIGIN = { lat: 22.3, lon: 114.2 };
const NORTH = { lat: 22.31, lon: 114.2 };
const EAST = { lat: 22.3, lon: 114.21 };

function createLine(...positions) {
  return createRouteLine(positions.map(({ lat, lon }) => [lat, lon]));
}

function matchWholeMeters(meters) {
  return expect.closeTo(meters, 0);
}

test.each([
  ['north', NORTH, 1107],
  ['east', EAST, 1030],
])('measures the distance to the %s', (_, position, expectedMeters) => {
  expect(getDistanceMeters(ORIGIN, position)).toBeCloseTo(expectedMeters, 0);
});

test.each([
  [0, ORIGIN, NORTH],
  [90, ORIGIN, EAST],
  [180, NORTH, ORIGIN],
  [270, EAST, ORIGIN],
])('gives the compass heading %i', (expected, from, to) => {
  expect(getHeading(from, to)).toBe(expected);
});

test('a heading just west of north rounds to 0, not 360', () => {
  expect(getHeading(ORIGIN, { ...NORTH, lon: 114.19999 })).toBe(0);
});

test("a line's length is the sum of its segments", () => {
  expect(createLine(ORIGIN, NORTH, ORIGIN, EAST).lengthMeters).toBeCloseTo(3245, 0);
});

test('a position beside an out-and-back spur projects onto both passes', () => {
  const projections = listProjections(createLine(ORIGIN, NORTH, ORIGIN), {
    lat: 22.301,
    lon: 114.2001,
  });

  expect(projections).toEqual([
    { progressMeters: matchWholeMeters(111), offsetMeters: matchWholeMeters(10), heading: 0 },
    { progressMeters: matchWholeMeters(2104), offsetMeters: matchWholeMeters(10), heading: 180 },
  ]);
});

test('omits segments beyond maxOffsetMeters', () => {
  expect(listProjections(createLine(NORTH, ORIGIN, EAST), EAST, 50)).toMatchObject([
    { heading: 90 },
  ]);
});

test('a repeated shape point projects to a finite progress', () => {
  const projections = listProjections(createLine(ORIGIN, ORIGIN, NORTH), EAST);

  expect(projections.map((projection) => projection.progressMeters)).toEqual([0, 0]);
});

test('finds the position and heading after a corner', () => {
  expect(getPositionAlongLine(createLine(NORTH, ORIGIN, EAST), 1107 + 515)).toEqual({
    lat: 22.3,
    lon: expect.closeTo(114.205, 4),
    heading: 90,
  });
});

test.each([
  [-10, ORIGIN],
  [5000, NORTH],
])('clamps a progress of %i m to the line', (progressMeters, expected) => {
  expect(getPositionAlongLine(createLine(ORIGIN, NORTH), progressMeters)).toMatchObject(expected);
});
