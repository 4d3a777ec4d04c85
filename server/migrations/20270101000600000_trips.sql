CREATE TABLE trips (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 200),
  -- The span of the legs, stored so that a traveller's list pages on an index.
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX trips_user_end_date ON trips (user_id, end_date, id);

CREATE TABLE trip_legs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  trip_id uuid NOT NULL REFERENCES trips ON DELETE CASCADE,
  -- A copy of the trip's, so that a search by country needs no join.
  user_id uuid NOT NULL,
  -- Zero-based, in travel order.
  leg_index integer NOT NULL CHECK (leg_index >= 0),
  country country_code NOT NULL,
  city text NOT NULL CHECK (char_length(city) BETWEEN 1 AND 200),
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  UNIQUE (trip_id, leg_index)
);

CREATE INDEX trip_legs_country_end_date ON trip_legs (country, end_date, start_date, user_id);
CREATE INDEX trip_legs_user_end_date ON trip_legs (user_id, end_date, start_date, country);
