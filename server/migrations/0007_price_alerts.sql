CREATE TYPE price_alert_direction AS ENUM ('above', 'below');

CREATE TABLE price_alerts (
  id text PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  symbol text NOT NULL REFERENCES securities,
  direction price_alert_direction NOT NULL,
  price numeric NOT NULL,
  -- The time of the quote that the member saw. Older prices are ignored, and later splits adjust `price` on reading.
  quote_as_of timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  triggered_at timestamptz
);
CREATE INDEX ON price_alerts (user_id);
CREATE INDEX ON price_alerts (symbol) WHERE triggered_at IS NULL;
