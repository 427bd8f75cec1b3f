import { listProjections } from '@yau-lok/domain';

/**
 * Returns the progress in metres of each position along `line`, non-decreasing.
 *
 * The nearest point is ambiguous on spurs and loops, so dynamic programming assigns the positions
 * to segments in order, minimising the sum of each offset from the line and of
 * `getPenaltyMeters(positionIndex, progressMeters)`.
 */
export function locateStops(line, positions, getPenaltyMeters) {
  let candidates = line.segments.map(() => ({ cost: 0, progressMeters: 0, previous: null }));
  positions.forEach((position, positionIndex) => {
    candidates = extendCandidates(candidates, listProjections(line, position), (progressMeters) =>
      getPenaltyMeters(positionIndex, progressMeters)
    );
  });

  const progressMeters = [];
  for (let step = candidates.reduce(selectCheaper); step.previous; step = step.previous) {
    progressMeters.unshift(step.progressMeters);
  }
  return progressMeters;
}

// candidates[index] is the cheapest assignment so far that ends on the segment at `index`.
function extendCandidates(candidates, projections, getPenaltyMeters) {
  let cheapestEarlier = candidates[0];
  return projections.map(({ progressMeters, offsetMeters }, segmentIndex) => {
    const ownCost = offsetMeters + getPenaltyMeters(progressMeters);
    const extendCandidate = (previous) => {
      // On a shared segment, a position that projects behind its predecessor moves up to it.
      const orderedMeters = Math.max(progressMeters, previous.progressMeters);
      const cost = previous.cost + ownCost + (orderedMeters - progressMeters);
      return { cost, progressMeters: orderedMeters, previous };
    };
    const sameSegment = candidates[segmentIndex];
    const candidate = selectCheaper(extendCandidate(cheapestEarlier), extendCandidate(sameSegment));
    cheapestEarlier = selectCheaper(cheapestEarlier, sameSegment);
    return candidate;
  });
}

function selectCheaper(first, second) {
  return second.cost < first.cost ? second : first;
}
