import { useMemo } from 'react';
import { useMapOverlay } from '@/hooks/map/useMapOverlay';
import { TOUR_LINE, TOUR_PINS, tourLineData, tourPinData } from '@/utils/map/tourOverlays';
import type { Leg, Stretch } from '@/utils/routing/leg';
import type { Waypoint } from '@/utils/tours/tour';

type TourOnMap = {
  waypoints: Waypoint[];
  legs?: Leg[];
  /** What is still to be travelled. The rest is drawn faint. */
  ahead?: Stretch[];
  selectedIndex?: number | null;
};

export function useTourOnMap({ waypoints, legs, ahead, selectedIndex }: TourOnMap): void {
  const line = useMemo(() => {
    const whole = legs?.flat() ?? [];
    return ahead ? tourLineData(ahead, whole) : tourLineData(whole);
  }, [legs, ahead]);
  const pins = useMemo(() => tourPinData(waypoints, selectedIndex), [waypoints, selectedIndex]);

  useMapOverlay(TOUR_LINE, line);
  useMapOverlay(TOUR_PINS, pins);
}
