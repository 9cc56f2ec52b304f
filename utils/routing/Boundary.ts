import RayCrossingCounter from 'jsts/org/locationtech/jts/algorithm/RayCrossingCounter.js';
import { bboxesOverlap, bboxOf } from '@/common/bbox';
import type { AreaGeometry, Bbox, Position } from '@/common/geometry';
import { LineIndex } from '@/common/lines/LineIndex';
import { toCoordinate } from '@/common/lines/coordinates';
import { lineOf } from '@/common/lines/parts';
import { crossingsWith, ringsOf } from './crossings';

/** An area's outline, indexed for testing many lines against it. */
export class Boundary {
  private readonly bbox: Bbox;
  private readonly rings: LineIndex;

  constructor(area: AreaGeometry) {
    this.bbox = bboxOf(area);
    this.rings = new LineIndex([{ geometry: lineOf(ringsOf(area)) }]);
  }

  holdsPartOf(line: Position[], lineBbox = bboxOf(lineOf([line]))): boolean {
    if (!bboxesOverlap(this.bbox, lineBbox)) return false;
    if (this.holds(line[0])) return true;
    const comesNear = this.rings.segmentsIn(lineBbox).length > 0;
    return comesNear && crossingsWith(this.rings, line).length > 0;
  }

  private holds([lon, lat]: Position): boolean {
    const rayToEast = new RayCrossingCounter(toCoordinate([lon, lat]));
    for (const { part, index } of this.rings.segmentsIn([lon, lat, Infinity, lat])) {
      rayToEast.countSegment(toCoordinate(part[index]), toCoordinate(part[index + 1]));
    }
    return rayToEast.isPointInPolygon();
  }
}
