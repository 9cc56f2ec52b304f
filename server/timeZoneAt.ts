import { find } from 'geo-tz';
import { bboxCenter, bboxOf } from '@/common/bbox';
import type { Geometry } from '@/common/geometry';

const COAST_ZONE = 'America/Los_Angeles';

/** The IANA zone at the middle of a shape. Neither the state nor the latitude tells it. */
export function timeZoneAt(geometry: Geometry): string {
  const [lon, lat] = bboxCenter(bboxOf(geometry));
  const [zone] = find(lat, lon);
  // Out at sea the zone is a bare offset, which has no summer time and which iPhones refuse.
  return zone.startsWith('Etc/') ? COAST_ZONE : zone;
}
