import type { ReactNode } from 'react';
import { useNow } from '@/hooks/app/useNow';
import { useFeed } from '@/hooks/feed/useFeed';
import { type FeedStatus, feedStatusOf } from '@/stores/feedStore';
import { formatAgo } from '@/utils/format/dates';
import { ActionRow } from './ActionRow';

const CAPTIONS: Record<FeedStatus, string> = {
  online: 'Closures are checked on launch and every 6 hours.',
  offline: 'Offline. Snowblaze checks again when there is signal.',
  slow: 'The connection was too slow. Your data is kept.',
  updateFailed: 'Update failed. Your data is kept.',
};

export function SyncRow(): ReactNode {
  const now = useNow();
  const feed = useFeed((state) => state);
  const { lastSyncAt, isSyncing, refresh } = feed;
  return (
    <ActionRow
      title={lastSyncAt ? `Last synced ${formatAgo(lastSyncAt, now)}` : 'Not synced yet'}
      caption={isSyncing ? 'Checking for closures and updates…' : CAPTIONS[feedStatusOf(feed)]}
      action={{ label: 'Refresh', disabled: isSyncing, onPress: () => void refresh() }}
    />
  );
}
