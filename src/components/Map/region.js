// About 1.1 km, so that a single position is shown with its surroundings.
const MIN_SPAN_DEGREES = 0.01;
// Leaves room for the markers at the edges.
const MARGIN_FACTOR = 1.3;

function measureRange(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, span: Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES) };
}

/** Returns the map region that contains all `positions`, which are { lat, lon }. */
export function getEnclosingRegion(positions) {
  const latRange = measureRange(positions.map(({ lat }) => lat));
  const lonRange = measureRange(positions.map(({ lon }) => lon));
  return {
    latitude: latRange.center,
    longitude: lonRange.center,
    latitudeDelta: latRange.span,
    longitudeDelta: lonRange.span,
  };
}
