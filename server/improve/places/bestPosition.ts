import type { Position } from '@/common/geometry';
import type { LineDraft } from '@/server/improve/draft';
import type { PackedLineIndex } from '@/server/improve/geometry/PackedLineIndex';

/** Farther from any way than this, one position is as doubtful as another. */
const SEARCH_M = 1000;
/** A large lot is about this long, so a position this near a way is on it. */
const BESIDE_WAY_M = 100;

export type Ways = PackedLineIndex<LineDraft>;

/** Of the positions that its records give a place, the one nearest a road or trail, else the first. */
export function bestPosition(positions: Position[], ways: Ways): Position {
  if (positions.length === 1) return positions[0];
  const gapsM = positions.map((position) => {
    const gapM = ways.near(position, SEARCH_M).at(0)?.distanceM ?? SEARCH_M;
    return Math.max(gapM, BESIDE_WAY_M);
  });
  return positions[gapsM.indexOf(Math.min(...gapsM))];
}
