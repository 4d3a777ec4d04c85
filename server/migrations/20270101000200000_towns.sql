CREATE EXTENSION IF NOT EXISTS cube;

-- Straight-line distance between unit vectors sorts as great-circle distance
-- does, so a GiST index on them gives nearest-first anywhere on the globe.
CREATE FUNCTION to_unit_vector(lat double precision, lng double precision)
RETURNS cube LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

CREATE TABLE towns (
  name text NOT NULL,
  search_name text COLLATE "C" NOT NULL,
  country country_code NOT NULL,
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  population integer NOT NULL CHECK (population >= 0),
  -- A part of a larger town: a map label, but never the answer to "near".
  is_district boolean NOT NULL
);

CREATE INDEX towns_nearest ON towns USING gist (to_unit_vector(lat, lng))
  WHERE NOT is_district;
CREATE INDEX towns_position ON towns (lat, lng);
CREATE INDEX towns_population ON towns (population);
CREATE INDEX towns_country ON towns (country);
