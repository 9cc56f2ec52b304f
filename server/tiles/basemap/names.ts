import type { PointGeometry, Position } from '@/common/geometry';
import type { Landmark } from '@/common/landmark';
import { landmarkTypeOf } from '@/server/sources/landmarkType';
import { type SourceRow, textField } from '@/server/sources/rows';
import type { MapFeature } from './mapFeature';

/** Ranks are a hundred apart, which leaves room to put larger towns and higher peaks first. */
const LABELS: Record<Landmark['type'], { minZoom: number; rank: number }> = {
  city: { minZoom: 3, rank: 100 },
  town: { minZoom: 6, rank: 200 },
  village: { minZoom: 8, rank: 300 },
  pass: { minZoom: 10, rank: 500 },
  peak: { minZoom: 9, rank: 600 },
  hamlet: { minZoom: 10, rank: 700 },
};
export const LAKE_RANK = 400;

/** The terrain cannot tell a mountain from a named bump on its summit, but "Mount" can. */
const MOUNT_LIFT_M = 100;

/** The height of the ground in metres, or null where there is no terrain. */
export type HeightAt = (position: Position) => number | null;

/** The label of a town, peak or pass. */
export function nameFeatures(
  row: SourceRow,
  geometry: PointGeometry,
  heightAt: HeightAt,
): MapFeature[] {
  const type = landmarkTypeOf(row);
  const name = textField(row, 'name');
  if (!type || !name) return [];

  const { minZoom, rank } = LABELS[type];
  const headStart =
    type === 'peak'
      ? headStartOfPeak(name, heightAt(geometry.coordinates))
      : headStartByPopulation(row);
  const properties = { class: type, name, rank: rank - headStart };
  return [{ layer: 'names', properties, minZoom, geometry }];
}

/** A rank for each 50 m. Few peaks have their height tagged, so it comes from the terrain. */
function headStartOfPeak(name: string, heightM: number | null): number {
  const liftM = /^(Mount|Mt)\b/.test(name) ? MOUNT_LIFT_M : 0;
  return Math.round(((heightM ?? 0) + liftM) / 50);
}

/** Ten ranks for each tenfold of population. */
function headStartByPopulation(row: SourceRow): number {
  const population = parseInt(textField(row, 'population')?.replaceAll(',', '') ?? '', 10);
  return population > 0 ? Math.round(10 * Math.log10(population)) : 0;
}
