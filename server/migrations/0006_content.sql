CREATE TYPE content_type AS ENUM ('live', 'clip', 'course', 'earningsCall', 'article');
CREATE TYPE follow_target_type AS ENUM ('content', 'topic');

CREATE TABLE topics (
  id text PRIMARY KEY,
  name jsonb NOT NULL
);

CREATE TABLE content (
  id text PRIMARY KEY,
  type content_type NOT NULL,
  title jsonb NOT NULL,
  body jsonb,
  topics text[] NOT NULL,
  symbol text,
  duration_sec integer,
  media_url text,
  thumbnail_url text,
  lessons jsonb NOT NULL,
  starts_at timestamptz,
  ends_at timestamptz,
  published_at timestamptz NOT NULL,
  -- Normalized titles and symbol. Full-text search cannot match Thai substrings.
  search_text text NOT NULL,
  is_announced boolean NOT NULL DEFAULT false
);
CREATE INDEX ON content (published_at, id);
CREATE INDEX ON content (ends_at);
CREATE INDEX ON content (symbol);
CREATE INDEX ON content (published_at) WHERE NOT is_announced;

CREATE TABLE playlists (
  id text PRIMARY KEY,
  title jsonb NOT NULL,
  content_ids text[] NOT NULL,
  sort_order integer NOT NULL
);

CREATE TABLE follows (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_type follow_target_type NOT NULL,
  target_id text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, target_type, target_id)
);
CREATE INDEX ON follows (target_type, target_id);

CREATE TABLE content_progress (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  content_id text NOT NULL REFERENCES content ON DELETE CASCADE,
  position_sec integer NOT NULL,
  done boolean NOT NULL,
  lesson_id text,
  completed_lesson_ids text[] NOT NULL,
  PRIMARY KEY (user_id, content_id)
);
