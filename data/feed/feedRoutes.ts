import { z } from 'zod';
import { type About, aboutSchema } from '@/common/about';
import { type Closure, closureSchema } from '@/common/closure';
import { type Feature, featureSchema } from '@/common/feature';
import { type Landmark, landmarkSchema } from '@/common/landmark';
import { type Region, regionSchema } from '@/common/region';
import type { FeatureSetName } from '@/data/database/featureSets';
import { FeedError } from './feedError';
import { type FeedAccess, requestFeed } from './feedRequest';
import { idOf, type LongAnswer, readLongAnswer, readShortAnswer } from './readAnswer';

const NOT_MODIFIED = 304;

const listSchema = z.array(z.unknown());
const versionSchema = regionSchema.pick({ dataVersion: true, dataChecksum: true });

type List<Item> = LongAnswer<unknown, Item>;
type TaggedList<Item> = List<Item> & { etag: string | null };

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

export async function fetchFeatureSet(
  feed: FeedAccess,
  { regionId, season }: FeatureSetName,
): Promise<LongAnswer<z.infer<typeof versionSchema>, Feature>> {
  const { data } = await requestFeed(feed, `/regions/${regionId}/features`, { params: { season } });
  return readLongAnswer(data, versionSchema, featureSchema);
}

export async function fetchClosuresSince(feed: FeedAccess, since: Date): Promise<List<Closure>> {
  const { data } = await requestFeed(feed, '/closures', { params: { since: since.toISOString() } });
  return readLongAnswer(data, listSchema, closureSchema);
}

export function fetchAllClosures(
  feed: FeedAccess,
  knownEtag: string | null,
): Promise<TaggedList<Closure> | 'unchanged'> {
  return fetchListIfChanged(feed, '/closures', closureSchema, knownEtag);
}

export function fetchLandmarks(
  feed: FeedAccess,
  knownEtag: string | null,
): Promise<TaggedList<Landmark> | 'unchanged'> {
  return fetchListIfChanged(feed, '/landmarks', landmarkSchema, knownEtag);
}

async function fetchListIfChanged<Item>(
  feed: FeedAccess,
  route: string,
  itemSchema: z.ZodType<Item>,
  knownEtag: string | null,
): Promise<TaggedList<Item> | 'unchanged'> {
  const response = await requestFeed(feed, route, { headers: { 'If-None-Match': knownEtag } });
  if (response.status === NOT_MODIFIED) return 'unchanged';
  const etag: string | null = response.headers.etag ?? null;
  return { ...readLongAnswer(response.data, listSchema, itemSchema), etag };
}
