import { useEffect, useEffectEvent } from 'react';
import { useServices, useStores } from '@/context/AppContext';
import type { MapPress } from '@/services/map';
import { metresPerPoint } from '@/utils/map/cameraMath';
import { featureIdsOf, pressedCluster } from '@/utils/map/presses';

export type MapTap = MapPress & {
  /** The features and closure orders drawn near the finger, in no order. */
  featureIds: string[];
  /** The map's scale, for telling how far on the ground a finger reaches. */
  metresPerPoint: number;
};

/** Hears every tap on the map but those on a cluster, which the map opens itself. */
export function useMapTap(onTap: (tap: MapTap) => void): void {
  const { map } = useServices();
  const { camera } = useStores();

  const handlePress = useEffectEvent((press: MapPress) => {
    if (pressedCluster(press)) return;
    onTap({
      ...press,
      featureIds: featureIdsOf(press.hits),
      metresPerPoint: metresPerPoint(camera.getState().current),
    });
  });
  useEffect(() => map.onFeaturePress((press) => handlePress(press)), [map]);
}
