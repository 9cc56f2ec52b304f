import type { ReactNode } from 'react';
import type { Position } from '@/common/geometry';
import { EmptyState } from '@/components/layout/EmptyState';
import { Loaded } from '@/components/layout/Loaded';
import { SelectionHeader } from '@/components/screens/finder/SelectionHeader';
import { readDetail } from '@/data/finder/readDetail';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import { ClosureDetailView } from './ClosureDetailView';
import { DetailBody } from './DetailBody';
import { FeatureDetailView } from './FeatureDetailView';

type DetailSheetProps = { featureId: string; tappedAt?: Position };

export function DetailSheet({ featureId, tappedAt }: DetailSheetProps): ReactNode {
  const query = useFeedQuery(['detail', featureId], (db) => readDetail(db, featureId));
  const detail = query.data;
  if (detail?.type === 'feature') return <FeatureDetailView detail={detail} tappedAt={tappedAt} />;
  if (detail?.type === 'closure') return <ClosureDetailView detail={detail} tappedAt={tappedAt} />;
  return (
    <>
      <SelectionHeader title="Details" />
      <DetailBody>
        <Loaded query={query}>
          {() => (
            <EmptyState
              icon="map-marker-question-outline"
              title="Not on this phone"
              message="This place is no longer listed, or its region has not been downloaded."
            />
          )}
        </Loaded>
      </DetailBody>
    </>
  );
}
