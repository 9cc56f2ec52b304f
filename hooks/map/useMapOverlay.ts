import { use, useEffect, useMemo } from 'react';
import { useServices } from '@/context/AppContext';
import { MapThemeContext } from '@/context/MapThemeContext';
import type { MapOverlay } from '@/utils/map/overlay';

/**
 * Draws GeoJSON on the map for as long as the component is mounted and `data` is not null. A string
 * is GeoJSON as text, or the address of a file of it. Equal data is not sent again.
 */
export function useMapOverlay(overlay: MapOverlay, data: GeoJSON.GeoJSON | string | null): void {
  const { map } = useServices();
  const colors = use(MapThemeContext);
  const text = useMemo(
    () => (data === null || typeof data === 'string' ? data : JSON.stringify(data)),
    [data],
  );
  const isShown = text !== null;

  useEffect(() => {
    if (text === null) map.removeSource(overlay.id);
    else map.setSource(overlay.id, { data: text, clustering: overlay.clustering });
  }, [map, overlay, text]);

  useEffect(() => {
    if (!isShown) return;
    for (const { level, ...layer } of overlay.layers(colors)) {
      map.addLayer({ ...layer, source: overlay.id }, level);
    }
  }, [map, overlay, colors, isShown]);

  useEffect(() => () => map.removeSource(overlay.id), [map, overlay]);
}
