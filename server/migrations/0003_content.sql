-- Editors may write to these tables with SQL, so the constraints repeat the CSV importers' rules.

CREATE DOMAIN line_text AS text
  CONSTRAINT is_one_line_without_extra_spaces CHECK (VALUE ~ '^(\S+( \S+)*)?$')
  CONSTRAINT has_at_most_200_characters CHECK (length(VALUE) <= 200);

CREATE DOMAIN paragraph_text AS text
  CONSTRAINT has_no_outer_spaces_or_carriage_returns CHECK (VALUE !~ '^\s|\s$|\r')
  CONSTRAINT has_at_most_1000_characters CHECK (length(VALUE) <= 1000);

-- A departure after midnight is 24:00 to 27:59 of the day before.
CREATE DOMAIN departure_time AS text
  CONSTRAINT is_hh_mm_up_to_27_59 CHECK (
    VALUE IS NOT NULL AND VALUE ~ '^([01][0-9]|2[0-7]):[0-5][0-9]$'
  );

CREATE DOMAIN term_date AS date
  CONSTRAINT is_from_2000_to_2099 CHECK (VALUE BETWEEN '2000-01-01' AND '2099-12-31');

-- The bounds leave a margin for any time zone's offset.
CREATE DOMAIN alert_time AS timestamptz(0)
  CONSTRAINT is_from_2000_to_2099 CHECK (VALUE BETWEEN '1999-12-30Z' AND '2100-01-03Z');

CREATE TABLE shuttle_services (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sort_order integer,
  kind text NOT NULL CHECK (kind IN ('campus', 'staff')),
  name line_text NOT NULL CHECK (name <> ''),
  origin line_text NOT NULL CHECK (origin <> ''),
  day_type text NOT NULL CHECK (day_type IN ('weekday', 'saturday', 'holiday')),
  departures departure_time[] NOT NULL
    CHECK (cardinality(departures) > 0 AND array_ndims(departures) = 1),
  hours_text line_text NOT NULL DEFAULT '',
  valid_from term_date,
  valid_until term_date,
  name_zh line_text NOT NULL DEFAULT '',
  origin_zh line_text NOT NULL DEFAULT '',
  hours_text_zh line_text NOT NULL DEFAULT '',
  updated_at timestamptz(3) NOT NULL DEFAULT now() CHECK (isfinite(updated_at)),
  CONSTRAINT valid_until_is_not_before_valid_from CHECK (valid_until >= valid_from)
);
CREATE UNIQUE INDEX shuttle_services_key
  ON shuttle_services (kind, name, origin, day_type, coalesce(valid_from::date, '-infinity'));

CREATE FUNCTION set_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at = now();
  RETURN NEW;
END $$;

CREATE TRIGGER set_updated_at BEFORE UPDATE ON shuttle_services
  FOR EACH ROW WHEN (NEW IS DISTINCT FROM OLD AND NEW.updated_at = OLD.updated_at)
  EXECUTE FUNCTION set_updated_at();

CREATE TABLE transport_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sort_order integer NOT NULL CHECK (sort_order BETWEEN 0 AND 9999),
  title line_text NOT NULL UNIQUE CHECK (title <> ''),
  description line_text NOT NULL DEFAULT '',
  url text NOT NULL CHECK (length(url) <= 2000),
  icon text NOT NULL DEFAULT 'link' CHECK (icon IN ('train', 'bus', 'shuttle', 'weather', 'link')),
  title_zh line_text NOT NULL DEFAULT '',
  description_zh line_text NOT NULL DEFAULT '',
  CONSTRAINT url_is_https CHECK (
    url ~ '^https://([A-Za-z0-9-]+\.)+[A-Za-z][A-Za-z0-9-]+(:[0-9]{1,5})?([/?#]\S*)?$'
  )
);

CREATE TABLE service_alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title line_text NOT NULL CHECK (title <> ''),
  description paragraph_text NOT NULL DEFAULT '',
  starts_at alert_time NOT NULL,
  ends_at alert_time NOT NULL,
  -- An empty array means every route and the shuttles.
  route_ids text[] NOT NULL DEFAULT '{}' CHECK (array_ndims(route_ids) = 1),
  title_zh line_text NOT NULL DEFAULT '',
  description_zh paragraph_text NOT NULL DEFAULT '',
  UNIQUE (title, starts_at, route_ids),
  CONSTRAINT ends_at_is_after_starts_at CHECK (ends_at > starts_at)
);

-- A foreign key would stop a new feed from dropping a route that an alert names.
CREATE FUNCTION check_alert_routes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NOT NEW.route_ids <@ ARRAY(SELECT id FROM routes) THEN
    RAISE foreign_key_violation
      USING MESSAGE = format('route_ids %s contains an id that is not in routes', NEW.route_ids);
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER check_alert_routes BEFORE INSERT OR UPDATE OF route_ids ON service_alerts
  FOR EACH ROW EXECUTE FUNCTION check_alert_routes();

CALL create_data_version_triggers('shuttle_services', 'transport_links', 'service_alerts');
