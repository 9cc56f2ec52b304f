import { ACTIVITIES, type Activity } from '@/common/vocabulary';
import { clausesOf } from './clauses';
import { SPORT_WORDS } from './sports';

/** The ways in which a clause bans `what`, and `where` it says that the ban holds. */
const BANS = [
  /^(?<what>.+?) (prohibited|(not|never) (allowed|permitted))(?<where>.*)/i,
  /\bno (?<what>.+?) (allowed|authorized|permitted)(?<where>.*)/i,
  /^(area )?closed to (?<what>[\w ,]+)/i,
  /\bno (?<what>(snowmobile|ski) trails)(?<where>.*)/i,
  /\bnot a location for (?<what>.+)/i,
];

/** A ban "in the Wilderness" or "on ski trails" is about somewhere else. */
const HERE = /^\W*$|^ (in|at|on) (this|the (area|site))\b/i;
/** Such a ban holds at a place that is called that, and not at its neighbour. */
const IN_THE = /^ (?:in|at) the (?<place>sno-park|snow play area)\W*$/i;
/** "Other motorized vehicles" leaves snowmobiles out, and the Wilderness is not the lot. */
const LIMITED = /\b(other|except|wilderness)\b/i;
const MOTORS = /(?<!non.?)\bmotorized/i;
const NON_MOTORIZED = /non.?motorized/i;

/** The sports that these sentences ban at the place itself. */
export function sportsBanned(sentences: string[], placeName: string): Activity[] {
  const banned = clausesOf(sentences)
    .flatMap((clause) => bannedAt(placeName, clause))
    .join('\n');
  return ACTIVITIES.filter(
    (sport) => SPORT_WORDS[sport].test(banned) || (sport === 'snowmobile' && MOTORS.test(banned)),
  );
}

/** "Non-motorized", and never "both motorized and non-motorized". */
export function isNonMotorized(sentences: string[]): boolean {
  const mentions = sentences.filter((sentence) => NON_MOTORIZED.test(sentence));
  return mentions.length > 0 && !mentions.some((sentence) => MOTORS.test(sentence));
}

export function mentionsMotors(sentences: string[]): boolean {
  return sentences.some((text) => MOTORS.test(text) || SPORT_WORDS.snowmobile.test(text));
}

function bannedAt(placeName: string, clause: string): string[] {
  return BANS.flatMap((ban) => {
    const { what, where = '' } = ban.exec(clause)?.groups ?? {};
    return what && isHere(where, placeName) && !LIMITED.test(what) ? [what] : [];
  });
}

function isHere(where: string, placeName: string): boolean {
  const place = IN_THE.exec(where)?.groups?.place.toLowerCase();
  return place ? placeName.toLowerCase().includes(place) : HERE.test(where);
}
