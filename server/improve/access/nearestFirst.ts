import { distanceM } from '@/common/distance';
import { partsOf } from '@/common/geometry';
import type { LineDraft } from '@/server/improve/draft';
import type { PlaceDraft } from '@/server/improve/places/placeDraft';

export function lotsNearestFirst(lots: PlaceDraft[], trail: LineDraft): PlaceDraft[] {
  return sortedOnce(lots, (lot) => gapM(lot, trail));
}

export function trailsNearestFirst(trails: LineDraft[], lot: PlaceDraft): LineDraft[] {
  return sortedOnce(trails, (trail) => gapM(lot, trail));
}

/** Each item once, in order of its distance. */
function sortedOnce<Item>(items: Item[], distanceOf: (item: Item) => number): Item[] {
  return [...new Set(items)]
    .map((item) => ({ item, distance: distanceOf(item) }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ item }) => item);
}

/** As the crow flies, to the trail's nearest vertex. */
function gapM(lot: PlaceDraft, trail: LineDraft): number {
  let nearestM = Infinity;
  for (const part of partsOf(trail.geometry)) {
    for (const position of part) {
      nearestM = Math.min(nearestM, distanceM(lot.geometry.coordinates, position));
    }
  }
  return nearestM;
}
