import { z } from 'zod';
import { type About, aboutSchema } from '@/common/about';
import { type Closure, closureSchema } from '@/common/closure';
import { type Feature, featureSchema } from '@/common/feature';
import { type Landmark, landmarkSchema } from '@/common/landmark';
import { type Region, regionSchema } from '@/common/region';
import type { FeatureSetName } from '@/data/database/featureSets';
import { FeedError } from './feedError';
import { type FeedAccess, requestFeed } from './feedRequest';
import {
  fetchIfChanged,
  fetchLongAnswer,
  type LongAnswer,
  type PageProgress,
} from './fetchLongAnswer';
import { idOf, readShortAnswer } from './readAnswer';

const listSchema = z.array(z.unknown());
const versionSchema = regionSchema.pick({ dataVersion: true, dataChecksum: true });

const CLOSURES = { route: '/closures', envelopeSchema: listSchema, itemSchema: closureSchema };
const LANDMARKS = { route: '/landmarks', envelopeSchema: listSchema, itemSchema: landmarkSchema };

type List<Item> = LongAnswer<unknown, Item>;

/** A region that cannot be read stays as it was known. A feed with none has not been filled yet. */
export async function fetchRegions(feed: FeedAccess, known: Region[] = []): Promise<Region[]> {
  const { data } = await requestFeed(feed, '/regions');
  const regions = readShortAnswer(data, listSchema).flatMap(
    (record) =>
      regionSchema.safeParse(record).data ?? known.filter(({ id }) => id === idOf(record)),
  );
  if (regions.length === 0) throw new FeedError('refused');
  return regions;
}

export async function fetchAbout(feed: FeedAccess): Promise<About> {
  const { data } = await requestFeed(feed, '/about');
  return readShortAnswer(data, aboutSchema);
}

export function fetchFeatureSet(
  feed: FeedAccess,
  { regionId, season }: FeatureSetName,
  onProgress?: PageProgress,
): Promise<LongAnswer<z.infer<typeof versionSchema>, Feature>> {
  return fetchLongAnswer(feed, {
    route: `/regions/${regionId}/features`,
    params: { season },
    envelopeSchema: versionSchema,
    itemSchema: featureSchema,
    onProgress,
  });
}

export function fetchClosuresSince(feed: FeedAccess, since: Date): Promise<List<Closure>> {
  return fetchLongAnswer(feed, { ...CLOSURES, params: { since: since.toISOString() } });
}

export function fetchAllClosures(
  feed: FeedAccess,
  knownEtag: string | null,
): Promise<List<Closure> | 'unchanged'> {
  return fetchIfChanged(feed, CLOSURES, knownEtag);
}

export function fetchLandmarks(
  feed: FeedAccess,
  knownEtag: string | null,
): Promise<List<Landmark> | 'unchanged'> {
  return fetchIfChanged(feed, LANDMARKS, knownEtag);
}
