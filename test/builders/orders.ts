import { bboxPolygon } from '@turf/bbox-polygon';
import type { Bbox } from '@/common/geometry';
import type { ClosureRequest } from '@/server/closures/operatorClosures';
import { aTrail } from './feed';

export function rectangle(bbox: Bbox) {
  return bboxPolygon(bbox).geometry;
}

/** Holds `aFeature` and the southern half of `aTrail`. */
export const AROUND_THE_LOT = rectangle([-121.58, 43.98, -121.56, 43.995]);

/** A day as the Forest Service writes it. */
export function noonUtc(day: string): number {
  return Date.parse(`${day}T12:00:00Z`);
}

/** A row that closes `AROUND_THE_LOT` from January 1, 2027 until further notice. */
export function aForestOrderRow(fields = {}) {
  return {
    geometry: AROUND_THE_LOT,
    ordername: 'Slide Creek Closure',
    ordernum: '0601-27-01',
    forest_order: 'Closure Order',
    startdate: noonUtc('2027-01-01'),
    ...fields,
  };
}

export function aFireClosureRow(fields = {}) {
  return {
    geometry: AROUND_THE_LOT,
    FireName: 'Pine Butte',
    ClosureOrderNumber: '06-01-27-02',
    ClosureStatus: 'Active',
    ClosureStartDate: noonUtc('2027-01-01'),
    ...fields,
  };
}

/** The operator's wish to close `aTrail` from January 1, 2027 until further notice. */
export function aClosureRequest(values: Partial<ClosureRequest> = {}): ClosureRequest {
  const { id, name, geometry } = aTrail();
  return {
    featureId: id,
    name,
    geometry,
    type: 'emergency',
    reason: 'Bridge out',
    closedTo: 'everyone',
    url: null,
    startsAt: new Date('2027-01-01T08:00:00Z'),
    endsAt: null,
    ...values,
  };
}
