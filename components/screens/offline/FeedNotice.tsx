import type { ReactNode } from 'react';
import { Notice } from '@/components/layout/Notice';
import { AppText } from '@/components/text/AppText';
import { useFeed } from '@/hooks/feed/useFeed';
import { feedStatusOf } from '@/stores/feedStore';

/** Says why the list may be behind the feed. */
export function FeedNotice(): ReactNode {
  const status = useFeed(feedStatusOf);
  if (status === 'online') return null;
  if (status === 'offline') {
    return (
      <Notice tone="neutral" icon="cloud-off-outline" title="No connection">
        <AppText variant="caption">
          Downloaded regions keep working. Downloads carry on once you are connected.
        </AppText>
      </Notice>
    );
  }
  return (
    <Notice tone="neutral" icon="sync-alert" title="Update failed">
      <AppText variant="caption">Downloaded regions keep working. Pull down to try again.</AppText>
    </Notice>
  );
}
