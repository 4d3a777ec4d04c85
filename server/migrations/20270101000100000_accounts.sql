CREATE DOMAIN country_code AS text CHECK (VALUE ~ '^[A-Z]{2}$');
CREATE DOMAIN latitude AS double precision CHECK (VALUE BETWEEN -90 AND 90);
CREATE DOMAIN longitude AS double precision CHECK (VALUE BETWEEN -180 AND 180);
CREATE DOMAIN locale_code AS text CHECK (VALUE IN ('en', 'fr'));

CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 200),
  assistance_phone text NOT NULL CHECK (assistance_phone ~ '^\+[0-9]+$')
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  role text NOT NULL CHECK (role IN ('traveller', 'watcher', 'operator', 'admin')),
  email text NOT NULL UNIQUE CHECK (email = lower(btrim(email))),
  -- Null until the invitation is accepted.
  password_hash text,
  display_name text NOT NULL CHECK (char_length(display_name) BETWEEN 1 AND 200),
  locale locale_code NOT NULL,
  phone text CHECK (phone ~ '^\+[0-9]+$'),
  feature_assistance boolean NOT NULL DEFAULT true,
  feature_tracking boolean NOT NULL DEFAULT true,
  feature_secure_trip boolean NOT NULL DEFAULT true,
  followed_countries text[] NOT NULL DEFAULT '{}',
  push_token text,
  -- The device that registered push_token. Revoking it clears the token.
  push_device_id uuid,
  active boolean NOT NULL DEFAULT true
);

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('phone', 'browser')),
  refresh_token_hash bytea NOT NULL UNIQUE,
  last_used_at timestamptz(3) NOT NULL,
  revoked_at timestamptz(3)
);

CREATE INDEX devices_user ON devices (user_id);

-- Columns and their order are those that rate-limiter-flexible expects.
CREATE TABLE throttles (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);
