CREATE TABLE sheets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null for a starter sheet, which every organisation sees.
  org_id uuid REFERENCES organisations ON DELETE CASCADE,
  country text NOT NULL CHECK (country ~ '^([A-Z]{2}|\*)$'),
  kind text NOT NULL CHECK (kind IN ('medical', 'health', 'security')),
  phase text NOT NULL CHECK (phase IN ('before', 'during')),
  locale locale_code NOT NULL,
  title text NOT NULL CHECK (char_length(title) BETWEEN 1 AND 200),
  body_markdown text NOT NULL CHECK (char_length(body_markdown) BETWEEN 1 AND 20000),
  -- {locale, title, bodyMarkdown}
  translation jsonb CHECK (translation ->> 'locale' <> locale),
  -- {name, licence, url, date}
  source jsonb CHECK ((source IS NULL) <> (org_id IS NULL)),
  updated_at timestamptz(3) CHECK ((updated_at IS NULL) = (org_id IS NULL))
);

CREATE UNIQUE INDEX sheets_starter ON sheets (country, kind, phase) WHERE org_id IS NULL;
CREATE INDEX sheets_org_country ON sheets (org_id, country, id);

CREATE TABLE hidden_sheets (
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  sheet_id uuid NOT NULL REFERENCES sheets ON DELETE CASCADE,
  PRIMARY KEY (org_id, sheet_id)
);

CREATE TABLE emergency_number_corrections (
  org_id uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
  country country_code NOT NULL,
  -- [{number, service}], in display order
  numbers jsonb NOT NULL CHECK (jsonb_array_length(numbers) > 0),
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (org_id, country)
);
