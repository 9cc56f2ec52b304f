import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

/** Enough to compress well, and few enough that thousands of lists leave little uncompressed. */
const ITEMS_PER_BLOCK = 32;

/** A list that is seldom read. It keeps its items as compressed JSON, outside the heap. */
export class CompressedList<Item> {
  private readonly blocks: Uint8Array[] = [];
  private latest: string[] = [];

  add(item: Item): void {
    this.latest.push(JSON.stringify(item));
    if (this.latest.length < ITEMS_PER_BLOCK) return;
    const block = deflateRawSync(this.latest.join('\n'), { level: constants.Z_BEST_SPEED });
    // Copied, because zlib's answer is a view that would keep a far larger buffer.
    this.blocks.push(new Uint8Array(block));
    this.latest = [];
  }

  items(): Item[] {
    const earlier = this.blocks.flatMap((block) => inflateRawSync(block).toString().split('\n'));
    return [...earlier, ...this.latest].map((json) => JSON.parse(json));
  }
}
