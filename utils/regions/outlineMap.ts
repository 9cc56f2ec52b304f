import { bboxCenter, bboxOf } from '@/common/bbox';
import type { AreaGeometry, Bbox, Position } from '@/common/geometry';

/** SVG paths that fit a square. */
type OutlineMap = { state: string; region: string };

/** Draws a state with one of its regions on it, both centred in a square of `size` points. */
export function outlineMap(state: AreaGeometry, regionBbox: Bbox, size: number): OutlineMap {
  const stateRings = state.type === 'Polygon' ? state.coordinates : state.coordinates.flat();
  const regionRing = cornersOf(regionBbox);
  const frame = bboxOf({ type: 'MultiLineString', coordinates: [...stateRings, regionRing] });
  const project = projectionInto(frame, size);
  const pathOf = (ring: Position[]): string => `M${ring.map(project).join('L')}Z`;
  return { state: stateRings.map(pathOf).join(''), region: pathOf(regionRing) };
}

function cornersOf([west, south, east, north]: Bbox): Position[] {
  return [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
}

function projectionInto(frame: Bbox, size: number): (position: Position) => string {
  const [west, south, east, north] = frame;
  const [midLon, midLat] = bboxCenter(frame);
  const lonSqueeze = Math.cos((midLat * Math.PI) / 180);
  const scale = size / Math.max((east - west) * lonSqueeze, north - south);
  return ([lon, lat]) => {
    const x = size / 2 + (lon - midLon) * lonSqueeze * scale;
    const y = size / 2 - (lat - midLat) * scale;
    return `${x.toFixed(1)},${y.toFixed(1)}`;
  };
}
