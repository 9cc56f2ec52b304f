import { bboxAround, bboxOf } from '@/common/bbox';
import { BoxIndex } from '@/common/lines/BoxIndex';
import type { Draft } from '@/server/improve/draft';
import type { PlaceDraft } from './placeDraft';

/** A resort's point is often its lot or the turn off the highway, outside the runs. */
const BASE_AREA_M = 1000;

/** Tells the ski areas that the map already has as an outline. */
export function outlinedSkiAreaTest(areas: Draft[]): (place: PlaceDraft) => boolean {
  const skiAreas = areas.filter((area) => area.subkind === 'ski_area');
  const outlines = new BoxIndex(skiAreas, (area) => bboxOf(area.geometry));
  return ({ subkind, geometry }) =>
    subkind === 'ski_area' &&
    outlines.overlapping(bboxAround(geometry.coordinates, BASE_AREA_M)).length > 0;
}
