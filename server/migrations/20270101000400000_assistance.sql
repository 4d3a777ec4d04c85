CREATE TABLE cases (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'in_progress', 'closed')),
  assigned_to uuid REFERENCES users ON DELETE SET NULL,
  opened_at timestamptz(3) NOT NULL,
  closed_at timestamptz(3),
  outcome text CHECK (char_length(outcome) BETWEEN 1 AND 1000),

  -- The newest position by recorded_at, and the last battery level received.
  lat latitude,
  lng longitude,
  accuracy_m double precision CHECK (accuracy_m >= 0),
  recorded_at timestamptz(3),
  battery_pct smallint CHECK (battery_pct BETWEEN 0 AND 100),

  -- Messages are numbered from 1 with no gap; a read mark is such a number.
  last_sequence integer NOT NULL DEFAULT 0,
  traveller_read_sequence integer NOT NULL DEFAULT 0,
  operator_read_sequence integer NOT NULL DEFAULT 0,

  -- Null once an operator has replied to everything the traveller asked.
  waiting_since timestamptz(3),
  -- When each mail is due. Null when it is not needed or is already queued.
  operator_mail_due_at timestamptz(3),
  admin_mail_due_at timestamptz(3),
  traveller_mail_due_at timestamptz(3),

  CHECK ((status = 'closed') = (closed_at IS NOT NULL)),
  CHECK (status <> 'open' OR assigned_to IS NULL),
  CHECK (num_nulls(lat, lng, recorded_at) IN (0, 3))
);

CREATE UNIQUE INDEX cases_one_unclosed ON cases (user_id) WHERE status <> 'closed';
CREATE INDEX cases_queue
  ON cases (org_id, (waiting_since IS NULL), coalesce(waiting_since, opened_at), id)
  WHERE status <> 'closed';
CREATE INDEX cases_queue_status
  ON cases (org_id, status, (waiting_since IS NULL), coalesce(waiting_since, opened_at), id)
  WHERE status <> 'closed';
CREATE INDEX cases_closed ON cases (org_id, closed_at, id) WHERE status = 'closed';
CREATE INDEX cases_user ON cases (user_id, closed_at, id);
CREATE INDEX cases_assignee ON cases (assigned_to, status);
CREATE INDEX cases_position_age ON cases (recorded_at)
  WHERE status = 'closed' AND recorded_at IS NOT NULL;
CREATE INDEX cases_operator_mail ON cases (operator_mail_due_at) WHERE operator_mail_due_at IS NOT NULL;
CREATE INDEX cases_admin_mail ON cases (admin_mail_due_at) WHERE admin_mail_due_at IS NOT NULL;
CREATE INDEX cases_traveller_mail ON cases (traveller_mail_due_at) WHERE traveller_mail_due_at IS NOT NULL;

CREATE TABLE case_messages (
  id uuid PRIMARY KEY,
  case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
  sequence integer NOT NULL CHECK (sequence > 0),
  sender_id uuid REFERENCES users ON DELETE SET NULL,
  -- The sender's role at the time, since a member's role can change.
  sender_role text NOT NULL CHECK (sender_role IN ('traveller', 'operator')),
  kind text NOT NULL CHECK (kind IN ('text', 'call', 'position')),
  text text CHECK (char_length(text) BETWEEN 1 AND 4000),
  lat latitude,
  lng longitude,
  accuracy_m double precision CHECK (accuracy_m >= 0),
  recorded_at timestamptz(3),
  battery_pct smallint CHECK (battery_pct BETWEEN 0 AND 100),
  sent_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,
  UNIQUE (case_id, sequence),
  CHECK ((kind = 'text') = (text IS NOT NULL)),
  CHECK (num_nulls(lat, lng, recorded_at) IN (0, 3))
);

CREATE INDEX case_messages_sender ON case_messages (sender_id);
CREATE INDEX case_messages_position_age ON case_messages (recorded_at)
  WHERE recorded_at IS NOT NULL;

-- Status changes, which both sides see after message number after_sequence.
CREATE TABLE case_events (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
  after_sequence integer NOT NULL,
  type text NOT NULL CHECK (type IN ('assigned', 'released', 'closed', 'reopened')),
  operator_id uuid REFERENCES users ON DELETE SET NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX case_events_case ON case_events (case_id, id);
CREATE INDEX case_events_operator ON case_events (operator_id);

-- Kept apart from case_messages, so that no query made for a traveller can return one.
CREATE TABLE case_notes (
  id uuid PRIMARY KEY,
  case_id uuid NOT NULL REFERENCES cases ON DELETE CASCADE,
  after_sequence integer NOT NULL,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 4000),
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX case_notes_case ON case_notes (case_id, created_at, id);
CREATE INDEX case_notes_author ON case_notes (author_id);
