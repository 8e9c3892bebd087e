CREATE TYPE market AS ENUM ('main', 'alt');
CREATE TYPE security_type AS ENUM ('stock', 'bond', 'debenture', 'fund');

CREATE TABLE securities (
  symbol text PRIMARY KEY,
  name_th text,
  name_en text,
  market market NOT NULL,
  sector_th text,
  sector_en text,
  type security_type NOT NULL DEFAULT 'stock',
  signs text[] NOT NULL DEFAULT '{}',
  delisted boolean NOT NULL DEFAULT false
);
