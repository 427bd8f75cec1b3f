// Time spent this close to a stop is boarding or a layover, and says nothing about traffic.
const STOP_ZONE_METERS = 60;
const TERMINUS_ZONE_METERS = 150;
const MIN_SECTION_METERS = 400;

// Element i is the road between stop i and stop i + 1, outside both stops' zones.
function listLinks({ stopProgressMeters }) {
  const lastIndex = stopProgressMeters.length - 1;
  const getZoneMeters = (stopIndex) =>
    stopIndex === 0 || stopIndex === lastIndex ? TERMINUS_ZONE_METERS : STOP_ZONE_METERS;
  return stopProgressMeters.slice(1).map((stopMeters, index) => ({
    fromMeters: stopProgressMeters[index] + getZoneMeters(index),
    toMeters: stopMeters - getZoneMeters(index + 1),
  }));
}

function takeSection(links) {
  const section = [];
  let lengthMeters = 0;
  for (const link of links.filter(({ fromMeters, toMeters }) => fromMeters < toMeters)) {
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
    return approach.length > 0 ? approach : takeSection(links);
  });
}
