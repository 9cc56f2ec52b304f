import { PARK_N_SKI } from '@/server/improve/prose/passStatements';
import { coversWinter, isSummerOnly } from '@/server/improve/prose/summerOnly';
import type { RecreationRecord } from '@/server/sources/recreationRecord';

/** What a Forest Service record is to a winter visitor. Among twins, the earlier role leads. */
export const ROLES = [
  'snopark',
  'trailhead',
  'snow_play',
  'winter_site',
  'ski_area',
  'rental_cabin',
  'shelter',
  'resort',
  'campground',
] as const;
export type Role = (typeof ROLES)[number];

/** "Snowpa" is "Snowpark" cut off at the field's length, and a final "SP" is short for it. */
export const SNO_PARK_WORD = /snow?[- ]?pa(rk(ing area)?|$)|\bSP(\/TH)?$/i;
export const SNOW_PLAY_WORD = /snow?[- ]?play/i;
const OFFICE_OR_DISTRICT = /ranger district|\boffice\b|^[^,]*wilderness$/i;
const SHELTER = /\b(shelter|hut|warming)\b/i;
/** A picnic shelter is for hire in summer, and Shelter Cove is a cove. */
const NO_WINTER_SHELTER = /picnic|kitchen|day use|horse camp|^shelter \w/i;
const RESORT = /\b(resort|lodge|inn|hotel|koa)\b/i;
const PRIVATE_CLUB = /\bclub\b|lodge inc/i;
const WINTER_TRAILS = /nordic|x-country|ski route|winter sports|snowmobil/i;

type Dropped = { dropped: string };
const OVERVIEW = { dropped: 'an office or an overview of a district' };

/** The record's role, or why the map has no use for it. */
export function roleOf(record: RecreationRecord): Role | Dropped {
  const role = roleByName(record) ?? roleByList(record);
  const isStay = role === 'rental_cabin' || role === 'resort';
  if (isStay && isSummerOnly(record.openSeason)) return { dropped: 'lodging shut in winter' };
  return role;
}

function roleByName({ name, listedAs }: RecreationRecord): Role | Dropped | null {
  if (OFFICE_OR_DISTRICT.test(name) && listedAs !== 'trailhead') return OVERVIEW;
  if (PRIVATE_CLUB.test(name) && listedAs === 'resort') return { dropped: 'a private club' };
  if (SHELTER.test(name) && !NO_WINTER_SHELTER.test(name) && listedAs !== 'trailhead')
    return 'shelter';
  if (SNO_PARK_WORD.test(name) || PARK_N_SKI.test(name)) return 'snopark';
  if (SNOW_PLAY_WORD.test(name)) return 'snow_play';
  return null;
}

function roleByList(record: RecreationRecord): Role | Dropped {
  const { name, listedAs, listedSports, openSeason } = record;
  if (listedAs === 'snopark' || listedAs === 'snow_play') return listedAs;
  if (listedAs === 'trailhead' || /trailhead/i.test(name) || WINTER_TRAILS.test(name))
    return 'trailhead';
  if (listedAs === 'ski_area') return listedAs;
  if (RESORT.test(name) && isLodging(record)) return 'resort';
  if (listedAs === 'overview') return OVERVIEW;
  if (listedAs === 'campground' || /campground/i.test(name)) {
    return coversWinter(openSeason) ? 'campground' : { dropped: 'a campground not open in winter' };
  }
  if (listedAs === 'rental_cabin') return listedAs;
  if (listedSports.length === 0) return { dropped: 'no winter use' };
  return /staging/i.test(name) ? 'trailhead' : 'winter_site';
}

/** The site list has a type for lodging, so any other site named for a lodge only stands by one. */
function isLodging({ source, listedAs, name }: RecreationRecord): boolean {
  if (source === 'usfs-sites') return listedAs === 'resort';
  return listedAs === 'rental_cabin' || /resort$/i.test(name);
}
