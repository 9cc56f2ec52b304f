import type { FeatureProperties } from '@/common/feature';

/** The page with a snow station's current readings. */
export function conditionsUrlOf(station: FeatureProperties): string | undefined {
  return station.links.find((link) => link.type === 'conditions')?.url;
}
