import { getCrossingTimeMs, toTrajectory } from './trajectory.js';

const trajectory = toTrajectory({
  startMeters: 100,
  startedAtMs: 1000,
  stepSeconds: [2, 10],
  progressMeters: 160,
  endedAtMs: 17_000,
});

test.each([
  ['the start', 100, 1000],
  ['a point within a step', 130, 5000],
  ['a point within the last, partial step', 155, 15_000],
  ['the end', 160, 17_000],
])('returns when the vehicle passed %s', (_, meters, expectedMs) => {
  expect(getCrossingTimeMs(trajectory, meters)).toBe(expectedMs);
});

test.each([99, 161])('returns null at %i m, outside the observed part', (meters) => {
  expect(getCrossingTimeMs(trajectory, meters)).toBeNull();
});
