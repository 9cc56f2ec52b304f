import Flatbush from 'flatbush';
import type { Bbox, Position } from '@/common/geometry';

/** Finds items by their bounding boxes. */
export class BoxIndex<Item> {
  /** Flatbush cannot be empty. */
  private readonly tree: Flatbush | null;

  constructor(
    private readonly items: Item[],
    bboxOf: (item: Item) => Bbox,
  ) {
    this.tree = items.length > 0 ? new Flatbush(items.length) : null;
    for (const item of items) this.tree?.add(...bboxOf(item));
    this.tree?.finish();
  }

  /** The items whose boxes are nearest, as measured in degrees. */
  nearest([lon, lat]: Position, count: number): Item[] {
    return this.tree?.neighbors(lon, lat, count).map((index) => this.items[index]) ?? [];
  }

  /** In the order in which they were given, so that items elsewhere never change an answer. */
  overlapping([west, south, east, north]: Bbox): Item[] {
    const found = this.tree?.search(west, south, east, north) ?? [];
    return found.sort((a, b) => a - b).map((index) => this.items[index]);
  }
}
