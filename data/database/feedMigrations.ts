import { searchIndexSql } from './searchIndex';

const CREATE_TABLES = `
  -- What filters and lists ask about. It holds no geometry, so that a scan of it is quick.
  CREATE TABLE features (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    search_key TEXT NOT NULL,
    road_key TEXT, -- the search key of a named road's number
    kind TEXT NOT NULL,
    subkind TEXT,
    season TEXT NOT NULL,
    shape TEXT NOT NULL, -- point, line or area
    activities INTEGER NOT NULL, -- this list and the next three are flags: see flagsOf
    facilities INTEGER NOT NULL,
    business_services INTEGER NOT NULL,
    days_open INTEGER NOT NULL,
    pass_required TEXT,
    no_pass_needed INTEGER NOT NULL,
    grooming_type TEXT,
    event_starts_ms INTEGER,
    event_ends_ms INTEGER,
    lon REAL NOT NULL, -- a position on the feature
    lat REAL NOT NULL,
    west REAL NOT NULL,
    south REAL NOT NULL,
    east REAL NOT NULL,
    north REAL NOT NULL
  );
  CREATE INDEX features_by_box ON features (season, south, north, west, east);
  -- Holds all that the filter reads, so that a count never visits the table or a summer row.
  CREATE INDEX destinations ON features (
    season, kind, subkind, activities, facilities, business_services, days_open, pass_required,
    no_pass_needed, grooming_type, event_ends_ms, lon, lat, west, south, east, north, id
  ) WHERE season = 'winter';
  CREATE INDEX events_by_time ON features (event_ends_ms, event_starts_ms)
    WHERE event_ends_ms IS NOT NULL;

  -- Both are JSON.
  CREATE TABLE feature_details (
    key INTEGER PRIMARY KEY REFERENCES features ON DELETE CASCADE,
    properties TEXT NOT NULL,
    geometry TEXT NOT NULL
  );

  -- A set is one region's features of one season. It is on the phone whole or not at all.
  CREATE TABLE feature_sets (
    region_id TEXT NOT NULL,
    season TEXT NOT NULL,
    data_version INTEGER NOT NULL,
    data_checksum TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    PRIMARY KEY (region_id, season)
  );

  -- A feature that several regions serve is kept once, for as long as any set lists it.
  CREATE TABLE feature_set_members (
    region_id TEXT NOT NULL,
    season TEXT NOT NULL,
    key INTEGER NOT NULL,
    PRIMARY KEY (region_id, season, key)
  ) WITHOUT ROWID;
  CREATE INDEX members_by_feature ON feature_set_members (key);
  CREATE TRIGGER drop_unlisted_feature AFTER DELETE ON feature_set_members
    WHEN NOT EXISTS (SELECT 1 FROM feature_set_members WHERE key = old.key)
  BEGIN
    DELETE FROM features WHERE key = old.key;
  END;

  CREATE TABLE closures (
    id TEXT PRIMARY KEY,
    feature_id TEXT NOT NULL,
    type TEXT NOT NULL,
    closed_to TEXT NOT NULL,
    starts_ms INTEGER NOT NULL,
    ends_ms INTEGER,
    published_ms INTEGER NOT NULL,
    lon REAL, -- the position, box and geometry are null unless the closure brings its own shape
    lat REAL,
    west REAL,
    south REAL,
    east REAL,
    north REAL,
    properties TEXT NOT NULL,
    geometry TEXT
  );
  CREATE INDEX closures_by_feature ON closures (feature_id);
  CREATE INDEX closures_by_start ON closures (starts_ms);
  CREATE INDEX closures_by_end ON closures (ends_ms);
  CREATE INDEX closures_by_publication ON closures (published_ms);
  CREATE INDEX emergency_closures ON closures (feature_id) WHERE type = 'emergency';

  CREATE TABLE landmarks (
    key INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    search_key TEXT NOT NULL,
    type TEXT NOT NULL,
    whereabouts TEXT NOT NULL,
    lon REAL NOT NULL,
    lat REAL NOT NULL
  );

  ${searchIndexSql('features')}
  ${searchIndexSql('landmarks')}

  -- The small answers, and how far the sync has come. Each value is JSON.
  CREATE TABLE feed_facts (
    name TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );

  -- Where a long answer gathers, slice by slice, until it is whole: see incoming.ts.
  CREATE TABLE incoming (
    answer TEXT NOT NULL,
    id TEXT,
    row BLOB -- JSONB, so that each statement that reads it need not parse it again
  );
  CREATE INDEX incoming_by_answer ON incoming (answer, id);
`;

/** Once a migration has been released it never changes. Add another to the end. */
export const FEED_MIGRATIONS = [CREATE_TABLES];
