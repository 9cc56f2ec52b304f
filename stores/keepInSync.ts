import { HOUR_MS, MINUTE_MS } from '@/common/time';
import { isDue } from '@/data/sync/isDue';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/services/subscription';
import type { FeedStore } from './feedStore';

export const SYNC_INTERVAL_MS = 6 * HOUR_MS;
/** Weak signal can recover with no word from the phone, and the offline banner should then go. */
const UNREACHABLE_RETRY_MS = 2 * MINUTE_MS;

/** Syncs now, then at each interval, and on return or reconnect when a sync is owed. */
export function keepInSync({ clock, network, appState }: Services, feed: FeedStore): void {
  const { refresh } = feed.getState();
  let cancelNextSync: Unsubscribe | undefined;

  async function syncIfOwed(): Promise<void> {
    // One that began before the app was left, or before the signal went, is likely to fail.
    if (feed.getState().isSyncing) await refresh();
    const { failure, lastSyncAt } = feed.getState();
    const isOld = isDue(lastSyncAt?.getTime() ?? null, SYNC_INTERVAL_MS, clock.now());
    if (isOld || failure !== null) await refresh();
  }

  function noteNetwork(hasNetwork: boolean): void {
    feed.setState({ hasNetwork });
    if (hasNetwork) void syncIfOwed();
  }

  feed.subscribe(({ isSyncing, failure }, before) => {
    const hasJustEnded = before.isSyncing && !isSyncing;
    if (!hasJustEnded) return;
    cancelNextSync?.();
    const delayMs = failure === 'unreachable' ? UNREACHABLE_RETRY_MS : SYNC_INTERVAL_MS;
    cancelNextSync = clock.after(delayMs, refresh);
  });
  network.onChange(noteNetwork);
  appState.onChange((isInForeground) => {
    // The phone reports no change of network to an app that is in the background.
    if (isInForeground) void network.isOnline().then(noteNetwork);
  });
  void refresh();
}
