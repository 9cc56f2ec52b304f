import type { Position } from '@/common/geometry';
import { groupBy } from '@/common/groupBy';
import { STATE_LABELS } from '@/common/labels';
import type { Region } from '@/common/region';
import { findById } from '@/utils/byId';
import { regionAt } from './regionsNear';

export type RegionSection = { title: string; data: Region[] };

/**
 * The region at the user's position, then the others on the phone, then the rest by state. One that
 * is on the phone is listed even when the feed no longer has it, so that it can be deleted.
 */
export function regionSections(
  offered: Region[],
  onPhone: Region[],
  here: { position: Position; title: string } | null,
): RegionSection[] {
  const withdrawn = onPhone.filter((region) => !findById(offered, region.id));
  const all = [...offered, ...withdrawn];
  const regionHere = here && regionAt(all, here.position);
  const elsewhere = all.filter((region) => region !== regionHere);
  const downloaded = elsewhere.filter((region) => findById(onPhone, region.id));
  const others = elsewhere.filter((region) => !downloaded.includes(region));

  const sections: RegionSection[] = [];
  if (regionHere) sections.push({ title: here.title, data: [regionHere] });
  if (downloaded.length > 0) sections.push({ title: 'On this phone', data: downloaded });
  for (const [state, data] of groupBy(others, (region) => region.state)) {
    sections.push({ title: STATE_LABELS[state], data });
  }
  return sections;
}
