import type { ReactNode } from 'react';
import type { Region } from '@/common/region';
import { useDownloads } from '@/hooks/offline/useDownloads';
import { findById } from '@/utils/byId';
import { downloadBytesOf } from '@/utils/regions/regionSizes';
import { ProgressBar } from './ProgressBar';

/** For the region that is being downloaded. */
export function DownloadProgress({ region }: { region: Region }): ReactNode {
  const receivedBytes = useDownloads(({ active }) => active?.receivedBytes ?? 0);
  const installed = useDownloads((downloads) => findById(downloads.installed, region.id));
  const fraction = receivedBytes === 'all' ? 1 : receivedBytes / downloadBytesOf(region, installed);
  return <ProgressBar fraction={fraction} label={`Downloading ${region.name}`} />;
}
