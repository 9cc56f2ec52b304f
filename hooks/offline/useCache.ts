import { useServices } from '@/context/AppContext';
import { bytesOfSets } from '@/data/database/featureSets';
import { useFeed } from '@/hooks/feed/useFeed';
import { cachedSetsOf } from '@/stores/downloadsStore';
import { useDownloads } from './useDownloads';

type Cache = {
  /** Of the features alone. The map does not say how much it has kept. */
  bytes: number;
  clear(): Promise<void>;
};

/** What was kept from looking around online: summer roads and trails, and the map's tiles. */
export function useCache(): Cache {
  const { map } = useServices();
  const featureSets = useFeed((feed) => feed.featureSets);
  const bytes = useDownloads((downloads) => bytesOfSets(cachedSetsOf(featureSets, downloads)));
  const clearCachedFeatures = useDownloads((downloads) => downloads.clearCachedFeatures);

  async function clear(): Promise<void> {
    await clearCachedFeatures();
    await map.clearCache();
  }

  return { bytes, clear };
}
