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
  /** Shows or hides all the layers of each of these sources of the style. */
  sourceVisibility: Record<string, boolean>;
  /** A finger has begun to move the map. */
  onGestureStart(): void;
  onMove(camera: Camera): void;
  onMoveEnd(viewport: Viewport): void;
};

export type MapSource = {
  /** GeoJSON as text, or the address of a file of it. A source keeps to one of the two. */
  data: string;
  /** Read once. Each cluster carries the sum of its points' `sums` properties. */
  clustering?: { radius: number; maxZoom: number; sums: string[] };
};

export type MapLayer = Extract<LayerSpecification, { type: 'fill' | 'line' | 'symbol' | 'circle' }>;

/** Something drawn under the finger. Only a point has a `position`. */
export type MapHit = {
  sourceId: string;
  properties: Record<string, unknown>;
  position: Position | null;
};
export type MapPress = { position: Position; hits: MapHit[] };

/** The map. Its sources and layers outlive a remount of the view. */
export type MapService = {
  MapView: ComponentType<MapViewProps>;
  /** The address of the folder that holds the glyphs and the sprite. */
  assetsUrl: string;
  /** Adds a source, or gives it new data. */
  setSource(id: string, source: MapSource): void;
  /** Removes a source with its layers. */
  removeSource(id: string): void;
  /** Adds a layer under an anchor of the style, or replaces the one with its id. */
  addLayer(layer: MapLayer, beforeId: string): void;
  moveCamera(camera: Camera, durationMs: number): void;
  /** The zoom at which a cluster falls apart. */
  clusterOpeningZoom(sourceId: string, clusterId: number): Promise<number>;
  onFeaturePress(listener: (press: MapPress) => void): Unsubscribe;
  onLongPress(listener: (position: Position) => void): Unsubscribe;
  /** Forgets the tiles that were kept from looking around online. */
  clearCache(): Promise<void>;
};
