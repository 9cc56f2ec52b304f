-- Up Migration

-- Every place that was ever given an id, as its sources last had it, before the operator's corrections.
CREATE TABLE known_places (
  id text COLLATE "C" PRIMARY KEY,
  kind text NOT NULL,
  name text NOT NULL,
  geometry jsonb NOT NULL
);
