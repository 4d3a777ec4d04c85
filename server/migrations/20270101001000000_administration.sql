CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Naming the dictionary makes the result independent of search_path.
CREATE FUNCTION fold_member_text(value text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(unaccent('unaccent'::regdictionary, value));

ALTER TABLE users
  ADD COLUMN member_status text GENERATED ALWAYS AS (
    CASE
      WHEN NOT active THEN 'deactivated'
      WHEN password_hash IS NULL THEN 'invited'
      ELSE 'active'
    END) STORED,
  -- Also the member list's sort key: the name first, made unique by the email.
  ADD COLUMN member_search_text text COLLATE "C"
    GENERATED ALWAYS AS (fold_member_text(display_name) || '  ' || email) STORED;

CREATE INDEX users_org_name ON users (org_id, member_search_text);
CREATE INDEX users_org_status_name ON users (org_id, member_status, member_search_text);
CREATE INDEX users_org_role_name ON users (org_id, role, member_search_text);
CREATE INDEX users_trigrams ON users USING gin (member_search_text gin_trgm_ops);

CREATE TABLE password_codes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  purpose text NOT NULL CHECK (purpose IN ('invitation', 'reset')),
  code_hash bytea NOT NULL,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, purpose)
);

CREATE TABLE audit_entries (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organisations,
  actor_id uuid REFERENCES users ON DELETE SET NULL,
  -- Tells a host command from an actor who has been erased.
  is_host_command boolean NOT NULL,
  action text NOT NULL,
  member_id uuid REFERENCES users ON DELETE SET NULL,
  details jsonb NOT NULL,
  recorded_at timestamptz(3) NOT NULL
);

CREATE INDEX audit_entries_org ON audit_entries (org_id, id);
CREATE INDEX audit_entries_member ON audit_entries (member_id, id);
CREATE INDEX audit_entries_actor ON audit_entries (actor_id);
CREATE INDEX audit_entries_recorded_at ON audit_entries (recorded_at);

CREATE TABLE queued_mail (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  template_name text NOT NULL,
  params jsonb NOT NULL,
  priority smallint NOT NULL,
  queued_at timestamptz(3) NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  -- Failures while the mail server accepted other mail; they set retry_at.
  isolated_failure_count integer NOT NULL DEFAULT 0,
  retry_at timestamptz(3) NOT NULL DEFAULT '-infinity'
);

CREATE INDEX queued_mail_order ON queued_mail (priority, attempt_count, id, retry_at);
CREATE INDEX queued_mail_user ON queued_mail (user_id);

-- Members whose latest mail was not delivered.
CREATE TABLE mail_failures (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Null when the mail expired in the queue.
  smtp_response text,
  failed_at timestamptz(3) NOT NULL
);

-- Has one row while every attempt fails, and none otherwise.
CREATE TABLE mail_outage (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  cause text NOT NULL,
  started_at timestamptz(3) NOT NULL,
  last_attempt_at timestamptz(3) NOT NULL
);
