-- Declared in the board's order.
CREATE TYPE roll_call_status AS ENUM ('need_help', 'waiting', 'safe', 'not_there');

CREATE TABLE roll_calls (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  country country_code NOT NULL,
  message text NOT NULL CHECK (char_length(message) BETWEEN 1 AND 1000),
  -- The message by locale.
  translations jsonb NOT NULL,
  started_by uuid REFERENCES users ON DELETE SET NULL,
  started_at timestamptz(3) NOT NULL,
  reminded_at timestamptz(3),
  closed_by uuid REFERENCES users ON DELETE SET NULL,
  closed_at timestamptz(3)
);

CREATE INDEX roll_calls_list ON roll_calls (org_id, (closed_at IS NULL), started_at, id);
CREATE INDEX roll_calls_started_by ON roll_calls (started_by);
CREATE INDEX roll_calls_closed_by ON roll_calls (closed_by);

CREATE TABLE roll_call_people (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  roll_call_id uuid NOT NULL REFERENCES roll_calls ON DELETE CASCADE,
  -- The rank by name at the start, stored so that the board pages on an index.
  name_index integer NOT NULL,
  -- Both come from the newest row of roll_call_answers by answered_at.
  status roll_call_status NOT NULL DEFAULT 'waiting',
  answer_id uuid,
  PRIMARY KEY (user_id, roll_call_id),
  CHECK ((status = 'waiting') = (answer_id IS NULL))
);

CREATE INDEX roll_call_people_board ON roll_call_people (roll_call_id, status, name_index);

CREATE TABLE roll_call_answers (
  user_id uuid NOT NULL,
  roll_call_id uuid NOT NULL,
  id uuid NOT NULL,
  status roll_call_status NOT NULL CHECK (status <> 'waiting'),
  source text NOT NULL CHECK (source IN ('app', 'mail', 'watcher')),
  answered_at timestamptz(3) NOT NULL,
  received_at timestamptz(3) NOT NULL,

  lat latitude,
  lng longitude,
  accuracy_m double precision CHECK (accuracy_m >= 0),
  recorded_at timestamptz(3),

  marked_by uuid REFERENCES users ON DELETE SET NULL,
  note text CHECK (char_length(note) BETWEEN 1 AND 1000),

  -- Who was notified of a request for help.
  notified_watcher_count integer NOT NULL,
  case_id uuid REFERENCES cases ON DELETE SET NULL,

  PRIMARY KEY (user_id, roll_call_id, id),
  FOREIGN KEY (user_id, roll_call_id) REFERENCES roll_call_people ON DELETE CASCADE,
  CHECK ((source = 'watcher') = (note IS NOT NULL)),
  CHECK (num_nulls(lat, lng, recorded_at) IN (0, 3))
);

CREATE INDEX roll_call_answers_marked_by ON roll_call_answers (marked_by)
  WHERE marked_by IS NOT NULL;
CREATE INDEX roll_call_answers_case ON roll_call_answers (case_id) WHERE case_id IS NOT NULL;
CREATE INDEX roll_call_answers_positions ON roll_call_answers (received_at) WHERE lat IS NOT NULL;

-- One row per mail sent, so that a reminder leaves the earlier link valid.
CREATE TABLE roll_call_links (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL,
  roll_call_id uuid NOT NULL,
  FOREIGN KEY (user_id, roll_call_id) REFERENCES roll_call_people ON DELETE CASCADE
);

CREATE INDEX roll_call_links_person ON roll_call_links (roll_call_id, user_id);
