import type { Facility, SeasonLayer } from '@/common/vocabulary';
import { clausesOf, denies } from './clauses';
import { isSummerOnly } from './summerOnly';

const BATHROOM = /toilet|restroom|bathroom|outhouse|sani-?can|^vault\b/i;
/** Not "Fuji Shelter" or "three shelters", which lie out along the trails. */
const SHELTER = /[Ww]arming (hut|cabin|lodge)\b|(^S| s)helter\b/;
const CAMPING = /camping|campsite|camp pad|campers|campground/i;
/** Camping is named in passing so often that only these count as an offer of it. */
const CAMPING_OFFERS = [
  /camping (is )?(allowed|permitted|available|opportunities)|campers are welcome/i,
  /dispersed? camping|limit camping to|(winter|snow) camping area/i,
  /(\d|one|two|three|four|five) (campsite|camp pad|camping unit)/i,
];
const NO_CAMPING =
  /no (overnight )?camping|overnight camping is not|camping .{0,30}is discouraged/i;

const FARTHER_OFF =
  /\bnearby(?! road)|\balong the way|\bacross the|\bmiles? (down|up|away|from)\b|\bleads?\b/i;
/** "At Coho Campground": a place with a name, which may be this one's. */
const AT_NAMED_PLACE = /\b(?:at|near) (?:the )?(?!Sno|Trailhead)([A-Z]\w+)/;
/** "At the Elk snow shelter" is out on the trails, even from the lot called Elk. */
const AT_NAMED_SHELTER = /\bat (?:the )?[A-Z]\w+ (?:snow )?[Ss]helter/;

type Place = { name: string; seasonLayer: SeasonLayer };

/** The bathroom, shelter and camping that the sentences say the place has in its season. */
export function facilitiesIn(sentences: string[], place: Place): Facility[] {
  const clauses = clausesOf(sentences).filter((clause) => !isElsewhere(clause, place.name));
  const offers = (thing: RegExp): string[] => offersOf(thing, clauses, place.seasonLayer);
  const offersCamping = offers(CAMPING).some((clause) =>
    CAMPING_OFFERS.some((offer) => offer.test(clause)),
  );
  const forbidsCamping = clauses.some((clause) => NO_CAMPING.test(clause));

  const facilities: Facility[] = [];
  if (offers(BATHROOM).length > 0) facilities.push('bathroom');
  if (offers(SHELTER).length > 0) facilities.push('shelter');
  if (offersCamping && !forbidsCamping) facilities.push('overnight_camping');
  return facilities;
}

/** One "in summer only" outweighs every plain mention. */
function offersOf(thing: RegExp, clauses: string[], season: SeasonLayer): string[] {
  const mentions = clauses.filter((clause) => thing.test(clause));
  if (season === 'winter' && mentions.some(isSummerOnly)) return [];
  return mentions.filter((clause) => !denies(clause, thing));
}

function isElsewhere(clause: string, ownName: string): boolean {
  if (AT_NAMED_SHELTER.test(clause) && !ownName.includes('Shelter')) return true;
  const namedPlace = AT_NAMED_PLACE.exec(clause)?.[1];
  return FARTHER_OFF.test(clause) || (namedPlace !== undefined && !ownName.includes(namedPlace));
}
