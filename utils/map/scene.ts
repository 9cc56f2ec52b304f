import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Position } from '@/common/geometry';
import type { Camera, MapHit, MapLayer, MapPress, MapSource } from '@/services/map';
import type { Unsubscribe } from '@/services/subscription';
import { createListeners } from '@/utils/listeners';

type ScreenPoint = [x: number, y: number];
export type PlacedLayer = { layer: MapLayer; beforeId: string };
export type DrawnSource = MapSource & { layers: Record<string, PlacedLayer> };

/** What a mounted map view does for the scene. */
export type Renderer = {
  moveCamera(camera: Camera, durationMs: number): void;
  featuresIn(box: [ScreenPoint, ScreenPoint], layerIds: string[]): Promise<GeoJSON.Feature[]>;
  clusterOpeningZoom(sourceId: string, clusterId: number): Promise<number>;
};

/** How far from a feature, in points, a gloved finger may land. */
export const TAP_RADIUS = 22;

/** What every map service shares: the sources and layers to draw, and who listens for presses. */
export class MapScene {
  /** A map view draws these, by id. */
  readonly sources: StoreApi<Record<string, DrawnSource>> = createStore(() => ({}));
  private readonly presses = createListeners<MapPress>();
  private readonly longPresses = createListeners<Position>();
  private renderer: Renderer | null = null;
  private awaitedCamera: Camera | null = null;

  readonly onFeaturePress = this.presses.add;
  readonly onLongPress = this.longPresses.add;
  readonly reportPress = this.presses.notify;
  readonly reportLongPress = this.longPresses.notify;

  setSource(id: string, source: MapSource): void {
    this.sources.setState((sources) => ({
      [id]: { ...source, layers: sources[id]?.layers ?? {} },
    }));
  }

  removeSource(id: string): void {
    const { [id]: removed, ...others } = this.sources.getState();
    if (removed) this.sources.setState(others, true);
  }

  addLayer(layer: MapLayer, beforeId: string): void {
    const source = this.sources.getState()[layer.source];
    const layers = { ...source.layers, [layer.id]: { layer, beforeId } };
    this.sources.setState({ [layer.source]: { ...source, layers } });
  }

  /** A move that comes before the view is ready is made as soon as it is. */
  moveCamera(camera: Camera, durationMs: number): void {
    this.awaitedCamera = this.renderer ? null : camera;
    this.renderer?.moveCamera(camera, durationMs);
  }

  async clusterOpeningZoom(sourceId: string, clusterId: number): Promise<number> {
    if (!this.renderer) throw new Error('The map is not on screen.');
    return this.renderer.clusterOpeningZoom(sourceId, clusterId);
  }

  /** A view calls this once its style has loaded. */
  connect(renderer: Renderer): Unsubscribe {
    this.renderer = renderer;
    if (this.awaitedCamera) this.moveCamera(this.awaitedCamera, 0);
    return () => {
      if (this.renderer === renderer) this.renderer = null;
    };
  }

  /** Finds what lies under a tap. It asks source by source, since the phone's answer names none. */
  async reportTap(position: Position, point: ScreenPoint): Promise<void> {
    try {
      const sourceIds = Object.keys(this.sources.getState());
      const hits = await Promise.all(sourceIds.map((sourceId) => this.hitsNear(point, sourceId)));
      this.reportPress({ position, hits: hits.flat() });
    } catch (error) {
      console.warn('The map could not tell what was tapped.', error);
    }
  }

  private async hitsNear([x, y]: ScreenPoint, sourceId: string): Promise<MapHit[]> {
    if (!this.renderer) return [];
    const features = await this.renderer.featuresIn(
      [
        [x - TAP_RADIUS, y - TAP_RADIUS],
        [x + TAP_RADIUS, y + TAP_RADIUS],
      ],
      Object.keys(this.sources.getState()[sourceId].layers),
    );
    return features.map(({ geometry, properties }) => ({
      sourceId,
      properties: properties ?? {},
      position: geometry.type === 'Point' ? (geometry.coordinates as Position) : null,
    }));
  }
}
