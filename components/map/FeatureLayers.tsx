import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { FEATURE_SOURCES } from '@/data/map/featureSources';
import { useMapOverlay } from '@/hooks/map/useMapOverlay';
import { watchMapInputs } from '@/stores/mapInputs';
import type { MapOverlay } from '@/utils/map/overlay';

/** Draws the feed's trails, areas, places and closures, and keeps them up to date. */
export function FeatureLayers(): ReactNode {
  const stores = useStores();

  useEffect(() => {
    const { catchUp } = stores.mapData.getState();
    void catchUp();
    return watchMapInputs(stores, catchUp);
  }, [stores]);

  return FEATURE_SOURCES.map(({ overlay }) => <FeatureLayer key={overlay.id} overlay={overlay} />);
}

function FeatureLayer({ overlay }: { overlay: MapOverlay }): ReactNode {
  const data = useStore(useStores().mapData, (mapData) => mapData.data[overlay.id]);
  useMapOverlay(overlay, data ?? null);
  return null;
}
