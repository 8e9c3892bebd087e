CREATE TYPE price_alert_direction AS ENUM ('above', 'below');

CREATE TABLE price_alerts (
  id text PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  symbol text NOT NULL REFERENCES securities,
  direction price_alert_direction NOT NULL,
  price numeric NOT NULL,
  -- The day of the quote that the member saw. Splits after it adjust `price` on reading.
  price_date date NOT NULL,
  created_at timestamptz NOT NULL,
  triggered_at timestamptz
);
CREATE INDEX ON price_alerts (user_id);
CREATE INDEX ON price_alerts (symbol) WHERE triggered_at IS NULL;
