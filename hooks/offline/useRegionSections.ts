import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from '@/context/AppContext';
import { useFeed } from '@/hooks/feed/useFeed';
import { useOrigin } from '@/hooks/map/useOrigin';
import { chosenRegionsOf } from '@/stores/downloadsStore';
import { findById } from '@/utils/byId';
import { type RegionSection, regionSections } from '@/utils/regions/regionSections';
import { useDownloads } from './useDownloads';

/** The list's sections. A new download keeps its place until the next visit, so it stays in sight. */
export function useRegionSections(): RegionSection[] {
  const { downloads } = useStores();
  const readOrigin = useOrigin();
  const readArrival = useCallback(
    () => ({ origin: readOrigin(), chosen: chosenRegionsOf(downloads.getState()) }),
    [readOrigin, downloads],
  );
  const [arrival, setArrival] = useState(readArrival);
  useFocusEffect(useCallback(() => setArrival(readArrival()), [readArrival]));

  const offered = useFeed((feed) => feed.regions);
  const chosen = useDownloads(useShallow(chosenRegionsOf));
  // One that the feed has dropped is still listed, so that it can be deleted.
  const dropped = chosen.filter((region) => !findById(offered, region.id));
  const onPhone = chosen.filter((region) => findById(arrival.chosen, region.id));
  return regionSections([...offered, ...dropped], onPhone, arrival.origin);
}
