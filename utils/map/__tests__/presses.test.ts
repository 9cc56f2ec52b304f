import type { Position } from '@/common/geometry';
import { featureIdsOf, pressedCluster } from '../presses';

const FINGER: Position = [-121, 44];
const aHit = (properties: Record<string, unknown>, position: Position | null = null) => ({
  sourceId: 'destinations',
  properties,
  position,
});

it('takes a tap for a cluster, whatever lines lie under it', () => {
  const hits = [aHit({ featureId: 'trail' }), aHit({ cluster_id: 7 }, [-121, 44.02])];

  expect(pressedCluster({ position: FINGER, hits })).toMatchObject({ clusterId: 7 });
});

it('leaves a tap to a marker that is nearer than the cluster', () => {
  const hits = [aHit({ cluster_id: 7 }, [-121, 44.02]), aHit({ featureId: 'lot' }, [-121, 44.01])];

  expect(pressedCluster({ position: FINGER, hits })).toBeNull();
});

it('names each feature under a tap once', () => {
  const hits = [aHit({ featureId: 'trail' }), aHit({}), aHit({ featureId: 'trail' })];

  expect(featureIdsOf(hits)).toEqual(['trail']);
});
