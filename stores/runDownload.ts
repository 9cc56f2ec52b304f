import type { RegionInstaller } from '@/data/downloads/RegionInstaller';
import { downloadFailureOf } from '@/data/downloads/downloadError';
import { findById, withoutId } from '@/utils/byId';
import type { DownloadsStore } from './downloadsStore';

/** Downloads one region of the queue, and keeps the store told. Taking it off the queue stops it. */
export async function runDownload(
  downloads: DownloadsStore,
  installer: RegionInstaller,
  regionId: string,
): Promise<void> {
  const cancellation = new AbortController();
  const { signal } = cancellation;
  const stopWatching = downloads.subscribe(({ queue }) => {
    if (!findById(queue, regionId)) cancellation.abort();
  });

  function showProgress(receivedBytes: number | 'all'): void {
    downloads.setState({ active: { regionId, receivedBytes } });
  }

  try {
    showProgress(0);
    const region = await installer.install({
      regionId,
      installed: findById(downloads.getState().installed, regionId),
      signal,
      onProgress: showProgress,
      onFetched: () => showProgress('all'),
    });
    if (signal.aborted) return;
    downloads.setState(({ installed, lackingTiles, queue }) => ({
      installed: [...withoutId(installed, regionId), region],
      lackingTiles: withoutId(lackingTiles, regionId),
      queue: withoutId(queue, regionId),
    }));
  } catch (error) {
    if (signal.aborted) return;
    const failure = downloadFailureOf(error);
    if (failure === 'unsaved') console.warn('The download could not be saved.', error);
    downloads.setState(({ failures }) => ({ failures: { ...failures, [regionId]: failure } }));
  } finally {
    stopWatching();
  }
}
