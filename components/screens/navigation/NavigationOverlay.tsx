import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/buttons/Button';
import { LayersButton } from '@/components/map/LayersButton';
import { MapControls } from '@/components/map/MapControls';
import { MapTopBar } from '@/components/map/MapTopBar';
import { useStores } from '@/context/AppContext';
import { useNavigationCamera } from '@/hooks/tours/useNavigationCamera';
import { useScreenKeptOn } from '@/hooks/tours/useScreenKeptOn';
import { useTourOnMap } from '@/hooks/tours/useTourOnMap';
import { useWayBackFromFirstFix } from '@/hooks/tours/useWayBackFromFirstFix';
import { canLocate } from '@/stores/locationStore';
import { isNearRoute } from '@/utils/navigation/guidance';
import type { Journey } from '@/utils/navigation/progress';
import type { Waypoint } from '@/utils/tours/tour';
import { GuidanceCard } from './GuidanceCard';
import { NavigationPanel } from './NavigationPanel';

/** The travelled part fades in steps of this length, so that most fixes send the map nothing. */
const REDRAW_EVERY_M = 200;
/** The way back runs from the GPS dot to a trailhead, and pins would cover both. */
const NO_PINS: Waypoint[] = [];

export function NavigationOverlay(): ReactNode {
  const journey = useStore(useStores().navigation, (navigation) => navigation.journey);
  return journey && <Navigation journey={journey} />;
}

function Navigation({ journey }: { journey: Journey }): ReactNode {
  const { course, progress, isHeadingBack } = journey;
  const { camera, location } = useStores();
  const { fix, access, requestAccess } = useStore(location);
  const isPaused = useStore(camera, ({ following }) => following === 'paused');
  const [sheetHeight, setSheetHeight] = useState(0);
  const situation = { ...journey, fix, canLocate: canLocate(access) };

  const fadedM = Math.floor(progress.alongM / REDRAW_EVERY_M) * REDRAW_EVERY_M;
  const ahead = useMemo(() => course.stretchesAhead(fadedM), [course, fadedM]);
  const waypoints = isHeadingBack ? NO_PINS : course.trip.waypoints;
  useTourOnMap({ waypoints, legs: course.trip.legs, ahead });
  useNavigationCamera(course, isNearRoute(situation), sheetHeight);
  useWayBackFromFirstFix(journey);
  // Back at the car, few people think to press End.
  useScreenKeptOn(progress.stage !== 'arrived');
  useEffect(() => void requestAccess(), [requestAccess]);

  return (
    <>
      <MapControls sheetHeight={sheetHeight}>
        {isPaused && (
          <Button
            label="Recentre"
            icon="navigation"
            onPress={() => camera.getState().follow({ sheetHeight })}
          />
        )}
        <LayersButton />
      </MapControls>
      <MapTopBar>
        <GuidanceCard situation={situation} />
      </MapTopBar>
      <NavigationPanel situation={situation} onHeightChange={setSheetHeight} />
    </>
  );
}
