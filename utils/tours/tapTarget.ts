import type { MapPress } from '@/services/map';
import { pressedMarkers } from '@/utils/map/presses';
import { TOUR_PINS } from '@/utils/map/tourOverlays';

type TapTarget = { waypointIndex?: number; placeId?: string };

/** The pin and the marker nearest to a tap, of those under the finger. */
export function tapTarget(press: MapPress): TapTarget {
  const markers = pressedMarkers(press);
  const pin = markers.find(({ sourceId }) => sourceId === TOUR_PINS.id);
  const place = markers.find(({ properties }) => typeof properties.featureId === 'string');
  return {
    waypointIndex: pin && Number(pin.properties.index),
    placeId: place && String(place.properties.featureId),
  };
}
