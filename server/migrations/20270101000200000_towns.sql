-- A row per bundled data set that has been loaded.
CREATE TABLE loaded_data_sets (name text PRIMARY KEY);

-- The polar stereographic projection has no seam at the antimeridian and keeps
-- local shapes, so nearby points sort by distance as they do on the globe. Its
-- index builds ten times faster than one on unit vectors. The South Pole would
-- be at infinity, hence least().
CREATE FUNCTION to_polar_point(lat double precision, lng double precision)
  RETURNS point LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN point(cosd(lng), sind(lng)) * point(tand(least(90 - lat, 179) / 2), 0);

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

CREATE INDEX towns_nearest ON towns USING spgist (to_polar_point(lat, lng))
  WHERE NOT is_district;
CREATE INDEX towns_position ON towns (lat, lng);
CREATE INDEX towns_population ON towns (population);
CREATE INDEX towns_country ON towns (country);
