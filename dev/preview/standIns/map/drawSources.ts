import type { AddLayerObject, GeoJSONSource, Map as GlMap } from 'maplibre-gl';
import { clusterOptions } from '@/utils/map/clusterOptions';
import type { DrawnSource } from '@/utils/map/scene';

type Sources = Record<string, DrawnSource>;

/** Makes the changes that turn a map of `before` into one of `now`. */
export function drawSources(map: GlMap, now: Sources, before: Sources): void {
  for (const [id, source] of Object.entries(before)) {
    if (source.layers !== now[id]?.layers) removeLayers(map, source);
    if (!now[id]) map.removeSource(id);
  }
  for (const [id, source] of Object.entries(now)) {
    if (source.data !== before[id]?.data) sendData(map, id, source);
    if (source.layers !== before[id]?.layers) addLayers(map, source);
  }
}

function sendData(map: GlMap, id: string, source: DrawnSource): void {
  const data = source.data.startsWith('{') ? JSON.parse(source.data) : source.data;
  const drawn = map.getSource<GeoJSONSource>(id);
  if (drawn) drawn.setData(data);
  else map.addSource(id, { type: 'geojson', data, ...clusterOptions(source.clustering) });
}

function addLayers(map: GlMap, { layers }: DrawnSource): void {
  for (const { layer, beforeId } of Object.values(layers)) {
    map.addLayer(layer as AddLayerObject, beforeId);
  }
}

function removeLayers(map: GlMap, { layers }: DrawnSource): void {
  for (const id of Object.keys(layers)) map.removeLayer(id);
}

/** What `setSourceVisibility` does on the phone. */
export function showSources(map: GlMap, visibility: Record<string, boolean>): void {
  for (const id of map.getLayersOrder()) {
    const isVisible = visibility[map.getLayer(id)?.source ?? ''];
    if (isVisible === undefined) continue;
    map.setLayoutProperty(id, 'visibility', isVisible ? 'visible' : 'none');
  }
}
