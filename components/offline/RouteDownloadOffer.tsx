import type { ReactNode } from 'react';
import { bboxContains } from '@/common/bbox';
import { DownloadOffer } from '@/components/offline/DownloadOffer';
import { useDownloads } from '@/hooks/offline/useDownloads';
import type { LineString } from '@/utils/routing/leg';

/** Offers the first region along a route that is not on the phone. */
export function TerrainOffer({ route }: { route: LineString }): ReactNode {
  const installed = useDownloads((downloads) => downloads.installed);
  const missingAt = route.coordinates.find(
    (position) => !installed.some(({ bbox }) => bboxContains(bbox, position)),
  );
  return missingAt && <DownloadOffer position={missingAt} purpose="to see the climb" />;
}
