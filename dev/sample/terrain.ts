import { bboxAround } from '@/common/bbox';
import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import type { SampleArea } from './SampleArea';
import { LAKE_RADIUS_KM } from './baseMap';
import { geoTiffOf } from './geoTiff';
import { type PlanPoint, SPOTS } from './plan';

const RADIUS_KM = 25;
const SIDE_PX = 400;
const VALLEY_FLOOR_M = 1200;

const PEAKS = [
  { at: SPOTS.highPeak, riseM: 1300, radiusKm: 7 },
  { at: SPOTS.skiPeak, riseM: 700, radiusKm: 3.6 },
  { at: SPOTS.butte, riseM: 450, radiusKm: 2.6 },
];

/** Large ridges, with smaller ones on their flanks. */
const RIDGES = [
  { sizeKm: 13, riseM: 480 },
  { sizeKm: 5.5, riseM: 190 },
  { sizeKm: 2.3, riseM: 65 },
  { sizeKm: 1, riseM: 20 },
];

/** A GeoTIFF of ridges and peaks on both sides of a valley, which sink to a plain at its rim. */
export function terrain(area: SampleArea): Uint8Array {
  const peaks = PEAKS.map((peak) => ({ ...peak, summit: area.position(peak.at) }));
  const lake = area.position(SPOTS.lake);

  return geoTiffOf(bboxAround(area.centre, RADIUS_KM * 1000), SIDE_PX, (position) => {
    const kmFrom = (other: Position): number => distanceM(position, other) / 1000;
    let reliefM = ridgesM(area, area.roughPlanPoint(position));
    for (const { summit, riseM, radiusKm } of peaks) {
      reliefM += riseM * Math.max(0, 1 - kmFrom(summit) / radiusKm) ** 2;
    }
    const offLake = ease(kmFrom(lake), LAKE_RADIUS_KM, 4 * LAKE_RADIUS_KM);
    const offRim = ease(kmFrom(area.centre), RADIUS_KM, RADIUS_KM / 2);
    return VALLEY_FLOOR_M + reliefM * offLake * offRim;
  });
}

function ridgesM(area: SampleArea, at: PlanPoint): number {
  let heightM = 0;
  for (const { sizeKm, riseM } of RIDGES) {
    heightM += riseM * (1 - Math.abs(area.noiseAt(at, sizeKm)));
  }
  const kmFromHighway = Math.abs(at[1]);
  return heightM * ease(kmFromHighway, -3, 9);
}

/** Runs smoothly from 0 at `from` to 1 at `to`. */
function ease(value: number, from: number, to: number): number {
  const share = Math.min(Math.max((value - from) / (to - from), 0), 1);
  return share * share * (3 - 2 * share);
}
