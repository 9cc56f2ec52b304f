import type { MapInputs } from '@/data/map/mapQueries';
import type { Unsubscribe } from '@/services/subscription';
import { summerRegionsIn } from '@/utils/map/features/summerLines';
import type { CameraStore } from './cameraStore';
import type { FeedState, FeedStore } from './feedStore';
import type { FilterStore } from './filterStore';
import type { MapLayersStore } from './mapLayersStore';
import type { TimeStore } from './timeStore';

export type MapInputStores = {
  feed: FeedStore;
  filter: FilterStore;
  mapLayers: MapLayersStore;
  camera: CameraStore;
  time: TimeStore;
};

/**
 * A sync brings winter features region by region, and each drawing writes all that have come. So
 * the map is drawn only after this many, and when the sync ends.
 */
const ARRIVALS_TO_DRAW = [1, 2, 4, 8];

export function mapInputsOf({ feed, filter, mapLayers, camera, time }: MapInputStores): MapInputs {
  const layers = mapLayers.getState();
  const regionsInView = summerRegionsIn(camera.getState().viewport, feed.getState().regions);
  return {
    now: time.getState().now,
    filter: filter.getState().filter,
    layers,
    summerRegionIds: layers.summer ? regionsInView.map((region) => region.id) : [],
  };
}

/** Calls back whenever the map's data may have gone out of date. */
export function watchMapInputs(stores: MapInputStores, onChange: () => void): Unsubscribe {
  const subscriptions = [
    stores.filter.subscribe(onChange),
    stores.mapLayers.subscribe(onChange),
    stores.feed.subscribe((now, before) => {
      if (isWorthDrawing(now, before)) onChange();
    }),
    stores.camera.subscribe((now, before) => {
      if (now.viewport !== before.viewport && stores.mapLayers.getState().summer) onChange();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

function isWorthDrawing({ isSyncing, revisions }: FeedState, before: FeedState): boolean {
  if (!isSyncing) return true;
  const hasNewRegion = revisions.winter !== before.revisions.winter;
  return hasNewRegion
    ? ARRIVALS_TO_DRAW.includes(revisions.winter)
    : revisions !== before.revisions;
}
