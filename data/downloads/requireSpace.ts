import { BYTES_PER_MB } from '@/common/region';
import type { FileService } from '@/services/files';
import { DownloadError } from './downloadError';

/** Left for the phone's camera, messages and updates. */
export const KEPT_FREE_BYTES = 500 * BYTES_PER_MB;

export async function requireSpace(files: FileService, bytes: number): Promise<void> {
  const freeAfterwards = (await files.freeBytes()) - bytes;
  if (freeAfterwards < KEPT_FREE_BYTES) throw new DownloadError('storage');
}
