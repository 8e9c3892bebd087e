CREATE TYPE notification_kind AS ENUM (
  'alerts', 'watchlistNews', 'events', 'content', 'xdReminder', 'eventCancellation', 'priceAlert', 'reply'
);

-- A category without a row is enabled.
CREATE TABLE notification_prefs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  category notification_kind NOT NULL,
  enabled boolean NOT NULL,
  PRIMARY KEY (user_id, category)
);

CREATE TABLE notifications (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind notification_kind NOT NULL,
  -- Names the cause, such as `news:<id>`. A user is notified of each cause once.
  deduplication_key text NOT NULL,
  title jsonb NOT NULL,
  body jsonb NOT NULL,
  path text NOT NULL,
  created_at timestamptz NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  UNIQUE (deduplication_key, user_id)
);
CREATE INDEX ON notifications (user_id, id);

CREATE TABLE push_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token text NOT NULL UNIQUE
);

-- The outbox of the push gateway. A row is deleted once the gateway has accepted it.
CREATE TABLE push_deliveries (
  notification_id bigint NOT NULL REFERENCES notifications ON DELETE CASCADE,
  session_id uuid NOT NULL REFERENCES push_tokens ON DELETE CASCADE,
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL,
  PRIMARY KEY (notification_id, session_id)
);
CREATE INDEX ON push_deliveries (next_attempt_at);

-- Mail waits here and not in a job's payload, so that deleting a user deletes their unsent mail too.
CREATE TABLE outgoing_mail (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  subject jsonb NOT NULL,
  text jsonb NOT NULL
);

CREATE TABLE sent_ex_date_reminders (
  sent_on date NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  action_ids text[] NOT NULL,
  PRIMARY KEY (user_id, sent_on)
);

CREATE TYPE news_kind AS ENUM ('news', 'alert');
CREATE TYPE news_severity AS ENUM ('info', 'warning', 'halt');

CREATE TABLE news (
  id text PRIMARY KEY,
  kind news_kind NOT NULL,
  severity news_severity NOT NULL,
  title jsonb NOT NULL,
  body jsonb,
  symbols text[] NOT NULL,
  published_at timestamptz(3) NOT NULL,
  ends_at timestamptz,
  is_announced boolean NOT NULL DEFAULT false
);
CREATE INDEX ON news (published_at, id);
CREATE INDEX ON news (kind, published_at, id);
CREATE INDEX ON news USING gin (symbols);
CREATE INDEX ON news (published_at) WHERE NOT is_announced;
CREATE INDEX ON news (coalesce(ends_at, 'infinity')) WHERE kind = 'alert' AND severity <> 'info';
