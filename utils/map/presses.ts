import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import type { MapHit, MapPress } from '@/services/map';

export type PressedCluster = { sourceId: string; clusterId: number; position: Position };

/** The cluster that a press means: none, when a single marker lies nearer to the finger. */
export function pressedCluster(press: MapPress): PressedCluster | null {
  const markers = press.hits.flatMap(({ position, ...hit }) =>
    position ? [{ ...hit, position, awayM: distanceM(position, press.position) }] : [],
  );
  const nearest = markers.sort((a, b) => a.awayM - b.awayM).at(0);
  const clusterId = nearest?.properties.cluster_id;
  if (!nearest || typeof clusterId !== 'number') return null;
  return { sourceId: nearest.sourceId, clusterId, position: nearest.position };
}

/** The features and closure orders among the hits. Each comes once, however many layers draw it. */
export function featureIdsOf(hits: MapHit[]): string[] {
  const ids = hits.map(({ properties }) => properties.featureId);
  return [...new Set(ids.filter((id) => typeof id === 'string'))];
}
