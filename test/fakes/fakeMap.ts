import { readFileSync } from 'node:fs';
import { useEffect } from 'react';
import { bboxAround } from '@/common/bbox';
import type { Position } from '@/common/geometry';
import type { Camera, MapHit, MapLayer, MapService, MapSource, MapViewProps } from '@/services/map';
import { metresPerPoint } from '@/utils/map/cameraMath';
import { MapScene } from '@/utils/map/scene';

const HALF_SCREEN = 200;

/** Draws nothing, and records what it is asked to do. */
export class FakeMap extends MapScene implements MapService {
  readonly assetsUrl = 'asset://map';
  readonly calls: [name: string, ...args: unknown[]][] = [];
  /** Each place that the camera was sent to. It arrives at once. */
  readonly moves: Camera[] = [];
  /** The props of the view's last render. */
  view: MapViewProps | null = null;
  renders = 0;
  mounts = 0;

  readonly MapView = recordingView(this);
  clearCache = async () => void this.calls.push(['clearCache']);
  override clusterOpeningZoom = async () => 9;

  override setSource(id: string, source: MapSource) {
    this.calls.push(['setSource', id, source]);
    super.setSource(id, source);
  }

  override addLayer(layer: MapLayer, beforeId: string) {
    this.calls.push(['addLayer', layer, beforeId]);
    super.addLayer(layer, beforeId);
  }

  override moveCamera(camera: Camera, durationMs: number) {
    this.calls.push(['moveCamera', camera, durationMs]);
    this.moves.push(camera);
    this.comeToRest(camera);
  }

  featuresOf(sourceId: string) {
    return featuresIn(this.sources.getState()[sourceId]?.data);
  }

  /** A tap on what is given: features by id, or whole hits. */
  tap(position: Position, under: (string | MapHit)[] = []) {
    const hits = under.map((hit) =>
      typeof hit === 'string'
        ? { sourceId: 'features', properties: { featureId: hit }, position: null }
        : hit,
    );
    this.reportPress({ position, hits });
  }

  longPress(position: Position) {
    this.reportLongPress(position);
  }

  /** The user moves the map. It is a pinch if the zoom differs from the last. */
  dragTo(center: Position, zoom = 13, bearing = 0) {
    this.view?.onGestureStart();
    this.comeToRest({ center, zoom, bearing });
  }

  private comeToRest(camera: Camera) {
    const bounds = bboxAround(camera.center, HALF_SCREEN * metresPerPoint(camera));
    this.view?.onMove(camera);
    this.view?.onMoveEnd({ ...camera, bounds });
  }
}

function recordingView(map: FakeMap) {
  return function FakeMapView(props: MapViewProps) {
    useEffect(() => {
      map.view = props;
      map.renders++;
    });
    useEffect(() => void map.mounts++, []);
    return null;
  };
}

/** What a source's data holds, whether it was sent as text or as a file. */
export function featuresIn(data: string | undefined): GeoJSON.Feature[] {
  if (data === undefined) return [];
  const text = data.startsWith('{') ? data : readFileSync(data.replace('file://', ''), 'utf8');
  return JSON.parse(text).features;
}
