-- Up Migration

-- Ids sort by their bytes, so that answers and checksums are the same under every locale.

CREATE TABLE features (
  id text COLLATE "C" PRIMARY KEY,
  name text NOT NULL,
  season_layer text NOT NULL,
  -- Every region that the feature touches.
  region_ids text[] NOT NULL,
  bounds box NOT NULL,
  -- Of the record without its `updatedAt`.
  checksum text NOT NULL,
  -- The GeoJSON feature, exactly as the feed sends it.
  record text NOT NULL
);
CREATE INDEX features_by_bounds ON features USING gist (bounds);

-- Every place that was ever given an id, as its sources last had it, before the operator's corrections.
CREATE TABLE known_places (
  id text COLLATE "C" PRIMARY KEY,
  kind text NOT NULL,
  name text NOT NULL,
  geometry jsonb NOT NULL
);

CREATE TABLE regions (
  id text PRIMARY KEY,
  position integer NOT NULL,
  name text NOT NULL,
  state text NOT NULL,
  bbox double precision[] NOT NULL,
  known_places text[] NOT NULL,
  data_version integer NOT NULL,
  data_checksum text NOT NULL
);

-- The packs are files. Their checksums are kept here to tell when a region's version must rise.
CREATE TABLE packs (
  region_id text PRIMARY KEY,
  checksum text NOT NULL
);

-- Answers that only an import changes, compressed once for every server.
CREATE TABLE documents (
  name text PRIMARY KEY,
  checksum text NOT NULL,
  gzipped bytea NOT NULL
);

-- What a feature's own record says about when it is closed.
CREATE TABLE closure_rules (
  feature_id text COLLATE "C" PRIMARY KEY REFERENCES features ON DELETE CASCADE,
  time_zone text NOT NULL,
  season jsonb,
  closed_reason text,
  -- The site list gives no date, so this is when an import first saw the site closed.
  closed_since timestamptz(3)
);

-- Forest orders, fire closures and the operator's own closures.
CREATE TABLE orders (
  id text COLLATE "C" PRIMARY KEY,
  source text NOT NULL,
  -- Set when the operator closed one feature. It may outlive that feature.
  feature_id text,
  -- With it, the other features on the same ground, which were left open.
  spared_ids text[],
  name text NOT NULL,
  type text NOT NULL,
  reason text NOT NULL,
  closed_to text NOT NULL,
  url text,
  geometry jsonb NOT NULL,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3)
);

-- What phones receive, worked out from the rules and the orders. A row is never deleted.
CREATE TABLE closures (
  id text COLLATE "C" PRIMARY KEY,
  feature_id text NOT NULL,
  order_id text COLLATE "C",
  type text NOT NULL,
  reason text NOT NULL,
  closed_to text NOT NULL,
  url text,
  name text,
  geometry jsonb,
  time_zone text,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3),
  -- True when the record gives no dates, so that starts_at only stands in for one.
  is_undated boolean,
  published_at timestamptz(3) NOT NULL,
  -- Ended by the operator, and so left alone by imports.
  lifted boolean NOT NULL DEFAULT false
);
CREATE INDEX closures_by_published_at ON closures (published_at);
CREATE INDEX closures_by_order ON closures (order_id);

-- Each source as it was when last published.
CREATE TABLE sources (
  id text COLLATE "C" PRIMARY KEY,
  copied_on date NOT NULL,
  rows_read integer NOT NULL,
  dropped jsonb NOT NULL,
  problems jsonb NOT NULL,
  -- The credit and licence from a source's `credit.txt`, which win over the catalog's.
  own_credit jsonb
);

-- One row: what the feed covers.
CREATE TABLE outlines (
  coverage json NOT NULL,
  states json NOT NULL
);

CREATE TABLE imports (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  summary json NOT NULL
);

-- Down Migration

DROP TABLE imports, outlines, sources, closures, orders, closure_rules, documents, packs, regions,
  known_places, features;
