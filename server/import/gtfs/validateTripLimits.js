import { countDepartures } from './buildPatterns.js';
import { createProblem, ImportError } from '../ImportError.js';

// Locating a trip's stops takes time in proportion to the product of these two.
const MAX_STOPS_PER_TRIP = 250;
const MAX_POINTS_PER_SHAPE = 20_000;
// The server and the phone expand every headway band, so a few rows could exhaust their memory.
const MAX_DEPARTURE_COUNT = 100_000;

/** Throws an ImportError if the joined `trips` are too large to process. */
export function validateTripLimits(trips) {
  for (const trip of trips) {
    if (trip.stopTimes.length > MAX_STOPS_PER_TRIP) {
      const cause = `exceeds the limit of ${MAX_STOPS_PER_TRIP} stops`;
      throw new ImportError([createProblem(trip, 'trip_id', cause)]);
    }
    if (trip.shapePoints.length > MAX_POINTS_PER_SHAPE) {
      const cause = `exceeds the limit of ${MAX_POINTS_PER_SHAPE} points`;
      throw new ImportError([createProblem(trip, 'shape_id', cause)]);
    }
  }
  if (countDepartures(trips) > MAX_DEPARTURE_COUNT) {
    const cause = `with frequencies.txt, exceeds the limit of ${MAX_DEPARTURE_COUNT} departures`;
    throw new ImportError([{ fileName: 'trips.txt', cause }]);
  }
}
