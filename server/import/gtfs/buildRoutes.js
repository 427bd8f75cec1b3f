import Color from 'color';

import { groupBy } from '../../collections.js';

// GTFS defaults to black on white, which cannot be seen as a line on the map.
const DEFAULT_ROUTE_COLOR = '#0B6B45';

/** Returns the routes that have trips, in the order of routes.txt. */
export function buildRoutes(tables, directions, getTranslations) {
  const directionsByRouteId = groupBy(directions, (direction) => direction.routeId);
  const rulesByFareId = groupBy(tables.fare_rules, (rule) => rule.fare_id);
  return tables.routes
    .filter((route) => directionsByRouteId.has(route.route_id))
    .map((route) => ({
      id: route.route_id,
      shortName: route.route_short_name ?? route.route_long_name,
      longName: route.route_long_name ?? route.route_short_name,
      mode: route.vehicle_mode,
      ...getRouteColors(route),
      fare: findFullFare(route, tables.fare_attributes, rulesByFareId),
      translations: getTranslations(route, 'route_long_name', 'longName'),
      directions: directionsByRouteId.get(route.route_id),
    }));
}

function getRouteColors({ route_color: feedColor, route_text_color: feedTextColor }) {
  if (feedColor && feedTextColor) return { color: feedColor, textColor: feedTextColor };
  const color = feedColor ?? DEFAULT_ROUTE_COLOR;
  const getContrast = (textColor) => Color(color).contrast(Color(textColor));
  return {
    color,
    textColor: getContrast('#FFFFFF') >= getContrast('#000000') ? '#FFFFFF' : '#000000',
  };
}

// The full fare is the highest that applies. A fare without rules applies to all routes of its agency.
function findFullFare(route, fares, rulesByFareId) {
  const [fullFare] = fares
    .filter((fare) =>
      rulesByFareId.has(fare.fare_id)
        ? rulesByFareId.get(fare.fare_id).some((rule) => rule.route_id === route.route_id)
        : !fare.agency_id || !route.agency_id || fare.agency_id === route.agency_id
    )
    .sort((first, second) => second.price - first.price);
  return fullFare ? { price: fullFare.price, currency: fullFare.currency_type } : null;
}
