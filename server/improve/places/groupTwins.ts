import type { Position } from '@/common/geometry';
import { PointIndex } from '@/server/improve/geometry/PointIndex';

type TwinRule<Item> = {
  positionOf: (item: Item) => Position;
  /** No twin of the item lies farther off than this. */
  reachM: (item: Item) => number;
  areTwins: (item: Item, lead: Item, distanceM: number) => boolean;
};

/**
 * Gathers the records of each place. In the order given, an item joins the nearest group whose
 * first item is its twin, or else leads a new one. So "Elk" cannot chain "Elk North" to "Elk South".
 */
export function groupTwins<Item>(items: Item[], rule: TwinRule<Item>): Item[][] {
  const index = new PointIndex(items, rule.positionOf);
  const groupsByLead = new Map<Item, Item[]>();
  for (const item of items) {
    const twin = index
      .near(rule.positionOf(item), rule.reachM(item))
      .find(
        (near) => groupsByLead.has(near.item) && rule.areTwins(item, near.item, near.distanceM),
      );
    const lead = twin?.item ?? item;
    groupsByLead.set(lead, [...(groupsByLead.get(lead) ?? []), item]);
  }
  return [...groupsByLead.values()];
}
