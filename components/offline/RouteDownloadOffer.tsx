import type { ReactNode } from 'react';
import { bboxContains } from '@/common/bbox';
import { useDownloads } from '@/hooks/offline/useDownloads';
import type { LineString } from '@/utils/routing/leg';
import { DownloadOffer } from './DownloadOffer';

type RouteDownloadOfferProps = { routes: LineString[]; purpose: string };

/** Offers the first region along some routes that is not on the phone. */
export function RouteDownloadOffer({ routes, purpose }: RouteDownloadOfferProps): ReactNode {
  const installed = useDownloads((downloads) => downloads.installed);
  const missingAt = routes
    .flatMap((route) => route.coordinates)
    .find((position) => !installed.some(({ bbox }) => bboxContains(bbox, position)));
  return missingAt && <DownloadOffer position={missingAt} purpose={purpose} />;
}
