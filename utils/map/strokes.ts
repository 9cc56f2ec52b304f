import type { Activity, GroomingType } from '@/common/vocabulary';
import type { MapPalette } from '@/constants/colors/types';

/** The stroke of a trail tells its grooming. Widths are multiples of a thin line's. */
type Stroke = {
  width: number;
  /** A pale stripe down the middle. A broad one leaves two rails. */
  centre: number;
  /** A dash and a gap, as multiples of the width. A round cap makes a dot of a short dash. */
  dashes?: number[];
};

export type Grooming = GroomingType | 'not_stated';

export const STROKES: Record<Grooming, Stroke> = {
  groomed_classic: { width: 2.3, centre: 0.95 },
  groomed_skate: { width: 2, centre: 0 },
  multi: { width: 2.5, centre: 0.35 },
  groomed_snowmobile: { width: 1.9, centre: 0 },
  not_stated: { width: 1, centre: 0 },
  ungroomed: { width: 1.3, centre: 0, dashes: [0.1, 1.7] },
};

export const SUMMER_DASHES = { road: [6, 2.5], trail: [2.5, 2] };

/** The colour of a trail tells its sport: the first of these that it allows, or else `other`. */
export const TRAIL_SPORTS = [
  'snowmobile',
  'nordic_ski',
  'snowshoe',
  'fat_bike',
  'dog_sled',
] as const satisfies Activity[];
type TrailSport = (typeof TRAIL_SPORTS)[number] | 'other';

export function sportColor(sport: TrailSport, map: MapPalette): string {
  return map.sports[sport === 'other' ? 'alpine_ski' : sport];
}

/** Grooming is for one sport, and a groomed trail has that sport's colour whoever else may use it. */
export function groomedColors(map: MapPalette): Partial<Record<Grooming, string>> {
  return {
    groomed_classic: map.sports.nordic_ski,
    groomed_skate: map.skate,
    multi: map.sports.nordic_ski,
    groomed_snowmobile: map.sports.snowmobile,
  };
}
