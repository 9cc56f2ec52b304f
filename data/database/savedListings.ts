import type { Closure } from '@/common/closure';
import { findById } from '@/utils/byId';
import type { FeatureSummary } from '@/utils/features/featureSummary';
import type { SavedPlace } from '@/utils/saved/savedPlace';
import type { Queryable } from './database';
import { findFeatureSet, featureSetsOnPhone } from './featureSets';
import { readSummaries } from './featureSummaries';
import { readFeedFact } from './feedFacts';
import { closuresOfFeatures } from './readClosures';

/** The phone holds every closure, also those of the features that it lacks. */
export type MissingListing = { place: SavedPlace } & (
  { status: 'removed' } | { status: 'notLoaded'; closures: Closure[] }
);

export type SavedListing =
  MissingListing | { place: SavedPlace; status: 'listed'; summary: FeatureSummary };

/** What the feed says of each saved place. */
export async function savedListings(
  feed: Queryable,
  places: SavedPlace[],
): Promise<SavedListing[]> {
  const ids = places.map((place) => place.featureId);
  const regions = (await readFeedFact(feed, 'regions')) ?? [];
  const loadedSets = await featureSetsOnPhone(feed);
  const summaries = await readSummaries(feed, ids);
  const closures = await closuresOfFeatures(feed, ids);

  /** Only its own region can tell or, if the feed has dropped that region, all the others together. */
  function isKnownToBeGone({ regionId, seasonLayer }: SavedPlace): boolean {
    const isLoaded = (id: string): boolean =>
      findFeatureSet(loadedSets, id, seasonLayer) !== undefined;
    return isLoaded(regionId) || (regions.length > 0 && regions.every(({ id }) => isLoaded(id)));
  }

  return places.map((place) => {
    const summary = findById(summaries, place.featureId);
    if (summary) return { place, status: 'listed', summary };
    if (isKnownToBeGone(place)) return { place, status: 'removed' };

    const own = closures.filter(({ featureId }) => featureId === place.featureId);
    return { place, status: 'notLoaded', closures: own };
  });
}
