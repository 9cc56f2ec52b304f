import { useEffect } from 'react';
import { useServices, useStores } from '@/context/AppContext';
import type { MapPress } from '@/services/map';
import { pressedCluster } from '@/utils/map/presses';

/** One zoom often splits off a single place, and the rest would need tap after tap. */
const LEAST_ZOOM_STEP = 2;

/** Zooms in on a cluster when it is tapped. */
export function useOpenClusters(): void {
  const { map } = useServices();
  const { camera } = useStores();

  useEffect(() => {
    async function openCluster(press: MapPress): Promise<void> {
      const cluster = pressedCluster(press);
      if (!cluster) return;
      const openingZoom = await map.clusterOpeningZoom(cluster.sourceId, cluster.clusterId);
      const { viewport, flyTo } = camera.getState();
      flyTo(cluster.position, { zoom: Math.max(openingZoom, viewport.zoom + LEAST_ZOOM_STEP) });
    }

    return map.onFeaturePress((press) => {
      // New data can dissolve a cluster between the tap and the answer.
      openCluster(press).catch((error) => console.warn('The cluster could not be opened.', error));
    });
  }, [map, camera]);
}
