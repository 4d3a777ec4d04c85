CREATE DOMAIN alert_severity AS smallint CHECK (VALUE BETWEEN 1 AND 4);

-- Every CAP message that was imported, or that an imported one refers to.
CREATE TABLE cap_messages (
  -- Digest of the sender and the identifier, whose length CAP does not limit.
  key text PRIMARY KEY,
  -- Null while the message is known only from a reference.
  sent_at timestamptz(3),
  is_superseded boolean NOT NULL DEFAULT false,
  recorded_at timestamptz(3) NOT NULL
);

CREATE TABLE alerts (
  id uuid PRIMARY KEY,
  -- Null for a global alert.
  org_id uuid REFERENCES organisations,
  country country_code NOT NULL,
  category text NOT NULL CHECK (category IN ('security', 'health')),
  severity alert_severity NOT NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 200),
  body text NOT NULL CHECK (char_length(body) BETWEEN 1 AND 20000),
  -- Null when the language is unknown, or neither English nor French.
  locale locale_code,
  translation jsonb CHECK (translation ?& ARRAY['locale', 'title', 'body']),
  area text,
  issuer text,
  -- The newest CAP message of an imported alert.
  cap_key text REFERENCES cap_messages CHECK (cap_key IS NULL OR org_id IS NULL),
  published_at timestamptz(3) NOT NULL,
  corrected_at timestamptz(3),
  expires_at timestamptz(3),
  withdrawn_at timestamptz(3),
  visible_until timestamptz(3) NOT NULL GENERATED ALWAYS AS (
    CASE WHEN withdrawn_at IS NULL THEN coalesce(expires_at, 'infinity') ELSE '-infinity' END
  ) STORED
);

-- The first two serve a list with many current alerts; the third, one with a long history.
CREATE INDEX alerts_country_newest ON alerts (country, published_at DESC, id DESC);
CREATE INDEX alerts_newest ON alerts (published_at DESC, id DESC);
CREATE INDEX alerts_visible_until ON alerts (visible_until, country);
CREATE INDEX alerts_org_newest ON alerts (org_id, published_at DESC, id DESC);
CREATE INDEX alerts_cap_key ON alerts (cap_key) WHERE cap_key IS NOT NULL;

CREATE INDEX users_followed_countries ON users USING gin (followed_countries);

-- The primary key is what limits an alert to one push and one mail.
CREATE TABLE alert_dispatches (
  alert_id uuid REFERENCES alerts ON DELETE CASCADE,
  channel text CHECK (channel IN ('push', 'mail')),
  dispatched_at timestamptz(3),
  PRIMARY KEY (alert_id, channel)
);

CREATE INDEX alert_dispatches_pending ON alert_dispatches (channel) WHERE dispatched_at IS NULL;

CREATE TABLE alert_feeds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  url text NOT NULL UNIQUE,
  country country_code,
  min_severity alert_severity NOT NULL,
  polled_at timestamptz(3),
  last_error text,
  -- Linked entries that the last poll had already read, so that each is downloaded once.
  read_entry_keys text[] NOT NULL DEFAULT '{}'
);
