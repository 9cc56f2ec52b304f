import type { Closure } from '@/common/closure';
import type { Geometry } from '@/common/geometry';
import type { Queryable } from '@/data/database/database';
import { readSummaries } from '@/data/database/featureSummaries';
import { type ClosureRow, toClosure } from '@/data/database/readClosures';
import { featureById } from '@/data/database/readFeatures';
import type { FeatureSummary } from '@/utils/features/featureSummary';
import { placesNear } from './placesNear';

export type FeatureDetail = {
  type: 'feature';
  feature: FeatureSummary;
  geometry: Geometry;
  nearestStation: FeatureSummary | null;
  /** Nearest first. */
  businessIds: string[];
};

/** An order's area, or a closed road or trail that is not on the phone. */
export type ClosureDetail = { type: 'closure'; closures: Closure[]; geometry: Geometry };

type Detail = FeatureDetail | ClosureDetail;

/** Null when the phone holds neither the feature nor a closure that can stand in for it. */
export async function readDetail(db: Queryable, featureId: string): Promise<Detail | null> {
  const [feature] = await readSummaries(db, [featureId]);
  const whole = await featureById(db, featureId);
  if (!feature || !whole) return readClosureDetail(db, featureId);

  const stations = await readSummaries(
    db,
    feature.nearestStation ? [feature.nearestStation.id] : [],
  );
  const businessIds = await placesNear(db, feature.position, ['business']);
  return {
    type: 'feature',
    feature,
    geometry: whole.geometry,
    nearestStation: stations.at(0) ?? null,
    businessIds: businessIds.filter((id) => id !== featureId),
  };
}

async function readClosureDetail(db: Queryable, featureId: string): Promise<ClosureDetail | null> {
  const rows = await db.all<ClosureRow>(
    'SELECT properties, geometry FROM closures WHERE feature_id = ? ORDER BY published_ms DESC',
    [featureId],
  );
  const closures = rows.map(toClosure);
  const geometry = closures.find((closure) => closure.geometry)?.geometry;
  return geometry ? { type: 'closure', closures, geometry } : null;
}
