import { isAccessKind, type SnowmobileRule } from '@/common/vocabulary';
import type { Draft } from '@/server/improve/draft';
import type { LotFacts } from '@/server/improve/places/placeDraft';

type Ruling = { rule: SnowmobileRule; text: string };
type AnyDraft = Draft & { lot?: LotFacts };

const allowed = (text: string): Ruling => ({ rule: 'allowed', text });
const prohibited = (text: string): Ruling => ({ rule: 'prohibited', text });
const notStated = (text = 'Snowmobile rule not stated.'): Ruling => ({ rule: 'not_stated', text });

const NON_MOTORIZED = 'Listed as non-motorized: snowmobiles are prohibited.';
const PARK_SERVICE = 'Park Service land: snowmobiles are prohibited except on designated routes.';

/** Gives a trail, access point or area its snowmobile rule, in words too unless it has them. */
export function withSnowmobileRule(draft: AnyDraft): Draft {
  const ruling = rulingFor(draft);
  if (!ruling) return draft;
  return { ...draft, snowmobileRule: ruling.rule, rulesText: draft.rulesText ?? ruling.text };
}

function rulingFor(draft: AnyDraft): Ruling | null {
  if (draft.kind === 'area') return areaRuling(draft);
  if (isAccessKind(draft.kind)) return accessRuling(draft);
  if (draft.kind !== 'trail') return null;
  return draft.seasonLayer === 'winter' ? winterTrailRuling(draft) : summerWayRuling(draft);
}

function winterTrailRuling({ activities, inferred, snowmobileRule }: Draft): Ruling {
  if (activities.includes('snowmobile')) {
    if (!inferred?.includes('activities')) return allowed('Snowmobiles are allowed.');
    return allowed('Not stated, but it connects to a snowmobile trail or lot. Follow the signs.');
  }
  const hasSport = activities.length > 0;
  if (snowmobileRule === 'prohibited') {
    return prohibited(hasSport ? NON_MOTORIZED : `${NON_MOTORIZED} Its sport is not stated.`);
  }
  if (!hasSport) return notStated('Sport and snowmobile rule not stated.');
  return notStated('Snowmobile rule not stated. This trail is meant for other sports.');
}

function summerWayRuling({ snowmobileRule, source, subkind }: Draft): Ruling {
  if (snowmobileRule !== 'prohibited') return notStated();
  if (source === 'nps-trails') return prohibited(PARK_SERVICE);
  if (subkind !== 'road') return prohibited(NON_MOTORIZED);
  return prohibited('In winter this road is a non-motorized trail: snowmobiles are prohibited.');
}

function accessRuling({ activities, lot }: AnyDraft): Ruling {
  if (activities.includes('snowmobile')) {
    return allowed('Snowmobile access. Ride only where snowmobiles are allowed.');
  }
  const isRuledOut = lot?.ruledOut.includes('snowmobile');
  return isRuledOut ? prohibited('Snowmobiles are prohibited here.') : notStated();
}

function areaRuling({ subkind, manager }: Draft): Ruling {
  if (subkind === 'wilderness') {
    return prohibited('Wilderness: snowmobiles and bikes, fat bikes too, are prohibited.');
  }
  if (subkind === 'forest') {
    return notStated('Snowmobile rule not stated for the whole forest. Ask the ranger district.');
  }
  return manager === 'National Park Service' ? prohibited(PARK_SERVICE) : notStated();
}
