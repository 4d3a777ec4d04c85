CREATE TABLE risk_reports (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category text NOT NULL
    CHECK (category IN ('theft', 'unrest', 'natural_event', 'medical', 'other')),
  severity smallint NOT NULL CHECK (severity BETWEEN 1 AND 3),
  description text NOT NULL CHECK (char_length(description) BETWEEN 1 AND 4000),
  lat latitude NOT NULL,
  lng longitude NOT NULL,
  accuracy_m double precision CHECK (accuracy_m >= 0),
  is_pinned boolean NOT NULL DEFAULT false,
  -- Null at sea.
  country country_code,
  vicinity jsonb NOT NULL,
  -- The photo is uploaded separately, and may arrive much later.
  expects_photo boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL CHECK (received_at >= created_at),
  reviewed_at timestamptz(3),
  reviewed_by uuid REFERENCES users ON DELETE SET NULL,
  review_note text CHECK (char_length(review_note) BETWEEN 1 AND 4000),
  status text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN reviewed_at IS NULL THEN 'sent' ELSE 'reviewed' END
  ) STORED,
  CHECK (reviewed_at IS NOT NULL OR num_nonnulls(reviewed_by, review_note) = 0)
);

CREATE INDEX risk_reports_org ON risk_reports (org_id, received_at, id);
-- The last columns let a list with several filters skip rows without reading them.
CREATE INDEX risk_reports_status ON risk_reports (org_id, status, received_at, id, category, severity);
CREATE INDEX risk_reports_category ON risk_reports (org_id, category, received_at, id, severity, status);
CREATE INDEX risk_reports_severity ON risk_reports (org_id, severity, received_at, id);
CREATE INDEX risk_reports_country ON risk_reports (org_id, country, received_at, id);
CREATE INDEX risk_reports_user ON risk_reports (user_id, received_at, id);
CREATE INDEX risk_reports_reviewer ON risk_reports (reviewed_by);

CREATE TABLE report_photos (
  report_id uuid PRIMARY KEY REFERENCES risk_reports ON DELETE CASCADE,
  jpeg bytea NOT NULL
);

-- JPEG data does not compress further.
ALTER TABLE report_photos ALTER jpeg SET STORAGE EXTERNAL;
