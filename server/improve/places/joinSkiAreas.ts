import { bboxAround, bboxOf } from '@/common/bbox';
import { groupBy } from '@/common/groupBy';
import { BoxIndex } from '@/common/lines/BoxIndex';
import type { AreaDraft } from '@/server/improve/draft';
import type { Tally } from '@/server/sources/tally';
import { absorb } from './absorb';
import { SAME_NAME_M } from './listings';
import { isLikeName, isSameName } from './nameWords';
import type { PlaceDraft } from './placeDraft';

/** A resort's point is often its lot or its turn off the highway, outside the runs. */
const BASE_AREA_M = 1000;
/** With the very same name, it may be at the foot of a long access road. */
const ACCESS_ROAD_M = 10_000;

/** A ski area that has both an outline and a point keeps the outline, with the point's facts. */
export function joinSkiAreas(
  areas: AreaDraft[],
  places: PlaceDraft[],
  tally: Tally,
): { areas: AreaDraft[]; places: PlaceDraft[] } {
  const skiAreas = areas.filter((area) => area.subkind === 'ski_area');
  const outlines = new BoxIndex(skiAreas, (area) => bboxOf(area.geometry));
  const placesByOutline = groupBy(places, (place) => outlineOf(place, outlines));
  const pointsOf = (area: AreaDraft): PlaceDraft[] => placesByOutline.get(area) ?? [];

  for (const point of skiAreas.flatMap(pointsOf)) tally.drop(point.source, 'merged with its twin');
  return {
    areas: areas.map((area) => pointsOf(area).reduce(absorb, area)),
    places: placesByOutline.get(undefined) ?? [],
  };
}

function outlineOf(place: PlaceDraft, outlines: BoxIndex<AreaDraft>): AreaDraft | undefined {
  if (place.subkind !== 'ski_area') return undefined;
  const within = (radiusM: number): AreaDraft[] =>
    outlines.overlapping(bboxAround(place.geometry.coordinates, radiusM));
  return (
    within(SAME_NAME_M).find((area) => isLikeName(area.name, place.name)) ??
    within(ACCESS_ROAD_M).find((area) => isSameName(area.name, place.name)) ??
    within(BASE_AREA_M).at(0)
  );
}
