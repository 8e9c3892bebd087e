-- The back office's register. A member and a user are the same person when their e-mail addresses match.
CREATE TABLE members (
  member_id text PRIMARY KEY,
  -- Deferrable, so that one import can exchange the addresses of two members.
  email text NOT NULL UNIQUE DEFERRABLE,
  name text,
  display_name text,
  phone text,
  holder_services_enabled boolean NOT NULL DEFAULT true
);

-- All that remains of a deleted member: a keyed hash by which later imports skip their rows.
CREATE TABLE deleted_members (
  member_id_hash text PRIMARY KEY
);

-- The key of those hashes, generated on first use. A setting could be rotated, which would readmit every deleted member.
CREATE TABLE deleted_member_key (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  key text NOT NULL
);

CREATE TYPE user_language AS ENUM ('th', 'en');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text,
  language user_language NOT NULL,
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz
);

CREATE TABLE sign_in_codes (
  code_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE authorization_codes (
  code_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code_challenge text NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  device_name text,
  access_token_hash text NOT NULL UNIQUE,
  access_expires_at timestamptz NOT NULL,
  refresh_generation integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  refreshed_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

-- Superseded generations are kept, so that reuse of a rotated token is detected.
CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL
);
CREATE INDEX ON refresh_tokens (session_id);

-- The layout that rate-limiter-flexible requires. `expire` is in epoch milliseconds.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE office_writes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  written_at timestamptz NOT NULL,
  kind text NOT NULL,
  operation text NOT NULL,
  record_count integer NOT NULL
);
