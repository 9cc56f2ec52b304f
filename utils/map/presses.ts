import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import type { MapHit, MapPress } from '@/services/map';

type PressedMarker = MapHit & { position: Position };
type PressedCluster = { sourceId: string; clusterId: number; position: Position };

/** The points under a press, from the nearest to the finger. */
export function pressedMarkers(press: MapPress): PressedMarker[] {
  const awayM = (marker: PressedMarker): number => distanceM(marker.position, press.position);
  return press.hits
    .filter((hit): hit is PressedMarker => hit.position !== null)
    .sort((a, b) => awayM(a) - awayM(b));
}

/** The cluster that a press means: none, when a single marker lies nearer to the finger. */
export function pressedCluster(press: MapPress): PressedCluster | null {
  // The GPS dot and an area's name are points too, but nothing to tap.
  const nearest = pressedMarkers(press).find(
    ({ properties }) => 'cluster_id' in properties || Boolean(properties.featureId),
  );
  const clusterId = nearest?.properties.cluster_id;
  if (!nearest || typeof clusterId !== 'number') return null;
  return { sourceId: nearest.sourceId, clusterId, position: nearest.position };
}

/** The features and closure orders among the hits. Each comes once, however many layers draw it. */
export function featureIdsOf(hits: MapHit[]): string[] {
  const ids = hits.map(({ properties }) => properties.featureId);
  return [...new Set(ids.filter((id) => typeof id === 'string'))];
}
