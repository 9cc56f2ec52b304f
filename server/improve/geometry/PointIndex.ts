import { bboxAround } from '@/common/bbox';
import { distanceM } from '@/common/distance';
import type { Position } from '@/common/geometry';
import { BoxIndex } from '@/common/lines/BoxIndex';

/** Finds the places, towns or stations near a position. */
export class PointIndex<Item> {
  private readonly boxes: BoxIndex<Item>;
  private readonly positionOf: (item: Item) => Position;

  constructor(items: Item[], positionOf: (item: Item) => Position) {
    this.boxes = new BoxIndex(items, (item) => [...positionOf(item), ...positionOf(item)]);
    this.positionOf = positionOf;
  }

  /** The items within the radius, nearest first. */
  near(position: Position, radiusM: number): { item: Item; distanceM: number }[] {
    return this.boxes
      .overlapping(bboxAround(position, radiusM))
      .map((item) => ({ item, distanceM: distanceM(position, this.positionOf(item)) }))
      .filter((found) => found.distanceM <= radiusM)
      .sort((a, b) => a.distanceM - b.distanceM);
  }
}
