import { type AreaDraft, type LineDraft, newDraft } from '@/server/improve/draft';
import type { LotFacts, PlaceDraft } from '@/server/improve/places/placeDraft';
import { withLength } from '@/server/improve/trails/withLength';
import type { WayRow } from '@/server/sources/wayRow';
import { eastward, point, square } from './shapes';

/** A Forest Service snow trail's row that states nothing. */
export function aWayRow(values: Partial<WayRow> = {}): WayRow {
  return {
    source: 'usfs-trails',
    key: '100',
    type: 'snow_trail',
    name: 'FOX HOLLOW',
    number: '100',
    manager: null,
    geometry: eastward(0, 1000),
    snowmobileRule: 'not_stated',
    ...values,
  };
}

/** A winter trail of unknown sport that runs a kilometre east from the origin. */
export function aTrailDraft(values: Partial<LineDraft> = {}): LineDraft {
  return withLength(
    newDraft({
      id: 'trail-1',
      source: 'usfs-trails',
      kind: 'trail',
      name: 'Fox Hollow Trail',
      geometry: eastward(0, 1000),
      snowmobileRule: 'not_stated',
      ...values,
    }),
  );
}

/** A sno-park at the origin whose record says nothing. */
export function aLot(values: Partial<PlaceDraft> = {}, facts: Partial<LotFacts> = {}): PlaceDraft {
  const lot = { speaksOfSnowmobileTrails: false, ruledOut: [], grooming: {}, ...facts };
  const place = newDraft({
    id: 'lot-1',
    source: 'usfs-sites',
    kind: 'snopark',
    name: 'Fox Sno-Park',
    geometry: point(0, 0),
    ...values,
  });
  return { ...place, lot };
}

/** A Wilderness ten kilometres square, with the origin at its middle. */
export function anAreaDraft(values: Partial<AreaDraft> = {}): AreaDraft {
  return newDraft({
    id: 'area-1',
    source: 'usfs-wilderness',
    kind: 'area',
    subkind: 'wilderness',
    name: 'Fox Peak Wilderness',
    geometry: square([-5000, -5000], 10_000),
    ...values,
  });
}
