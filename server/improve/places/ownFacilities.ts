import { FACILITIES, type Facility, type SeasonLayer } from '@/common/vocabulary';
import { facilitiesIn } from '@/server/improve/prose/facilities';
import { outOfUseNotice } from '@/server/improve/prose/outOfUse';
import { isSummerOnly } from '@/server/improve/prose/summerOnly';
import type { Dossier } from './dossier';
import type { Role } from './placeRole';

const GIVEN_BY_ROLE: Partial<Record<Role, Facility>> = {
  snopark: 'parking',
  trailhead: 'parking',
  winter_start: 'parking',
  rental_cabin: 'cabin',
  shelter: 'shelter',
  campground: 'overnight_camping',
};

const NO_PARKING = /drop.offs? only|not provide .{0,30}parking/i;

export function ownFacilities(dossier: Dossier, seasonLayer: SeasonLayer): Facility[] {
  const { name, role, amenities, description, rules, openSeason } = dossier;
  const fromProse = facilitiesIn([...amenities, ...description, ...rules], { name, seasonLayer });
  const found = new Set([GIVEN_BY_ROLE[role], ...fromProse]);
  if (description.some((sentence) => NO_PARKING.test(sentence))) found.delete('parking');
  if (outOfUseNotice(description)) found.delete('shelter');
  if (seasonLayer === 'winter' && isSummerOnly(openSeason)) found.delete('overnight_camping');
  // A rented cabin is locked, whatever its prose says of shelter.
  if (role === 'rental_cabin') found.delete('shelter');
  return FACILITIES.filter((facility) => found.has(facility));
}
