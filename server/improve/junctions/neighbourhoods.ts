import { bboxCenter, bboxOf, growBbox } from '@/common/bbox';
import { type Bbox, type LineGeometry, partsOf } from '@/common/geometry';
import { groupBy } from '@/common/groupBy';
import { BoxIndex } from '@/common/lines/BoxIndex';
import { lineOf } from '@/common/lines/parts';
import { NEAR_MISS_M } from './Junctions';

/** Twice what is needed, so that no difference between two ways of measuring loses a near miss. */
const MARGIN_M = 2 * NEAR_MISS_M;

/** Lines, by their places in the list and in its order. */
type Neighbourhood = {
  /** Those whose middles lie in one square degree. */
  own: Set<number>;
  /** The same, and every other line that may meet one of them. */
  all: number[];
};

/** Divides the map. Each line is one neighbourhood's own. */
export function* neighbourhoodsOf(lines: LineGeometry[]): Generator<Neighbourhood> {
  const boxes = new BoxIndex([...lines.keys()], (index) => bboxOf(lines[index]));
  for (const own of groupBy(lines.keys(), (index) => squareOf(lines[index])).values()) {
    const nearby = own
      .flatMap((index) => partBoxesOf(lines[index]))
      .flatMap((bbox) => boxes.overlapping(growBbox(bbox, MARGIN_M)));
    yield { own: new Set(own), all: [...new Set(nearby)].sort((a, b) => a - b) };
  }
}

/** The parts of one line can lie far apart. */
function partBoxesOf(line: LineGeometry): Bbox[] {
  return partsOf(line).map((part) => bboxOf(lineOf([part])));
}

function squareOf(line: LineGeometry): string {
  return bboxCenter(bboxOf(line)).map(Math.floor).join();
}
