import type { Position } from '@/common/geometry';

/** "Nordic trail · Deschutes National Forest", leaving out the parts that are missing. */
export function joinFacts(facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** "43.99012, -121.56851": latitude first, as people read it out and other apps take it. */
export function formatCoordinates([lon, lat]: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Ties each figure to its unit with a no-break space, so that a line never ends between them. */
export function withUnitsTied(text: string): string {
  return text.replace(/(\d) (mi|km|ft|m|MB|GB|min|h|am|pm)\b/g, '$1\u00a0$2');
}
