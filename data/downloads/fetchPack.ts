import { fetchPackRange, type PackedRegion } from '@/data/feed/fetchPackRange';
import type { Services } from '@/services/services';
import { installBytesOf } from '@/utils/regions/regionSizes';
import { DownloadError, stopIfCancelled } from './downloadError';
import { packFolderOf } from './paths';
import { requireSpace } from './requireSpace';

export type Watch = { signal: AbortSignal; onProgress(receivedBytes: number): void };

/** Named for its checksum, so that the bytes of two versions can never be joined. */
export function packPathOf({ id, tileChecksum }: PackedRegion): string {
  return `${packFolderOf(id)}/${tileChecksum}.zip`;
}

/** Fetches what is still missing of a region's pack, and verifies the whole. */
export async function fetchPack(
  services: Services,
  region: PackedRegion,
  { signal, onProgress }: Watch,
): Promise<void> {
  const { files } = services;
  const path = packPathOf(region);
  let offset = (await files.sizeOf(path)) ?? 0;
  // Anything else in the folder is the start of a version that the feed no longer has.
  if (offset === 0) await files.remove(packFolderOf(region.id));
  onProgress(offset);

  while (offset < region.tileBytes) {
    await requireSpace(files, region.tileBytes - offset + installBytesOf(region));
    stopIfCancelled(signal);
    const bytes = await fetchPackRange(services, region, offset, signal);
    await files.append(path, bytes);
    offset += bytes.length;
    onProgress(offset);
  }

  if ((await files.md5(path)) !== region.tileChecksum) {
    await files.remove(path);
    throw new DownloadError('damaged');
  }
}
