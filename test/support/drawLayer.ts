import { createExpression, isExpression } from '@maplibre/maplibre-gl-style-spec';
import { FEATURE_SOURCES } from '@/data/map/featureSources';
import type { MapLayer } from '@/services/map';
import type { FakeMap } from '@/test/fakes/fakeMap';
import type { OverlayLayer } from '@/utils/map/overlay';

type DrawnFeature = { type?: string; properties: object };

/** A layer's layout and paint, worked out for one feature. */
export type Look = Record<string, unknown>;

/** What a layer makes of a feature, by MapLibre's own expressions. Null if it leaves it out. */
export function drawLayer(
  { minzoom = 0, filter = true, layout, paint }: MapLayer | OverlayLayer,
  feature: DrawnFeature,
  zoom: number,
): Look | null {
  const evaluate = (value: unknown) =>
    isExpression(value)
      ? createExpression(value, 'value').value.evaluate({ zoom }, feature)
      : value;
  if (zoom < minzoom || !evaluate(filter)) return null;

  const entries = Object.entries({ ...layout, ...paint });
  return Object.fromEntries(entries.map(([name, value]) => [name, evaluate(value)]));
}

/** All that a mounted map draws of a feature from close up, from the bottom of the stack to the top. */
export function looksOf(map: FakeMap, featureId: string): Look[] {
  const sources = map.sources.getState();
  const placed = FEATURE_SOURCES.flatMap(({ overlay }) =>
    Object.values(sources[overlay.id]?.layers ?? {}),
  );
  const stack = map.view.mapStyle.layers.flatMap((anchor) =>
    placed.filter(({ beforeId }) => beforeId === anchor.id),
  );

  return stack.flatMap(({ layer }) =>
    map
      .featuresOf(layer.source)
      .filter(({ properties }) => properties?.featureId === featureId)
      .map(({ geometry, properties }) => ({ type: geometry.type.replace('Multi', ''), properties }))
      .flatMap((feature) => drawLayer(layer, feature, 14) ?? []),
  );
}
