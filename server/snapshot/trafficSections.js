// Time spent this close to a stop is boarding or a layover, and says nothing about traffic. The zone
// is longer after a stop, because GPS noise can only move a standing vehicle's progress forwards.
const STOP_ZONE = { beforeMeters: 50, afterMeters: 90 };
const TERMINUS_ZONE = { beforeMeters: 150, afterMeters: 150 };
const MIN_SECTION_METERS = 400;

// Element i is the road between stop i and stop i + 1, outside both stops' zones. Where the zones
// overlap it has no length, and still extends its section so that a queue there is seen.
function listLinks({ stopProgressMeters }) {
  const lastIndex = stopProgressMeters.length - 1;
  const getZone = (stopIndex) =>
    stopIndex === 0 || stopIndex === lastIndex ? TERMINUS_ZONE : STOP_ZONE;
  return stopProgressMeters.slice(1).map((stopMeters, index) => {
    const toMeters = stopMeters - getZone(index + 1).beforeMeters;
    const fromMeters = Math.min(stopProgressMeters[index] + getZone(index).afterMeters, toMeters);
    return { fromMeters, toMeters };
  });
}

function takeSection(links) {
  const section = [];
  let lengthMeters = 0;
  for (const link of links) {
    if (lengthMeters >= MIN_SECTION_METERS) break;
    section.push(link);
    lengthMeters += link.toMeters - link.fromMeters;
  }
  return section;
}

/**
 * Returns, for each stop of `direction`, the { fromMeters, toMeters } links on which its traffic is
 * measured, in driving order: the road that leads to it, or for the first stop the road ahead.
 */
export function listTrafficSections(direction) {
  const links = listLinks(direction);
  return direction.stopIds.map((_, stopIndex) => {
    const approach = takeSection(links.slice(0, stopIndex).reverse()).reverse();
    return approach.some(({ fromMeters, toMeters }) => fromMeters < toMeters)
      ? approach
      : takeSection(links);
  });
}
