import type { GroomingType } from '@/common/vocabulary';
import { affirms, clausesOf } from './clauses';
import { SPORT_WORDS } from './sports';

/** How a lot's prose says the trails of each sport are groomed. */
export type GroomingBySport = { nordic_ski?: GroomingType; snowmobile?: GroomingType };

/** Parts "groomed snowmobile trails and 19 miles of ungroomed ski trails". */
const NEXT_KIND_OF_TRAIL = /(?<=trails|\)),? and |(?<!groomed )as well as/;
/** The trails of a neighbour, or the ones that a rule leaves out. */
const OTHER_TRAILS = /^ connects to|Ski Area has|except on/;
const GROOMED = /(?<!un-|non-)\bgroom(ed)?\b/i;
const UNGROOMED = /\b(un|non)-?groomed|\bnot (\w+ )?groomed|backcountry trails/i;
const SKATE_LANE = /\bskat(e|ing)\b/i;

export function groomingIn(sentences: string[]): GroomingBySport {
  const phrases = clausesOf(sentences)
    .filter((clause) => !OTHER_TRAILS.test(clause))
    .flatMap((clause) => clause.split(NEXT_KIND_OF_TRAIL));
  const hasSkateLane = phrases.some((phrase) => affirms(phrase, SKATE_LANE));
  return {
    nordic_ski: groomingOf(
      phrases,
      SPORT_WORDS.nordic_ski,
      hasSkateLane ? 'multi' : 'groomed_classic',
    ),
    snowmobile: groomingOf(phrases, SPORT_WORDS.snowmobile, 'groomed_snowmobile'),
  };
}

/** Where some trails are groomed and some are not, nothing says which, so none is given. */
function groomingOf(
  phrases: string[],
  sport: RegExp,
  whenGroomed: GroomingType,
): GroomingType | undefined {
  const mentions = phrases.filter((phrase) => sport.test(phrase));
  const saysGroomed = mentions.some((phrase) => affirms(phrase, GROOMED));
  const saysUngroomed = mentions.some((phrase) => UNGROOMED.test(phrase));
  if (saysGroomed === saysUngroomed) return undefined;
  return saysGroomed ? whenGroomed : 'ungroomed';
}
