import { GeoJSONSource, type GeoJSONSourceRef, Layer } from '@maplibre/maplibre-react-native';
import { memo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { clusterOptions } from '@/utils/map/clusterOptions';
import type { DrawnSource, MapScene, PlacedLayer } from '@/utils/map/scene';

export type SourceRefs = Map<string, GeoJSONSourceRef | null>;

/** The scene's sources and layers. Only the one that has changed renders again. */
export function Sources({ scene, refs }: { scene: MapScene; refs: SourceRefs }): ReactNode {
  const sources = useStore(scene.sources);
  return Object.entries(sources).map(([id, source]) => (
    <Source key={id} id={id} source={source} refs={refs} />
  ));
}

type SourceProps = { id: string; source: DrawnSource; refs: SourceRefs };

const Source = memo(function Source({ id, source, refs }: SourceProps): ReactNode {
  return (
    <GeoJSONSource
      ref={(ref) => void refs.set(id, ref)}
      id={id}
      data={source.data}
      {...clusterOptions(source.clustering)}
    >
      {Object.values(source.layers).map(({ layer, beforeId }) => (
        <SourceLayer key={layer.id} layer={layer} beforeId={beforeId} />
      ))}
    </GeoJSONSource>
  );
});

const SourceLayer = memo(function SourceLayer({ layer, beforeId }: PlacedLayer): ReactNode {
  return <Layer {...layer} beforeId={beforeId} />;
});
