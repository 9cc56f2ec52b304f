import type { Geometry } from 'geojson';
import type { BaseMapLayers } from '@/common/tiles';

/** Something to draw: its layer, that layer's properties, and the first zoom that shows it. */
export type MapFeature = {
  [Layer in keyof BaseMapLayers]: {
    layer: Layer;
    properties: BaseMapLayers[Layer];
    minZoom: number;
    geometry: Geometry;
  };
}[keyof BaseMapLayers];
