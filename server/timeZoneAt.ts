import { find } from 'geo-tz';
import { bboxCenter, bboxOf } from '@/common/bbox';
import type { Geometry } from '@/common/geometry';

/** The IANA zone at the middle of a shape. Neither the state nor the latitude tells it. */
export function timeZoneAt(geometry: Geometry): string {
  const [lon, lat] = bboxCenter(bboxOf(geometry));
  return find(lat, lon)[0];
}
