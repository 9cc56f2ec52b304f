import type { Position } from '@/common/geometry';

/** "Nordic trail · Deschutes National Forest", leaving out the parts that are missing. */
export function joinFacts(facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** "43.99012, -121.56851": latitude first, as people read it out and other apps take it. */
export function formatCoordinates([lon, lat]: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
