import type { Map as GlMap } from 'maplibre-gl';
import type { Position } from '@/common/geometry';
import type { Camera } from '@/services/map';
import type { Unsubscribe } from '@/services/subscription';

type Rendered = {
  sourceId: string;
  layerId: string;
  properties: Record<string, unknown>;
  /** Only a point has one. */
  position: Position | null;
};

let mounted: GlMap | null = null;

export function controlRemotely(map: GlMap): Unsubscribe {
  mounted = map;
  return () => {
    mounted = null;
  };
}

/** The map remounts when its tiles change, which may fall between any two calls. */
async function theMap(): Promise<GlMap> {
  while (!mounted) await new Promise(requestAnimationFrame);
  return mounted;
}

/** What the browser checks can ask of the map, whose canvas tells them nothing. */
export const mapRemote = {
  isIdle: (): boolean => mounted !== null && mounted.loaded() && !mounted.isMoving(),

  async jumpTo(camera: Partial<Camera>): Promise<void> {
    (await theMap()).jumpTo(camera);
  },

  async camera(): Promise<Pick<Camera, 'center' | 'zoom'>> {
    const map = await theMap();
    return { center: map.getCenter().toArray(), zoom: map.getZoom() };
  },

  /** Where a position lies on the page. */
  async project(position: Position): Promise<{ x: number; y: number }> {
    const map = await theMap();
    const { x, y } = map.project(position);
    const { left, top } = map.getContainer().getBoundingClientRect();
    return { x: left + x, y: top + y };
  },

  async rendered(): Promise<Rendered[]> {
    const map = await theMap();
    return map.queryRenderedFeatures().map(({ source, layer, properties, geometry }) => ({
      sourceId: source,
      layerId: layer.id,
      properties,
      position: geometry.type === 'Point' ? (geometry.coordinates as Position) : null,
    }));
  },
};
