import { isAccessKind, type SnowmobileRule } from '@/common/vocabulary';
import type { Draft } from '@/server/improve/draft';
import type { LotFacts } from '@/server/improve/places/placeDraft';

type Ruling = [rule: SnowmobileRule, text: string];
type AnyDraft = Draft & { lot?: LotFacts };

const NOT_STATED: Ruling = ['not_stated', 'Snowmobile rule not stated.'];
const IN_NATIONAL_PARK: Ruling = [
  'prohibited',
  'National Park Service land: snowmobiles are prohibited except on routes designated for them.',
];

/** Gives a trail, access point or area its snowmobile rule, in words too unless it has them. */
export function withSnowmobileRule(draft: AnyDraft): Draft {
  const ruling = rulingFor(draft);
  if (!ruling) return draft;
  const [snowmobileRule, text] = ruling;
  return { ...draft, snowmobileRule, rulesText: draft.rulesText ?? text };
}

function rulingFor(draft: AnyDraft): Ruling | null {
  if (draft.kind === 'area') return areaRuling(draft);
  if (isAccessKind(draft.kind)) return accessRuling(draft);
  if (draft.kind !== 'trail') return null;
  if (draft.source === 'nps-trails' && draft.snowmobileRule === 'prohibited')
    return IN_NATIONAL_PARK;
  return draft.seasonLayer === 'winter' ? winterTrailRuling(draft) : summerWayRuling(draft);
}

function winterTrailRuling({ activities, inferred, snowmobileRule }: Draft): Ruling {
  if (activities.includes('snowmobile')) {
    return inferred?.includes('activities')
      ? [
          'allowed',
          'Not stated, but it connects to snowmobile trails or their parking. Follow the signs.',
        ]
      : ['allowed', 'Snowmobiles are allowed.'];
  }
  const unknownSport = activities.length === 0 ? ' Its sport is not stated.' : '';
  if (snowmobileRule === 'prohibited') {
    return ['prohibited', `Listed as non-motorized: snowmobiles are prohibited.${unknownSport}`];
  }
  if (activities.length === 0) return ['not_stated', 'Sport and snowmobile rule not stated.'];
  return ['not_stated', 'Snowmobile rule not stated. This trail is meant for other sports.'];
}

function summerWayRuling({ snowmobileRule }: Draft): Ruling {
  if (snowmobileRule !== 'prohibited') return NOT_STATED;
  return ['prohibited', 'Listed as non-motorized: snowmobiles are prohibited.'];
}

function accessRuling({ activities, lot }: AnyDraft): Ruling {
  if (activities.includes('snowmobile')) {
    return ['allowed', 'Snowmobile access. Ride only where snowmobiles are allowed.'];
  }
  if (lot?.ruledOut.includes('snowmobile'))
    return ['prohibited', 'Snowmobiles are prohibited here.'];
  return NOT_STATED;
}

function areaRuling({ subkind, manager }: Draft): Ruling {
  if (subkind === 'wilderness') {
    return ['prohibited', 'Wilderness: snowmobiles and bikes, fat bikes too, are prohibited.'];
  }
  if (manager === 'National Park Service') return IN_NATIONAL_PARK;
  if (subkind !== 'forest') return NOT_STATED;
  return [
    'not_stated',
    'Snowmobile rule not stated for the forest as a whole. Ask the ranger district for its winter travel map. Snowmobiles are prohibited in Wilderness.',
  ];
}
