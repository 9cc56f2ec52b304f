import type { Position } from '@/common/geometry';

/** A well-known ski loop near Bend: from the sno-park to its two shelters. */
export const SWAMPY_LAKES_SNO_PARK: Position = [-121.5688, 43.9882];
export const SWAMPY_SHELTER: Position = [-121.5837, 44.0043];
export const SWEDE_RIDGE_SHELTER: Position = [-121.549, 44.0155];
