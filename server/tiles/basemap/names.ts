import type { PointGeometry } from '@/common/geometry';
import type { Landmark } from '@/common/landmark';
import { landmarkTypeOf } from '@/server/sources/landmarkType';
import { type SourceRow, textField } from '@/server/sources/rows';
import type { MapFeature } from './mapFeature';

/** Ranks are ten apart, which leaves room to put the larger of two towns first. */
const LABELS: Record<Landmark['type'], { minZoom: number; rank: number }> = {
  city: { minZoom: 3, rank: 10 },
  town: { minZoom: 6, rank: 20 },
  village: { minZoom: 8, rank: 30 },
  pass: { minZoom: 10, rank: 50 },
  peak: { minZoom: 9, rank: 60 },
  hamlet: { minZoom: 10, rank: 70 },
};
export const LAKE_RANK = 40;

/** The label of a town, peak or pass. */
export function nameFeatures(row: SourceRow, geometry: PointGeometry): MapFeature[] {
  const type = landmarkTypeOf(row);
  const name = textField(row, 'name');
  if (!type || !name) return [];

  const { minZoom, rank } = LABELS[type];
  const populationDigits = textField(row, 'population')?.replace(/\D/g, '').length ?? 0;
  const properties = { class: type, name, rank: rank - populationDigits };
  return [{ layer: 'names', properties, minZoom, geometry }];
}
