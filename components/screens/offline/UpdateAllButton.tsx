import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/components/buttons/Button';
import { useFeed } from '@/hooks/feed/useFeed';
import { useDownloadActions } from '@/hooks/offline/useDownloadActions';
import { useDownloads } from '@/hooks/offline/useDownloads';
import { regionStatusOf } from '@/stores/regionStatus';

/** Shows when more than one region is outdated. */
export function UpdateAllButton(): ReactNode {
  const { download } = useDownloadActions();
  const feed = useFeed((state) => state);
  const outdated = useDownloads(
    useShallow((downloads) =>
      feed.regions.filter((region) => regionStatusOf(region, downloads, feed) === 'outdated'),
    ),
  );
  if (outdated.length < 2) return null;
  return <Button label="Update all" icon="refresh" onPress={() => outdated.forEach(download)} />;
}
