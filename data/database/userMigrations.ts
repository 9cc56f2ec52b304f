const CREATE_TABLES = `
  CREATE TABLE saved_places (
    feature_id TEXT PRIMARY KEY,
    note TEXT NOT NULL,
    saved_at TEXT NOT NULL,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    region_id TEXT NOT NULL,
    season TEXT NOT NULL
  );

  CREATE TABLE tours (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    sport TEXT NOT NULL,
    waypoints TEXT NOT NULL, -- this and the next two are JSON
    legs TEXT NOT NULL,
    heights_m TEXT NOT NULL,
    distance_m REAL NOT NULL,
    climb_m REAL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );

  -- What navigation is following: a tour, the way back to a trailhead, or one of each.
  CREATE TABLE journeys (
    is_heading_back INTEGER PRIMARY KEY,
    stage TEXT NOT NULL,
    along_m REAL NOT NULL,
    furthest_m REAL NOT NULL,
    followed_ms INTEGER NOT NULL,
    trip TEXT NOT NULL -- JSON
  );

  -- Downloads and updates that have been asked for and have not finished. The region is JSON.
  CREATE TABLE download_queue (
    position INTEGER PRIMARY KEY,
    region_id TEXT NOT NULL UNIQUE,
    region TEXT NOT NULL
  );

  CREATE TABLE installed_regions (
    region_id TEXT PRIMARY KEY,
    pack_checksum TEXT NOT NULL,
    region TEXT NOT NULL
  );

  -- The manifest of each pack that has, or is about to have, tiles in the tile folder.
  CREATE TABLE pack_tiles (
    region_id TEXT NOT NULL,
    pack_checksum TEXT NOT NULL,
    path TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    PRIMARY KEY (region_id, pack_checksum, path)
  ) WITHOUT ROWID;
`;

/** Once a migration has been released it never changes. Add another to the end. */
export const USER_MIGRATIONS = [CREATE_TABLES];
