import type { Position } from '@/common/geometry';
import { PointIndex } from '@/server/improve/geometry/PointIndex';

type TwinRule<Item> = {
  positionOf: (item: Item) => Position;
  /** No twin of the item lies farther off than this. */
  reachM: (item: Item) => number;
  areTwins: (item: Item, other: Item, distanceM: number) => boolean;
};

/**
 * Gathers the records of each place. An item joins the group of its nearest earlier twin, so the
 * order given decides who leads, and "Elk" cannot chain "Elk North" to "Elk South".
 */
export function groupTwins<Item>(items: Item[], rule: TwinRule<Item>): Item[][] {
  const index = new PointIndex(items, rule.positionOf);
  const groupOf = new Map<Item, Item[]>();
  for (const item of items) {
    const twin = index
      .near(rule.positionOf(item), rule.reachM(item))
      .find((near) => groupOf.has(near.item) && rule.areTwins(item, near.item, near.distanceM));
    const group = (twin && groupOf.get(twin.item)) ?? [];
    group.push(item);
    groupOf.set(item, group);
  }
  return [...new Set(groupOf.values())];
}
