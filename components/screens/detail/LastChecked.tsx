import type { ReactNode } from 'react';
import { AppText } from '@/components/text/AppText';
import { useColors } from '@/context/ThemeContext';
import { useNow } from '@/hooks/app/useNow';
import { useFeed } from '@/hooks/feed/useFeed';
import { lastChecked } from '@/utils/closures/closureWording';

/** When closures were last checked, after what that check found. It turns to caution when stale. */
export function LastChecked({ finding }: { finding?: string }): ReactNode {
  const { caution } = useColors();
  const lastSyncAt = useFeed((feed) => feed.lastSyncAt);
  const { text, isStale } = lastChecked(lastSyncAt, useNow(), finding && `${finding} ·`);

  if (isStale) {
    return (
      <AppText variant="captionStrong" color={caution.strong}>
        {`${text}, so this may be out of date`}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" muted>
      {text}
    </AppText>
  );
}
