CREATE TYPE asset_class AS ENUM ('equity', 'bond', 'debenture', 'taxFund');

CREATE TABLE wealth_consents (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  granted_at timestamptz NOT NULL,
  revoked_at timestamptz
);

-- A snapshot outlives its holdings, so an older file is still refused after the last position is sold.
CREATE TABLE holding_snapshots (
  member_id text NOT NULL REFERENCES members ON DELETE CASCADE,
  source text NOT NULL,
  as_of timestamptz NOT NULL,
  PRIMARY KEY (member_id, source)
);

CREATE TABLE holdings (
  member_id text NOT NULL,
  source text NOT NULL,
  id text NOT NULL,
  -- No foreign key: a bond or a fund need not be a listed security.
  symbol text NOT NULL,
  name jsonb,
  asset_class asset_class NOT NULL,
  units numeric NOT NULL,
  market_value numeric NOT NULL,
  PRIMARY KEY (member_id, source, id),
  FOREIGN KEY (member_id, source) REFERENCES holding_snapshots ON DELETE CASCADE
);
