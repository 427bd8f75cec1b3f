import { updateMotion } from './motion.js';

// 0.0001 degrees of longitude are about 10 m here.
function buildFix(lonOffset, fields) {
  return { lat: 22.3, lon: 114.2 + lonOffset, heading: null, accuracyMeters: 0, ...fields };
}

const start = updateMotion(null, buildFix(0));
const eastbound = updateMotion(start, buildFix(0.001));

test('derives the heading from positions when the tracker sends none', () => {
  expect(eastbound.heading).toBe(90);
});

test("prefers the tracker's heading", () => {
  expect(updateMotion(start, buildFix(0.001, { heading: 75 })).heading).toBe(75);
});

test('holds the heading while the vehicle stands', () => {
  expect(updateMotion(eastbound, buildFix(0.0009, { heading: 200 })).heading).toBe(90);
});

test('holds the heading through a move that poor accuracy explains', () => {
  expect(updateMotion(eastbound, buildFix(0.0005, { accuracyMeters: 50 })).heading).toBe(90);
});
