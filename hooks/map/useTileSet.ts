import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { useFeed } from '@/hooks/feed/useFeed';
import { feedStatusOf } from '@/stores/feedStore';
import type { TileSet } from '@/utils/map/base/tileSets';
import { regionsHolding } from '@/utils/regions/regionsNear';
import type { MapEdition } from './useMapEdition';

/** The feed's tiles show only where the phone has none: one bar of signal must not blank the map. */
export function useTileSet({ installed, tileVersion }: MapEdition): TileSet {
  const feedServesTiles = useFeed(feedStatusOf) === 'online' && tileVersion !== null;
  const isOverDownload = useStore(
    useStores().camera,
    ({ viewport }) => regionsHolding(installed, viewport.center).length > 0,
  );
  return feedServesTiles && !isOverDownload ? 'online' : 'local';
}
