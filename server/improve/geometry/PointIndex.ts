import { bboxAround } from '@/common/bbox';
import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { BoxIndex } from '@/common/lines/BoxIndex';

const WIDENING_SHARES = [1 / 8, 1 / 4, 1 / 2];

type NearItem<Item> = { item: Item; distanceM: number };

/** Finds the places, towns or stations near a position. */
export class PointIndex<Item> {
  private readonly boxes: BoxIndex<Item>;
  private readonly positionOf: (item: Item) => Position;

  constructor(items: Item[], positionOf: (item: Item) => Position) {
    this.boxes = new BoxIndex(items, (item) => [...positionOf(item), ...positionOf(item)]);
    this.positionOf = positionOf;
  }

  /** The items within the radius, nearest first. */
  near(position: Position, radiusM: number): NearItem<Item>[] {
    return this.boxes
      .overlapping(bboxAround(position, radiusM))
      .map((item) => ({ item, distanceM: distanceM(position, this.positionOf(item)) }))
      .filter((found) => found.distanceM <= radiusM)
      .sort((a, b) => a.distanceM - b.distanceM);
  }

  /** The nearest few within the radius. It looks close by first, which in a city saves most of the work. */
  nearest(position: Position, radiusM: number, count = 1): NearItem<Item>[] {
    for (const share of WIDENING_SHARES) {
      const found = this.near(position, radiusM * share);
      if (found.length >= count) return found.slice(0, count);
    }
    return this.near(position, radiusM).slice(0, count);
  }
}
