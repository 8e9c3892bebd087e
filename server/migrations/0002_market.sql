CREATE TYPE market AS ENUM ('main', 'alt');
CREATE TYPE security_type AS ENUM ('stock', 'bond', 'debenture', 'fund');

CREATE TABLE securities (
  symbol text PRIMARY KEY,
  name_th text,
  name_en text,
  market market NOT NULL,
  -- The name from the latest import. The next two columns only pair Thai sector names with English ones.
  sector text,
  sector_th text,
  sector_en text,
  type security_type NOT NULL DEFAULT 'stock',
  signs text[] NOT NULL DEFAULT '{}',
  delisted boolean NOT NULL DEFAULT false
);

-- One row per symbol and day, from a daily bar or the live feed, whichever has the later as_of. A symbol's latest row
-- is its quote. There is no foreign key because the indices are not securities.
CREATE TABLE daily_prices (
  symbol text NOT NULL,
  date date NOT NULL,
  as_of timestamptz NOT NULL,
  is_live boolean NOT NULL,
  close numeric NOT NULL,
  -- Only the live feed supplies it. A bar's change is derived on reading, since days arrive in any order.
  change numeric,
  high numeric,
  low numeric,
  volume bigint NOT NULL,
  value numeric,
  PRIMARY KEY (symbol, date)
);
CREATE INDEX ON daily_prices (date);
CREATE INDEX ON daily_prices (date) WHERE is_live;

CREATE TABLE price_dates (
  date date PRIMARY KEY,
  symbol_count integer NOT NULL
);

CREATE TABLE intraday_prices (
  symbol text NOT NULL,
  minute timestamptz NOT NULL,
  as_of timestamptz NOT NULL,
  close numeric NOT NULL,
  cumulative_volume bigint NOT NULL,
  PRIMARY KEY (symbol, minute)
);

-- A single row. Every market write updates it first, so revisions commit in ascending order.
CREATE TABLE market_revision (
  revision bigint NOT NULL,
  -- The latest revision that changed more than live quotes.
  full_reload_revision bigint NOT NULL
);
INSERT INTO market_revision VALUES (1, 1);

CREATE TABLE quote_revisions (
  symbol text PRIMARY KEY,
  revision bigint NOT NULL
);

CREATE TABLE holidays (
  date date PRIMARY KEY,
  description jsonb
);

CREATE TABLE trading_sessions (
  weekday integer NOT NULL,
  opens_at text NOT NULL,
  closes_at text NOT NULL,
  PRIMARY KEY (weekday, opens_at)
);

CREATE TYPE corporate_action_type AS ENUM ('XD', 'XR', 'XM', 'other');
CREATE TYPE corporate_action_mark AS ENUM ('XW', 'XN');

CREATE TABLE corporate_actions (
  id text PRIMARY KEY,
  symbol text NOT NULL REFERENCES securities,
  type corporate_action_type NOT NULL,
  mark corporate_action_mark,
  ex_date date NOT NULL,
  payment_date date,
  amount_per_share numeric,
  ratio text,
  split_factor numeric
);
CREATE INDEX ON corporate_actions (ex_date);
CREATE INDEX ON corporate_actions (symbol, ex_date);

CREATE TABLE watch_items (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  symbol text NOT NULL REFERENCES securities,
  added_at timestamptz NOT NULL,
  sort_order integer NOT NULL,
  PRIMARY KEY (user_id, symbol)
);
CREATE INDEX ON watch_items (symbol);
