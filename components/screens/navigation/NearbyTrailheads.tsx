import type { ReactNode } from 'react';
import type { Position } from '@/common/geometry';
import { FeatureRow } from '@/components/features/FeatureRow';
import { EmptyState } from '@/components/layout/EmptyState';
import { Loaded } from '@/components/layout/Loaded';
import { SectionTitle } from '@/components/text/SectionTitle';
import { nearestTrailheads } from '@/data/database/nearestTrailheads';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import { useUnits } from '@/hooks/settings/useUnits';
import type { FeatureSummary } from '@/utils/features/featureSummary';
import { formatBeeline } from '@/utils/navigation/bearing';
import { type Waypoint, waypointAt } from '@/utils/tours/tour';

/** In a busy trail system the car may be several lots away. */
const TRAILHEADS_SHOWN = 12;

type NearbyTrailheadsProps = { from: Position; onChoose(trailhead: Waypoint): void };

export function NearbyTrailheads({ from, onChoose }: NearbyTrailheadsProps): ReactNode {
  const units = useUnits();
  const query = useFeedQuery(
    ['nearest trailheads', from],
    (db) => nearestTrailheads(db, from, TRAILHEADS_SHOWN),
    { keepsPrevious: true },
  );

  function list(trailheads: FeatureSummary[]): ReactNode {
    if (trailheads.length === 0) {
      return (
        <EmptyState
          icon="sign-direction"
          title="No trailheads on this phone yet"
          message="They load by themselves once you have a connection."
        />
      );
    }
    return trailheads.map((trailhead) => (
      <FeatureRow
        key={trailhead.id}
        summary={trailhead}
        caption={formatBeeline(from, trailhead.position, units)}
        onPress={() => onChoose(waypointAt(trailhead.position, trailhead.name))}
      />
    ));
  }

  return (
    <>
      <SectionTitle>Nearest in a straight line</SectionTitle>
      <Loaded query={query}>{list}</Loaded>
    </>
  );
}
