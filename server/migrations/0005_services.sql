-- `full` is not stored: it follows from the seats.
CREATE TYPE event_status AS ENUM ('open', 'closed', 'cancelled');
CREATE TYPE registration_state AS ENUM ('registered', 'waitlisted', 'cancelled', 'attended');

CREATE TABLE events (
  id text PRIMARY KEY,
  title jsonb NOT NULL,
  agenda jsonb,
  location jsonb,
  online boolean NOT NULL,
  link text,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  capacity integer NOT NULL,
  seats_taken integer NOT NULL DEFAULT 0,
  status event_status NOT NULL,
  is_withdrawn boolean NOT NULL DEFAULT false,
  CHECK (seats_taken BETWEEN 0 AND capacity)
);
CREATE INDEX ON events (ends_at);

CREATE TABLE registrations (
  id text PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Orders the waitlist.
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  event_id text NOT NULL REFERENCES events,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state registration_state NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON registrations (event_id, user_id) WHERE state <> 'cancelled';
CREATE INDEX ON registrations (event_id, state, sequence_number);
CREATE INDEX ON registrations (user_id);

CREATE TABLE holder_registrations (
  id text PRIMARY KEY,
  member_id text NOT NULL REFERENCES members ON DELETE CASCADE,
  symbol text NOT NULL,
  units numeric NOT NULL,
  holder_number text,
  registered_on date
);
CREATE INDEX ON holder_registrations (member_id);

CREATE TYPE payment_type AS ENUM ('dividend', 'interest');

CREATE TABLE benefit_payments (
  id text PRIMARY KEY,
  member_id text NOT NULL REFERENCES members ON DELETE CASCADE,
  source text NOT NULL,
  symbol text NOT NULL,
  type payment_type NOT NULL,
  pay_date date NOT NULL,
  gross numeric NOT NULL,
  tax_withheld numeric NOT NULL,
  corporate_tax_rate numeric
);
CREATE INDEX ON benefit_payments (member_id);

CREATE TYPE ticket_type AS ENUM ('support', 'addressChange', 'bankAccount', 'paymentReissue');
CREATE TYPE ticket_status AS ENUM ('open', 'inProgress', 'completed', 'rejected');

-- Support messages and holder service requests.
CREATE TABLE tickets (
  id bigint GENERATED ALWAYS AS IDENTITY (START 100001) PRIMARY KEY,
  reference text NOT NULL UNIQUE GENERATED ALWAYS AS ('TK-' || id::text) STORED,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The member at the time of the request, which a later change of address must not alter.
  member_id text REFERENCES members ON DELETE CASCADE,
  type ticket_type NOT NULL,
  details json NOT NULL,
  status ticket_status NOT NULL DEFAULT 'open',
  reply jsonb,
  created_at timestamptz NOT NULL,
  replied_at timestamptz
);
CREATE INDEX ON tickets (user_id);
CREATE INDEX ON tickets (status, id);

-- Earlier dates are kept, because a cross rate needs both of its rates from one date.
CREATE TABLE fx_rates (
  base text NOT NULL,
  quote text NOT NULL,
  rate numeric NOT NULL,
  date date NOT NULL,
  PRIMARY KEY (date, base, quote)
);

CREATE TYPE directory_kind AS ENUM ('partnerApp', 'channel', 'wifi');

CREATE TABLE directory_entries (
  id text PRIMARY KEY,
  kind directory_kind NOT NULL,
  name jsonb NOT NULL,
  description jsonb,
  url text,
  app_store_url text,
  play_store_url text,
  logo_url text,
  sort_order integer NOT NULL
);

CREATE TABLE shortcuts (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  service_keys text[] NOT NULL
);
