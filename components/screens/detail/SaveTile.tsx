import type { ReactNode } from 'react';
import { useSavedPlace } from '@/hooks/saved/useSavedPlace';
import type { FeatureSummary } from '@/utils/features/featureSummary';
import { ActionTile } from './ActionTile';

export function SaveTile({ feature }: { feature: FeatureSummary }): ReactNode {
  const { isSaved, toggle } = useSavedPlace(feature);
  return (
    <ActionTile
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      lines={[isSaved ? 'Saved' : 'Save']}
      isOn={isSaved}
      onPress={toggle}
    />
  );
}
