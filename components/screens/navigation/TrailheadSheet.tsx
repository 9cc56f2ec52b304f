import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { EmptyState } from '@/components/layout/EmptyState';
import { Notice } from '@/components/layout/Notice';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { AppText } from '@/components/text/AppText';
import { useStores } from '@/context/AppContext';
import { useOrigin } from '@/hooks/map/useOrigin';
import { useHeadBack } from '@/hooks/tours/useHeadBack';
import { tourInHand } from '@/stores/navigationStore';
import { currentSport } from '@/stores/openPlanner';
import { NearbyTrailheads } from './NearbyTrailheads';
import { TourStartRow } from './TourStartRow';

/** Asks where to head back to: the tour's start, or a trailhead nearby. */
export function TrailheadSheet({ onClose }: { onClose(): void }): ReactNode {
  const stores = useStores();
  const tour = useStore(stores.navigation, (navigation) => tourInHand(navigation)?.course.trip);
  const fix = useStore(stores.location, (location) => location.fix);
  const origin = useOrigin();
  const [sport, setSport] = useState(() => currentSport(stores));
  const { headBackTo, isRouting } = useHeadBack(sport, onClose);
  const from = origin().position;

  const choices = (
    <>
      {fix === null && (
        <Notice tone="caution" icon="crosshairs-question" title="Your location is not known">
          <AppText variant="caption">The way starts from the centre of the map.</AppText>
        </Notice>
      )}
      {tour ? (
        <TourStartRow start={tour.waypoints[0]} from={from} onChoose={headBackTo} />
      ) : (
        <SwitchRow
          label="On a snowmobile"
          hint="Keeps off non-motorized trails."
          isOn={sport === 'snowmobile'}
          onChange={(isRiding) => setSport(isRiding ? 'snowmobile' : 'nordic_ski')}
        />
      )}
      <NearbyTrailheads from={from} onChoose={headBackTo} />
    </>
  );

  return (
    <ModalSheet title="Back to trailhead" height="75%" onClose={onClose}>
      {isRouting ? <EmptyState icon="map-marker-path" title="Finding the way…" /> : choices}
    </ModalSheet>
  );
}
