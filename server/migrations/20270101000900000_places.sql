CREATE EXTENSION IF NOT EXISTS cube;

-- Straight-line distance between unit vectors sorts as great-circle distance
-- does, so a GiST index on them gives nearest-first anywhere on the globe.
CREATE FUNCTION to_unit_vector(lat double precision, lng double precision)
RETURNS cube LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

CREATE TABLE places (
  -- For an imported place, a hash of its identity in the source.
  id uuid PRIMARY KEY,
  -- Null for a place that every organisation sees.
  org_id uuid REFERENCES organisations,
  type text NOT NULL CHECK (type IN ('embassy', 'hospital', 'airport', 'police')),
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  unit_vector cube NOT NULL GENERATED ALWAYS AS (to_unit_vector(lat, lng)) STORED,
  search_words tsvector NOT NULL,
  country country_code,
  name text CHECK (name <> ''),
  name_en text,
  name_fr text,
  address text,
  phone text CHECK (phone ~ '^\+?[0-9]+$'),
  airport_code text,
  represented_country country_code,
  is_consulate boolean NOT NULL,
  source text NOT NULL,
  -- Null when the source does not date its data.
  source_date date,
  updated_at timestamptz(3) NOT NULL
);

-- One index per type, so that the nearest embassy is not found by reading past
-- thousands of nearer hospitals.
CREATE INDEX places_nearest_embassy ON places USING gist (unit_vector) WHERE type = 'embassy';
CREATE INDEX places_nearest_hospital ON places USING gist (unit_vector) WHERE type = 'hospital';
CREATE INDEX places_nearest_airport ON places USING gist (unit_vector) WHERE type = 'airport';
CREATE INDEX places_nearest_police ON places USING gist (unit_vector) WHERE type = 'police';

-- Every search reads the whole pending list, so it is kept small (in kB).
CREATE INDEX places_search_words ON places USING gin (search_words)
  WITH (gin_pending_list_limit = 512);
CREATE INDEX places_position ON places (lat, lng);
CREATE INDEX places_country_type ON places (country, type, org_id);
CREATE INDEX places_org_name ON places (org_id, name, id) WHERE org_id IS NOT NULL;
