import type { FeatureSummary } from '@/utils/features/featureSummary';
import type { SavedPlace } from '@/utils/saved/savedPlace';
import type { Queryable } from './database';
import { findFeatureSet, featureSetsOnPhone } from './featureSets';
import { readSummaries } from './featureSummaries';

export type SavedListing = { place: SavedPlace } & (
  { status: 'listed'; summary: FeatureSummary } | { status: 'removed' | 'notLoaded' }
);

/** What the feed says of each saved place. Only a region that is on the phone can say it is gone. */
export async function savedListings(
  feed: Queryable,
  places: SavedPlace[],
): Promise<SavedListing[]> {
  const loadedSets = await featureSetsOnPhone(feed);
  const ids = places.map((place) => place.featureId);
  const summaries = new Map(
    (await readSummaries(feed, ids)).map((summary) => [summary.id, summary]),
  );

  return places.map((place) => {
    const summary = summaries.get(place.featureId);
    if (summary) return { place, status: 'listed', summary };
    const isLoaded = findFeatureSet(loadedSets, place.regionId, place.seasonLayer) !== undefined;
    return { place, status: isLoaded ? 'removed' : 'notLoaded' };
  });
}
