import { SECOND_MS } from '@/common/time';
import type { RegionInstaller } from '@/data/downloads/RegionInstaller';
import type { DownloadFailure } from '@/data/downloads/downloadError';
import type { Services } from '@/services/services';
import { checkDownloads } from './checkDownloads';
import type { DownloadsStore } from './downloadsStore';
import type { FeedStore } from './feedStore';
import { runDownload } from './runDownload';

/** A connection can drop and recover with no word from the phone. */
const RECONNECT_DELAY_MS = 20 * SECOND_MS;

type Parts = { downloads: DownloadsStore; feed: FeedStore; installer: RegionInstaller };

/** Works through the queue, one region at a time, and carries on by itself on return or reconnect. */
export function keepDownloading(
  { keepAwake, clock, network, appState }: Services,
  { downloads, feed, installer }: Parts,
): void {
  async function runNext(): Promise<void> {
    const { queue, failures, active, isChecking } = downloads.getState();
    const next = queue.find((region) => !failures[region.id]);
    if (!next || active || isChecking || !feed.getState().hasNetwork) return;

    keepAwake.hold('download');
    await runDownload(downloads, installer, next.id);
    await installer.tiles.sweep().catch(warn);
    keepAwake.release('download');

    if (downloads.getState().failures[next.id] === 'connection') {
      clock.after(RECONNECT_DELAY_MS, () => tryAgain((failure) => failure === 'connection'));
    }
    downloads.setState({ active: null });
  }

  function tryAgain(mayHavePassed: (failure?: DownloadFailure) => boolean): void {
    const failures = Object.entries(downloads.getState().failures);
    const standing = failures.filter(([, failure]) => !mayHavePassed(failure));
    downloads.setState({ failures: Object.fromEntries(standing) });
  }

  /** The user may have signed in to a network or made room, but a damaged pack is still damaged. */
  function resume(isBack: boolean): void {
    if (isBack) tryAgain((failure) => failure !== 'damaged');
  }

  async function check(): Promise<void> {
    downloads.setState({ isChecking: true });
    await checkDownloads(downloads, installer).catch(warn);
    downloads.setState({ isChecking: false });
  }

  downloads.subscribe(runNext);
  feed.subscribe(runNext);
  network.onChange(resume);
  appState.onChange(resume);
  installer.feedCopy.db.onReset(check);
  void check();
}

function warn(error: unknown): void {
  console.warn('Could not tidy the downloaded files.', error);
}
