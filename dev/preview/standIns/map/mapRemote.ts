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

function theMap(): GlMap {
  if (!mounted) throw new Error('The map has not loaded.');
  return mounted;
}

/** What the browser checks can ask of the map, whose canvas tells them nothing. */
export const mapRemote = {
  isIdle: (): boolean => mounted !== null && mounted.loaded() && !mounted.isMoving(),

  jumpTo: (camera: Partial<Camera>): void => void theMap().jumpTo(camera),

  center: (): Position => theMap().getCenter().toArray(),

  zoom: (): number => theMap().getZoom(),

  /** Where a position lies on the page. */
  project(position: Position): { x: number; y: number } {
    const { x, y } = theMap().project(position);
    const { left, top } = theMap().getContainer().getBoundingClientRect();
    return { x: left + x, y: top + y };
  },

  rendered(): Rendered[] {
    return theMap()
      .queryRenderedFeatures()
      .map(({ source, layer, properties, geometry }) => ({
        sourceId: source,
        layerId: layer.id,
        properties,
        position: geometry.type === 'Point' ? (geometry.coordinates as Position) : null,
      }));
  },
};
