import type { Position } from '@/common/geometry';
import { groupBy } from '@/common/groupBy';
import { STATE_LABELS } from '@/common/labels';
import type { Region } from '@/common/region';
import { findById } from '@/utils/byId';
import { regionAt } from './regionsNear';

export type RegionSection = { key: string; title: string; data: Region[] };

/** The region that the user is in or looks at, then the others on the phone, then the rest by state. */
export function regionSections(
  regions: Region[],
  onPhone: Region[],
  origin: { position: Position; isGps: boolean },
): RegionSection[] {
  const here = regionAt(regions, origin.position);
  const elsewhere = regions.filter((region) => region !== here);
  const downloaded = elsewhere.filter((region) => findById(onPhone, region.id));
  const others = elsewhere.filter((region) => !downloaded.includes(region));

  const sections: RegionSection[] = [];
  if (here) {
    const title = origin.isGps ? 'Where you are' : 'On the map now';
    sections.push({ key: 'here', title, data: [here] });
  }
  if (downloaded.length > 0)
    sections.push({ key: 'phone', title: 'On this phone', data: downloaded });
  for (const [state, data] of groupBy(others, (region) => region.state)) {
    sections.push({ key: state, title: STATE_LABELS[state], data });
  }
  return sections;
}
