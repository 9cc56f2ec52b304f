import { bboxCenter, bboxContains, bboxesOverlap } from '@/common/bbox';
import { distanceM } from '@/common/distance';
import type { Bbox, Position } from '@/common/geometry';
import type { Region } from '@/common/region';

/** Those that hold the position come first, and then the rest, each by the distance to its middle. */
export function nearestFirst(regions: Region[], position: Position): Region[] {
  const distanceToM = (region: Region): number => distanceM(position, bboxCenter(region.bbox));
  const byDistance = [...regions].sort((a, b) => distanceToM(a) - distanceToM(b));
  const holding = regionsHolding(byDistance, position);
  return [...holding, ...byDistance.filter((region) => !holding.includes(region))];
}

/** There may be two, since a few regions overlap. */
export function regionsHolding(regions: Region[], position: Position): Region[] {
  return regions.filter((region) => bboxContains(region.bbox, position));
}

/** Where two overlap, the one whose middle is nearer. */
export function regionAt(regions: Region[], position: Position): Region | undefined {
  return nearestFirst(regionsHolding(regions, position), position).at(0);
}

export function regionsTouching(regions: Region[], bbox: Bbox): Region[] {
  return regions.filter((region) => bboxesOverlap(region.bbox, bbox));
}
