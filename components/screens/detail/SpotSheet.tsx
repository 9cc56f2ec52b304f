import { type ReactNode, useMemo } from 'react';
import type { PointGeometry } from '@/common/geometry';
import { SelectionHeader } from '@/components/screens/finder/SelectionHeader';
import { placesNear } from '@/data/finder/placesNear';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import { useHighlight } from '@/hooks/finder/useHighlight';
import type { Spot } from '@/utils/search/spot';
import { DetailBody } from './DetailBody';
import { PlaceActions } from './PlaceActions';
import { RelatedPlaces } from './RelatedPlaces';

/** A town, a peak, a pass or typed coordinates, and where to start an outing near it. */
export function SpotSheet({ spot }: { spot: Spot }): ReactNode {
  const { name, description, position } = spot;
  const geometry = useMemo<PointGeometry>(
    () => ({ type: 'Point', coordinates: position }),
    [position],
  );
  const starts = useFeedQuery(['starts near', position], (db) =>
    placesNear(db, position, ['snopark', 'trailhead']),
  );
  useHighlight({ geometry });

  return (
    <>
      <SelectionHeader title={name} subtitle={description} />
      <DetailBody>
        <PlaceActions place={{ name, geometry, position }} isDrivenTo={spot.type === 'town'} />
        <RelatedPlaces title="Places to start nearby" ids={starts.data ?? []} from={position} />
      </DetailBody>
    </>
  );
}
