import { ACTIVITIES, type Activity } from '@/common/vocabulary';
import { affirms, clausesOf } from './clauses';

/** How records speak of each sport. Snowshoe Lake and the snowshoe hare are no sport. */
export const SPORT_WORDS: Record<Activity, RegExp> = {
  snowmobile: /snow ?mobil|over.snow vehicle|(?<!non.?)motorized winter trail/i,
  nordic_ski:
    /nordic|\bxc\b|x-c\w*ntry|cross.?count\w+ (ski|trail)|\bski (trail|route)|skiers? (and|or) snow/i,
  alpine_ski: /full.service ski area/i,
  snowshoe:
    /snow[- ]?shoe(ing|r|s\b| (trail|route|hike|or|and|up)\b)|\bski(\/| and | or )snow ?shoe/i,
  fat_bike: /fat[- ]?(tire )?bik/i,
  ice_skate: /ice[- ]skat/i,
  sledding: /(?<!dog[- ])\bsledding|sled hill|tubing hill|snow?[- ]?play/i,
  dog_sled: /dog[- ]?sled|sled dog|mushing|skijor/i,
};

/** A link to a map of the whole district says nothing of one lot. */
const MAP_LINK = /^(view|click|map)\b.*|\bask\b.* maps\b| map$/i;

/** The sports that these sentences say one can do. */
export function sportsIn(sentences: string[]): Activity[] {
  const clauses = clausesOf(sentences.filter((sentence) => !MAP_LINK.test(sentence)));
  return ACTIVITIES.filter((sport) =>
    clauses.some((clause) => affirms(clause, SPORT_WORDS[sport])),
  );
}

const SNOWMOBILE_TRAILS = /snow ?mobil\w* (\w+ ){0,3}(trail|route)|trails .{0,60}for snowmobil/i;

export function speaksOfSnowmobileTrails(sentences: string[]): boolean {
  return clausesOf(sentences).some((clause) => affirms(clause, SNOWMOBILE_TRAILS));
}
