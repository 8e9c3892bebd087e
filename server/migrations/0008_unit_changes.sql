-- From `as_of` until the next row, the source reported `units` of the symbol. A dividend is owed on the units held
-- before its ex-date, which the latest snapshot alone cannot tell.
CREATE TABLE unit_changes (
  member_id text NOT NULL REFERENCES members ON DELETE CASCADE,
  source text NOT NULL,
  symbol text NOT NULL,
  as_of timestamptz NOT NULL,
  units numeric NOT NULL,
  PRIMARY KEY (member_id, source, symbol, as_of)
);

INSERT INTO unit_changes
SELECT member_id, source, symbol, as_of, sum(units)
FROM holdings JOIN holding_snapshots USING (member_id, source)
GROUP BY member_id, source, symbol, as_of;
