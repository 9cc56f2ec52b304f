import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices, useStores } from '@/context/AppContext';
import { bytesOfSets } from '@/data/database/featureSets';
import { tileBytesOnDisk } from '@/data/downloads/tileBytesOnDisk';
import { useNow } from '@/hooks/app/useNow';
import { useFeed } from '@/hooks/feed/useFeed';
import { useCache } from './useCache';
import { useDownloads } from './useDownloads';

type Storage = { usedBytes: number; freeBytes: number };

/** What downloads take, and what the phone has left. Undefined until it has been measured. */
export function useStorage(): Storage | undefined {
  const { files } = useServices();
  const { userDatabase } = useStores();
  const active = useDownloads((downloads) => downloads.active);
  const sweeps = useDownloads((downloads) => downloads.sweeps);
  const lostRegionIds = useDownloads((downloads) => downloads.lackingTiles).map(({ id }) => id);
  const summerBytes = useFeed(({ featureSets }) =>
    bytesOfSets(featureSets.filter((set) => set.season === 'summer')),
  );
  const featureBytes = summerBytes - useCache().bytes;

  const { data } = useQuery({
    // The time moves on return too, when the user may have made room.
    queryKey: ['storage', active, sweeps, lostRegionIds, useNow()],
    queryFn: async () => ({
      tileBytes: await tileBytesOnDisk(files, userDatabase, lostRegionIds),
      freeBytes: await files.freeBytes(),
    }),
    placeholderData: keepPreviousData,
  });
  return data && { usedBytes: data.tileBytes + featureBytes, freeBytes: data.freeBytes };
}
