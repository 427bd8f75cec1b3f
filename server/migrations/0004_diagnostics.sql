-- Only daily totals are stored, so no row describes one rider or one moment.
CREATE TABLE diagnostic_counts (
  utc_date date,
  name text,
  -- The value of the event's own field, such as a screen name. Empty if it has none.
  detail text,
  platform text,
  app_version text,
  event_count bigint NOT NULL CHECK (event_count > 0),
  PRIMARY KEY (utc_date, app_version, name, detail, platform)
);
