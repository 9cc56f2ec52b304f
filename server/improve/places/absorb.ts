import { ACTIVITIES, BUSINESS_SERVICES, FACILITIES } from '@/common/vocabulary';
import type { Draft } from '@/server/improve/draft';

/** A feature with what its twin knows. Lists are joined, and otherwise what the twin states wins. */
export function absorb<Item extends Draft>(feature: Item, twin: Draft): Item {
  const hasWebPage = feature.links.some((link) => link.type === 'web');
  const statesPass = twin.passRequired !== null || twin.noPassNeeded;
  const { passRequired, noPassNeeded, passNote, inferred } = statesPass ? twin : feature;
  return {
    ...feature,
    seasonLayer: twin.seasonLayer,
    activities: union(ACTIVITIES, feature.activities, twin.activities),
    facilities: union(FACILITIES, feature.facilities, twin.facilities),
    businessServices: union(BUSINESS_SERVICES, feature.businessServices, twin.businessServices),
    daysOpen: twin.daysOpen.length > 0 ? twin.daysOpen : feature.daysOpen,
    passRequired,
    noPassNeeded,
    passNote,
    inferred,
    groomingType: twin.groomingType ?? feature.groomingType,
    owner: twin.owner || feature.owner,
    manager: twin.manager || feature.manager,
    rulesText: twin.rulesText ?? feature.rulesText,
    description: twin.description ?? feature.description,
    statusNote: twin.statusNote ?? feature.statusNote,
    closedReason: twin.closedReason ?? feature.closedReason,
    links: [...feature.links, ...twin.links.filter((link) => link.type !== 'web' || !hasWebPage)],
    credit: twin.credit ?? feature.credit,
  };
}

/** The values of both lists, in the vocabulary's order. */
export function union<Value>(order: readonly Value[], some: Value[], others: Value[]): Value[] {
  return order.filter((value) => some.includes(value) || others.includes(value));
}
