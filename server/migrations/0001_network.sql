-- Servers poll this one row, and reload the network and the content when it changes.
CREATE TABLE data_version (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  version bigint NOT NULL
);
INSERT INTO data_version (version) VALUES (0);

CREATE FUNCTION increment_data_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE data_version SET version = version + 1;
  RETURN NULL;
END $$;

-- The trigger runs before each statement, so every writer locks data_version first. Writers
-- therefore run one at a time and cannot deadlock on rows.
CREATE PROCEDURE create_data_version_triggers(VARIADIC table_names text[]) LANGUAGE plpgsql AS $$
DECLARE
  table_name text;
BEGIN
  FOREACH table_name IN ARRAY table_names LOOP
    EXECUTE format(
      'CREATE TRIGGER increment_data_version BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON %I
       FOR EACH STATEMENT EXECUTE FUNCTION increment_data_version()',
      table_name
    );
  END LOOP;
END $$;

CREATE DOMAIN hex_color AS text CHECK (VALUE ~ '^#[0-9A-Fa-f]{6}$');

-- Text keyed by language, then by the translated field.
CREATE DOMAIN translations AS jsonb DEFAULT '{}' CHECK (
  jsonb_typeof(VALUE) = 'object'
  AND NOT VALUE @? 'strict $.* ? (@.type() != "object")'
  AND NOT VALUE @? 'strict $.*.* ? (@.type() != "string")'
);

CREATE TABLE feed (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  time_zone text NOT NULL,
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  holidays date[] NOT NULL
);

CREATE TABLE utc_offsets (
  from_ms bigint PRIMARY KEY,
  offset_minutes integer NOT NULL CHECK (offset_minutes BETWEEN -12 * 60 AND 14 * 60)
);

CREATE TABLE attributions (
  sort_order integer PRIMARY KEY,
  name text NOT NULL CHECK (name <> ''),
  url text CHECK (url ~* '^https?://')
);

CREATE TABLE stops (
  id text PRIMARY KEY CHECK (id <> ''),
  sort_order integer NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lon double precision NOT NULL CHECK (lon BETWEEN -180 AND 180),
  is_campus boolean NOT NULL,
  platform_ids text[] NOT NULL,
  translations translations NOT NULL
);

CREATE TABLE routes (
  id text PRIMARY KEY CHECK (id <> ''),
  sort_order integer NOT NULL,
  short_name text NOT NULL CHECK (short_name <> ''),
  long_name text NOT NULL CHECK (long_name <> ''),
  mode text NOT NULL CHECK (mode IN ('minibus', 'bus')),
  color hex_color NOT NULL,
  text_color hex_color NOT NULL,
  fare_price numeric CHECK (fare_price >= 0),
  fare_currency text CHECK (fare_currency ~ '^[A-Z]{3}$'),
  translations translations NOT NULL,
  CONSTRAINT fare_is_complete CHECK ((fare_price IS NULL) = (fare_currency IS NULL))
);

CREATE TABLE directions (
  id text PRIMARY KEY CHECK (id <> ''),
  sort_order integer NOT NULL,
  route_id text NOT NULL REFERENCES routes,
  headsign text NOT NULL CHECK (headsign <> ''),
  shape double precision[][] NOT NULL,
  translations translations NOT NULL,
  CONSTRAINT shape_has_two_or_more_lat_lon_pairs CHECK (
    cardinality(shape) >= 4 AND array_ndims(shape) = 2 AND array_length(shape, 2) = 2
  )
);
CREATE INDEX ON directions (route_id);

CREATE TABLE direction_stops (
  direction_id text REFERENCES directions,
  stop_index integer CHECK (stop_index >= 0),
  stop_id text NOT NULL REFERENCES stops,
  progress_meters double precision NOT NULL CHECK (progress_meters >= 0),
  PRIMARY KEY (direction_id, stop_index)
);
CREATE INDEX ON direction_stops (stop_id);

CREATE TABLE services (
  id text PRIMARY KEY CHECK (id <> ''),
  sort_order integer NOT NULL,
  days_of_week integer[] NOT NULL CHECK (days_of_week <@ '{0,1,2,3,4,5,6}'),
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  added_dates date[] NOT NULL,
  removed_dates date[] NOT NULL
);

CREATE TABLE schedules (
  trip_id text PRIMARY KEY CHECK (trip_id <> ''),
  sort_order integer NOT NULL,
  direction_id text NOT NULL REFERENCES directions,
  service_id text NOT NULL REFERENCES services,
  start_seconds integer NOT NULL CHECK (start_seconds >= 0),
  stop_offsets_seconds integer[] NOT NULL CHECK (0 <= ALL (stop_offsets_seconds)),
  stop_dwells_seconds integer[] CHECK (0 <= ALL (stop_dwells_seconds)),
  stop_sequences integer[] NOT NULL,
  CONSTRAINT one_offset_per_stop CHECK (
    cardinality(stop_offsets_seconds) = cardinality(stop_sequences)
  )
);
CREATE INDEX ON schedules (direction_id);
CREATE INDEX ON schedules (service_id);

CREATE TABLE headway_bands (
  trip_id text REFERENCES schedules,
  start_seconds integer CHECK (start_seconds >= 0),
  end_seconds integer NOT NULL CHECK (end_seconds > start_seconds),
  headway_seconds integer NOT NULL CHECK (headway_seconds > 0),
  PRIMARY KEY (trip_id, start_seconds)
);

CALL create_data_version_triggers(
  'feed', 'utc_offsets', 'attributions', 'stops', 'routes', 'directions', 'direction_stops',
  'services', 'schedules', 'headway_bands'
);
