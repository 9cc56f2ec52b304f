import type { SavedPlace } from '@/utils/saved/savedPlace';
import type { Queryable } from './database';

/** The latest saved comes first. */
export function allSavedPlaces(db: Queryable): Promise<SavedPlace[]> {
  return db.all<SavedPlace>(
    `SELECT feature_id AS featureId, note, saved_at AS savedAt, name, kind,
            region_id AS regionId, season AS seasonLayer
     FROM saved_places ORDER BY saved_at DESC, name`,
  );
}

export function putSavedPlace(db: Queryable, place: SavedPlace): Promise<void> {
  const { featureId, note, savedAt, name, kind, regionId, seasonLayer } = place;
  return db.run(
    `INSERT OR REPLACE INTO saved_places (feature_id, note, saved_at, name, kind, region_id, season)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [featureId, note, savedAt, name, kind, regionId, seasonLayer],
  );
}

export function deleteSavedPlace(db: Queryable, featureId: string): Promise<void> {
  return db.run('DELETE FROM saved_places WHERE feature_id = ?', [featureId]);
}
