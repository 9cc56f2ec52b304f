import { PARK_N_SKI } from '@/server/improve/prose/passStatements';
import { signName } from '@/server/improve/text/signName';
import type { RecreationRecord } from '@/server/sources/recreationRecord';
import { type Role, SNO_PARK_WORD, SNOW_PLAY_WORD } from './placeRole';

/** "Sno-Park: Koshko". */
const TYPE_FIRST = /^(sno-park|trailhead|campground|recreation rental): (.+)/i;
/** A closing remark such as "(Upper)", which stays last. */
const REMARK = / \([^()]+\)$/;
const CUT_OFF_REMARK = / \([^)]*$/;
/** What else a lot is, as in "Elk Trailhead / Sno-Park" or "Elk Picnic, Boating and Sno-Park". */
const OTHER_USE =
  /^(and|[&/]|trailhead|campground|picnic|boating|snow|snowmobile|\(winter\)|snow\/\w+|sp\/\w+),?$/i;
/** "Elk Guard Station - Rental Cabin", "Elk Lookout Recreation Rental". */
const FOR_RENT = /( -)?( cabin| recreation(al)?)? rental( cabins?)?$/i;

/** The site list leaves the type off most names. It is added unless the name has a word for it. */
const TYPE_WORDS: Partial<Record<Role, { suffix: string; unless: RegExp }>> = {
  trailhead: { suffix: 'Trailhead', unless: /trail ?head|staging|parking|\b(area|lot)\b/i },
  ski_area: { suffix: 'Ski Area', unless: /\bski/i },
  campground: { suffix: 'Campground', unless: /camp/i },
};
const SHORT_FOR_LOOKOUT = / L\.?O\.?$/i;
const BUILDING = /cabin|lookout|station|house|lodge|frame|yurt/i;

/** The name that the sign at the place would show, such as "Koshko Sno-Park". */
export function placeName(record: RecreationRecord, role: Role): string {
  const name = typeLast(signName(record.name).replace(CUT_OFF_REMARK, ''));
  if (role === 'snopark') return lotName(name, snoParkSuffix(name));
  if (role === 'snow_play') return lotName(name, 'Snow Play Area');
  if (role === 'shelter') return name.replace(/(?<=Shelter|Hut) .*/, '');
  if (role === 'rental_cabin') return cabinName(name, record.descriptionHtml);
  const type = TYPE_WORDS[role];
  const lacksType = type && record.source === 'usfs-sites' && !type.unless.test(name);
  const fullName = lacksType ? withSuffix(name, type.suffix) : name;
  return fullName.replace(' Trail Trailhead', ' Trailhead');
}

function typeLast(name: string): string {
  const [, type, ownName] = TYPE_FIRST.exec(name) ?? [];
  return type ? withSuffix(ownName, type) : name;
}

function snoParkSuffix(name: string): string {
  if (PARK_N_SKI.test(name)) return "Park N' Ski";
  return SNOW_PLAY_WORD.test(name) ? 'Snow Play Area Sno-Park' : 'Sno-Park';
}

function lotName(name: string, suffix: string): string {
  const typeStarts = [SNO_PARK_WORD, SNOW_PLAY_WORD, PARK_N_SKI].map((word) => name.search(word));
  const typeStart = Math.min(name.length, ...typeStarts.filter((start) => start > 0));
  const words = name
    .slice(0, typeStart)
    .replace(/Snowmobile Area$/, '')
    .trim()
    .split(' ');
  while (words.length > 1 && OTHER_USE.test(words[words.length - 1])) words.pop();
  const remark = REMARK.exec(name.slice(typeStart))?.[0] ?? '';
  return withSuffix(words.join(' ') + remark, suffix);
}

function cabinName(listedName: string, description: string): string {
  const name = listedName.replace(FOR_RENT, '').replace(SHORT_FOR_LOOKOUT, ' Lookout');
  if (BUILDING.test(name)) return name;
  return withSuffix(name, description.includes(`${name} Lookout`) ? 'Lookout' : 'Cabin');
}

function withSuffix(name: string, suffix: string): string {
  const remark = REMARK.exec(name)?.[0] ?? '';
  return `${name.replace(REMARK, '')} ${suffix}${remark}`;
}
