import { bboxCenter, bboxContains, bboxOf } from '@/common/bbox';
import { type Feature, featureSchema } from '@/common/feature';
import type { Geometry } from '@/common/geometry';
import type { Draft } from '@/server/improve/draft';
import { unpacked } from '@/server/improve/geometry/PackedLine';
import { type RegionDefinition, REGIONS } from '@/server/regions';
import type { Tally } from '@/server/sources/tally';
import { timeZoneAt } from '@/server/timeZoneAt';
import { regionsTouched } from './regionsTouched';

function homeRegion(geometry: Geometry): RegionDefinition | undefined {
  const touched = regionsTouched(geometry, REGIONS);
  const center = bboxCenter(bboxOf(geometry));
  return touched.find(({ bbox }) => bboxContains(bbox, center)) ?? touched.at(0);
}

/**
 * Gives each draft its region, zone and date. Reading it as a phone would strips the import's own
 * fields, and catches here a record that every phone would skip. Features come one at a time,
 * because their lines are unpacked.
 */
export function* toFeatures(drafts: Draft[], tally: Tally, now: Date): Generator<Feature> {
  const updatedAt = now.toISOString();
  for (const draft of drafts) {
    const geometry = unpacked(draft.geometry);
    const region = homeRegion(geometry);
    if (!region) {
      tally.drop(draft.source, 'outside every region');
      continue;
    }
    const properties = { ...draft, regionId: region.id, timeZone: timeZoneAt(geometry), updatedAt };
    const { data: feature, error } = featureSchema.safeParse({ geometry, properties });
    if (error) {
      const [{ path, message }] = error.issues;
      tally.drop(draft.source, 'not a valid record');
      tally.reportProblem(
        draft.source,
        `${draft.name} (${draft.id}), ${path.join('.')}: ${message}`,
      );
    } else {
      yield feature;
    }
  }
}
