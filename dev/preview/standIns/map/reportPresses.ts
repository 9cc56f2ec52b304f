import type { Map as GlMap } from 'maplibre-gl';
import type { MapScene } from '@/utils/map/scene';

const LONG_PRESS_MS = 500;

/** A long press is a finger or the mouse held still and let go, or a right click. */
export function reportPresses(map: GlMap, scene: MapScene): void {
  let pressedAtMs = 0;

  map.on('mousedown', ({ originalEvent }) => {
    pressedAtMs = originalEvent.timeStamp;
  });
  map.on('contextmenu', ({ lngLat }) => scene.reportLongPress(lngLat.toArray()));
  map.on('click', ({ lngLat, point, originalEvent }) => {
    const isLong = originalEvent.timeStamp - pressedAtMs >= LONG_PRESS_MS;
    if (isLong) scene.reportLongPress(lngLat.toArray());
    else void scene.reportTap(lngLat.toArray(), [point.x, point.y]);
  });
}
