import type { FeatureKind } from '@/common/vocabulary';
import { PARK_N_SKI, passStatementsIn } from '@/server/improve/prose/passStatements';
import { sportsIn } from '@/server/improve/prose/sports';
import { coversWinter } from '@/server/improve/prose/summerOnly';
import { sentencesIn } from '@/server/improve/text/sentences';
import type { RecreationRecord } from '@/server/sources/recreationRecord';

/** What a Forest Service record is to a winter visitor. Among twins, the earlier role leads. */
export const ROLES = [
  'snopark',
  'trailhead',
  /** A Nordic area, staging area or the like, where winter trails start. */
  'winter_start',
  'snow_play',
  /** A lake or picnic site that only lists a winter sport, and may not be reached by car. */
  'winter_site',
  'ski_area',
  'rental_cabin',
  'shelter',
  'resort',
  'campground',
] as const;
export type Role = (typeof ROLES)[number];

export const KINDS: Record<Role, FeatureKind> = {
  snopark: 'snopark',
  trailhead: 'trailhead',
  winter_start: 'trailhead',
  snow_play: 'area',
  winter_site: 'area',
  ski_area: 'area',
  rental_cabin: 'facility',
  shelter: 'facility',
  resort: 'business',
  campground: 'facility',
};

export function isLodging(role: Role): boolean {
  return role === 'rental_cabin' || role === 'resort';
}

/** "Snowpa" is "Snowpark" cut off at the field's length, and a final "SP" is short for it. */
export const SNO_PARK_WORD = /snow?[- ]?pa(rk|$)|\bSP(\/TH)?$/i;
export const SNOW_PLAY_WORD = /snow?[- ]?play/i;
const CALLS_ITSELF_A_SNO_PARK = /^this snow?-?park is\b/i;
const OFFICE_OR_DISTRICT = /ranger district|\boffice\b|wilderness$/i;
const SHELTER = /\b(shelter|hut|warming)\b/i;
/** A picnic shelter is for hire in summer, and Shelter Cove is a cove. */
const NO_WINTER_SHELTER = /picnic|kitchen|day use|horse camp|^shelter \w/i;
/** "Elk Road/Elk Shelter" has the position of the lot where that road starts. */
const ROUTE_TO_A_SHELTER = /\b(road|route|trail) ?(\/|to ).*\b(shelter|hut)$/i;
const WINTER_TRAILS = /nordic|x-country|ski route|winter sports|snowmobil/i;
const SKI_AREA = /\bski ?(area|resort|bowl|hill)/i;
const RESORT = /\b(resort|lodge|inn|hotel|koa)\b/i;
const PRIVATE_CLUB = /\bclub\b|lodge inc/i;

/** The record's role, or why the map has no use for it. The first line that fits decides. */
export function roleOf(record: RecreationRecord): Role | { dropped: string } {
  const { name, listedAs } = record;
  const isTrailhead = listedAs === 'trailhead' || /trailhead/i.test(name);

  if (ROUTE_TO_A_SHELTER.test(name)) return { dropped: 'a route and no place' };
  if (SHELTER.test(name) && !NO_WINTER_SHELTER.test(name) && !isTrailhead) return 'shelter';
  if (isSnoPark(record)) return 'snopark';
  if (listedAs === 'snow_play' || SNOW_PLAY_WORD.test(name)) return 'snow_play';
  if (isTrailhead) return 'trailhead';
  if (WINTER_TRAILS.test(name)) return 'winter_start';
  if (listedAs === 'ski_area' || SKI_AREA.test(name)) return 'ski_area';
  if (isResort(record)) return 'resort';
  if (listedAs === 'overview' || OFFICE_OR_DISTRICT.test(name)) {
    return { dropped: 'an office or an overview of a district' };
  }
  if (listedAs === 'campground' || /campground/i.test(name)) {
    return coversWinter(record.openSeason) ? 'campground' : { dropped: 'not open in winter' };
  }
  if (listedAs === 'rental_cabin' || /rental cabin/i.test(name)) return 'rental_cabin';
  if (record.listedSports.length === 0) return { dropped: 'no winter use' };
  return startsWinterTrips(record) ? 'winter_start' : 'winter_site';
}

function isSnoPark({ listedAs, name, descriptionHtml }: RecreationRecord): boolean {
  const isNamedAsOne = SNO_PARK_WORD.test(name) || PARK_N_SKI.test(name);
  return listedAs === 'snopark' || isNamedAsOne || CALLS_ITSELF_A_SNO_PARK.test(descriptionHtml);
}

/** Boat ramps and notice boards are named for the resort next door, so a name is not enough. */
function isResort({ source, listedAs, name }: RecreationRecord): boolean {
  if (!RESORT.test(name) || PRIVATE_CLUB.test(name)) return false;
  if (source === 'usfs-sites') return listedAs === 'resort';
  return listedAs === 'rental_cabin' || /resort$/i.test(name);
}

function startsWinterTrips({ name, descriptionHtml, feesHtml }: RecreationRecord): boolean {
  if (passStatementsIn(sentencesIn(feesHtml)).needsOwnWinterPass) return true;
  return /staging/i.test(name) || sportsIn(sentencesIn(descriptionHtml)).length > 0;
}
