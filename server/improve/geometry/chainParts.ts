import type LineString from 'jsts/org/locationtech/jts/geom/LineString.js';
import LineMerger from 'jsts/org/locationtech/jts/operation/linemerge/LineMerger.js';
import { type LineGeometry, partsOf } from '@/common/geometry';
import { toPosition } from '@/common/lines/coordinates';
import { lineOf } from '@/common/lines/parts';
import { toShape } from './shapes';

/** One line made of several, in which parts that follow one another have become one part. */
export function chainParts(lines: LineGeometry[]): LineGeometry {
  const line = lineOf(lines.flatMap(partsOf));
  if (line.type === 'LineString') return line;
  const merger = new LineMerger();
  merger.add(toShape(line));
  const chains: LineString[] = merger.getMergedLineStrings().toArray();
  return lineOf(chains.map((chain) => chain.getCoordinates().map(toPosition)));
}
