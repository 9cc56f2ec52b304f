import { PARK_N_SKI } from '@/server/improve/prose/passStatements';
import { signName } from '@/server/improve/text/signName';
import type { RecreationRecord } from '@/server/sources/recreationRecord';
import { type Role, SNO_PARK_WORD, SNOW_PLAY_WORD } from './placeRole';

/** "Sno-Park: Koshko". */
const TYPE_FIRST = /^(sno-park|trailhead|campground|recreation rental): (.+)/i;
/** A closing remark such as "(Upper)", which stays last. */
const REMARK = / \([^()]+\)$/;
/** What else a lot is: "Hadley Trailhead /", "Hadley Picnic, Boating and". */
const OTHER_USES =
  /([ ,/&]+(and|trailhead|campground|picnic|boating|snow|snowmobile|sno-play|play|area|\(winter\)))*[ ,/&]*$/i;

/** The site list leaves the type off most names. It is added unless the name has a word for it. */
const TYPE_WORDS: Partial<Record<Role, { suffix: string; unless: RegExp }>> = {
  trailhead: { suffix: 'Trailhead', unless: /trail ?head|staging|parking|\b(area|lot)\b/i },
  ski_area: { suffix: 'Ski Area', unless: /\bski/i },
  rental_cabin: { suffix: 'Cabin', unless: /cabin|lookout|station|house|lodge|frame|rental|yurt/i },
  campground: { suffix: 'Campground', unless: /camp/i },
};

/** The name that the sign at the place would show, such as "Koshko Sno-Park". */
export function placeName(record: Pick<RecreationRecord, 'name' | 'source'>, role: Role): string {
  const name = typeLast(signName(record.name));
  if (role === 'snopark' && PARK_N_SKI.test(name)) return lotName(name, PARK_N_SKI, "Park N' Ski");
  if (role === 'snopark') return lotName(name, SNO_PARK_WORD, 'Sno-Park');
  if (role === 'snow_play') return lotName(name, SNOW_PLAY_WORD, 'Snow Play Area');
  const type = TYPE_WORDS[role];
  const lacksType = type && record.source === 'usfs-sites' && !type.unless.test(name);
  return lacksType ? withSuffix(name, type.suffix) : name;
}

function typeLast(name: string): string {
  const [, type, ownName] = TYPE_FIRST.exec(name) ?? [];
  const reordered = type ? withSuffix(ownName, type) : name;
  return reordered.replace(/ Recreation(al)? Rental$/, '');
}

function lotName(name: string, typeWord: RegExp, suffix: string): string {
  const [beforeType] = name.split(typeWord);
  const remark = REMARK.exec(name.slice(beforeType.length))?.[0] ?? '';
  return withSuffix(beforeType.replace(OTHER_USES, '') + remark, suffix);
}

function withSuffix(name: string, suffix: string): string {
  const remark = REMARK.exec(name)?.[0] ?? '';
  return `${name.replace(REMARK, '')} ${suffix}${remark}`;
}
