import IndexedPointInAreaLocator from 'jsts/org/locationtech/jts/algorithm/locate/IndexedPointInAreaLocator.js';
import Location from 'jsts/org/locationtech/jts/geom/Location.js';
import { bboxOf } from '@/common/bbox';
import type { AreaGeometry, Bbox, Position } from '@/common/geometry';
import { BoxIndex } from '@/common/lines/BoxIndex';
import { toCoordinate } from '@/common/lines/coordinates';
import { toShape } from './shapes';

/** Finds the areas that hold a position. */
export class AreaIndex<Area extends { geometry: AreaGeometry }> {
  private readonly boxes: BoxIndex<{ area: Area; locator: IndexedPointInAreaLocator }>;

  constructor(areas: Area[]) {
    const located = areas.map((area) => ({
      area,
      locator: new IndexedPointInAreaLocator(toShape(area.geometry)),
    }));
    this.boxes = new BoxIndex(located, ({ area }) => bboxOf(area.geometry));
  }

  /** A quick test by boxes alone: false only when no area can reach into this one. */
  mayOverlap(bbox: Bbox): boolean {
    return this.boxes.overlapping(bbox).length > 0;
  }

  /** In the order in which the areas were given. The edge counts as inside. */
  holding(position: Position): Area[] {
    return this.boxes
      .overlapping([...position, ...position])
      .filter(({ locator }) => locator.locate(toCoordinate(position)) !== Location.EXTERIOR)
      .map(({ area }) => area);
  }
}
