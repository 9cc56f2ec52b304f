const CREATE_TABLES = `
  CREATE TABLE downloads (
    region_id TEXT PRIMARY KEY,
    record TEXT NOT NULL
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
