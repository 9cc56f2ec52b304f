import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { ComponentType } from 'react';
import type { Bbox, Position } from '@/common/geometry';
import type { Unsubscribe } from './subscription';

export type Camera = { center: Position; zoom: number; bearing: number };
export type Viewport = Camera & { bounds: Bbox };

export type MapViewProps = {
  /** Never changes under a mounted map. */
  mapStyle: StyleSpecification;
  initialCamera: Camera;
};

/** A tap, with whatever is drawn under the finger. */
export type MapPress = { position: Position; hits: Record<string, unknown>[] };

export type MapService = {
  MapView: ComponentType<MapViewProps>;
  /** Adds a layer under an anchor of the style, or replaces the one with its id. */
  addLayer(layer: LayerSpecification, beforeId: string): void;
  onFeaturePress(listener: (press: MapPress) => void): Unsubscribe;
  /** Forgets the tiles that were kept from looking around online. */
  clearCache(): Promise<void>;
};
