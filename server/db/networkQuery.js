const DIRECTIONS_OF_ROUTE = `
  SELECT json_build_object(
    'id', id,
    'routeId', route_id,
    'headsign', headsign,
    'stopIds', ARRAY(
      SELECT stop_id FROM direction_stops WHERE direction_id = directions.id ORDER BY stop_index
    ),
    'shape', shape,
    'stopProgressMeters', ARRAY(
      SELECT progress_meters FROM direction_stops
      WHERE direction_id = directions.id ORDER BY stop_index
    ),
    'translations', translations
  )
  FROM directions WHERE route_id = routes.id ORDER BY sort_order`;

const ROUTES = `
  SELECT json_build_object(
    'id', id,
    'shortName', short_name,
    'longName', long_name,
    'mode', mode,
    'color', color,
    'textColor', text_color,
    'fare', CASE WHEN fare_price IS NOT NULL
      THEN json_build_object('price', fare_price, 'currency', fare_currency)
    END,
    'translations', translations,
    'directions', ARRAY(${DIRECTIONS_OF_ROUTE})
  )
  FROM routes ORDER BY sort_order`;

const ROUTE_IDS_OF_STOP = `
  SELECT routes.id
  FROM direction_stops
  JOIN directions ON directions.id = direction_id
  JOIN routes ON routes.id = route_id
  WHERE stop_id = stops.id
  GROUP BY routes.id ORDER BY routes.sort_order`;

const STOPS = `
  SELECT json_build_object(
    'id', id,
    'name', name,
    'lat', lat,
    'lon', lon,
    'routeIds', ARRAY(${ROUTE_IDS_OF_STOP}),
    'isCampus', is_campus,
    'platformIds', platform_ids,
    'translations', translations
  )
  FROM stops ORDER BY sort_order`;

const SERVICES = `
  SELECT json_build_object(
    'id', id,
    'daysOfWeek', days_of_week,
    'startDate', start_date,
    'endDate', end_date,
    'addedDates', added_dates,
    'removedDates', removed_dates
  )
  FROM services ORDER BY sort_order`;

const SCHEDULES = `
  SELECT json_strip_nulls(json_build_object(
    'tripId', trip_id,
    'directionId', direction_id,
    'serviceId', service_id,
    'startSeconds', start_seconds,
    'stopOffsetsSeconds', stop_offsets_seconds,
    'stopDwellsSeconds', stop_dwells_seconds,
    'stopSequences', stop_sequences,
    'headwayBands', ARRAY(
      SELECT json_build_object(
        'startSeconds', start_seconds, 'endSeconds', end_seconds, 'headwaySeconds', headway_seconds
      )
      FROM headway_bands WHERE trip_id = schedules.trip_id ORDER BY start_seconds
    )
  ))
  FROM schedules ORDER BY sort_order`;

/** One statement reads one database snapshot, so it never returns parts of two imports. */
export const NETWORK_QUERY = `
  SELECT
    to_json(ARRAY(${ROUTES})) AS routes,
    to_json(ARRAY(${STOPS})) AS stops,
    json_build_object(
      'timeZone', time_zone,
      'utcOffsets', ARRAY(
        SELECT json_build_object('fromMs', from_ms, 'offsetMinutes', offset_minutes)
        FROM utc_offsets ORDER BY from_ms
      ),
      'startDate', start_date,
      'endDate', end_date,
      'holidays', holidays,
      'services', ARRAY(${SERVICES}),
      'attributions', ARRAY(
        SELECT json_build_object('name', name, 'url', url) FROM attributions ORDER BY sort_order
      ),
      'schedules', ARRAY(${SCHEDULES})
    ) AS timetables
  FROM feed`;
