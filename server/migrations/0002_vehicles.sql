-- Vehicles that carry a tracker. route_id has no foreign key, because an import replaces the
-- network and must not delete tokens.
CREATE TABLE vehicles (
  id text PRIMARY KEY,
  route_id text NOT NULL,
  -- SHA-256 of the token, or NULL once the token is revoked.
  token_hash text UNIQUE CHECK (token_hash ~ '^[0-9a-f]{64}$'),
  last_report_at timestamptz
);

-- The matcher's state per vehicle. Vehicles of a GTFS-Realtime feed have no row in vehicles.
CREATE TABLE vehicle_states (
  vehicle_id text PRIMARY KEY,
  route_id text NOT NULL,
  state jsonb NOT NULL,
  reported_at timestamptz NOT NULL
);

CREATE INDEX vehicle_states_route_id ON vehicle_states (route_id);

-- The travel times that forecasts learn from.
CREATE TABLE completed_trips (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  trip jsonb NOT NULL,
  ended_at timestamptz NOT NULL
);

CREATE INDEX completed_trips_ended_at ON completed_trips (ended_at);
