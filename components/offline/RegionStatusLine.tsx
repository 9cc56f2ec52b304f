import type { ReactNode } from 'react';
import type { Region } from '@/common/region';
import { AppText } from '@/components/text/AppText';
import { useColors } from '@/context/ThemeContext';
import { useNow } from '@/hooks/app/useNow';
import { useDownloads } from '@/hooks/offline/useDownloads';
import { useRegionStatus } from '@/hooks/offline/useRegionStatus';
import { statusWordsOf } from './regionWording';

/** A region's size and version, or how its download stands. */
export function RegionStatusLine({ region }: { region: Region }): ReactNode {
  const { caution } = useColors();
  const downloads = useDownloads((state) => state);
  const { warning, detail } = statusWordsOf(region, useRegionStatus(region), downloads, useNow());
  return (
    <AppText variant="caption" muted>
      {warning && (
        <>
          <AppText variant="captionStrong" color={caution.strong}>
            {warning}
          </AppText>
          {' · '}
        </>
      )}
      {detail}
    </AppText>
  );
}
