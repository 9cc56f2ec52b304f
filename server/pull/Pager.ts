/** A layer that sends this many empty pages in a row is never going to end. */
const MOST_EMPTY_PAGES = 200;

/**
 * Keeps the place in an ArcGIS layer. It counts rows, as the services document. Some layers ignore
 * the count and send a page again: it then asks for the rows after the last id it has.
 */
export class Pager {
  offset = 0;
  afterId: number | null = null;
  private lastId = -Infinity;
  private emptyPages = 0;

  constructor(public pageSize: number) {}

  /** Rows come in the order of their ids. */
  isNew(id: number): boolean {
    return id > this.lastId;
  }

  /** By enough that the tries left bring even the largest page down to a single row. */
  shrinkPages(): void {
    this.pageSize = Math.ceil(this.pageSize / 4);
  }

  movePast(ids: number[]): void {
    if (ids.length === 0) return this.movePastEmptyPage();

    const isRepeat = !ids.some((id) => this.isNew(id));
    const goesById = this.afterId !== null;
    if (isRepeat && goesById) throw new Error('the layer keeps sending the same page');

    this.emptyPages = 0;
    this.lastId = Math.max(this.lastId, ...ids);
    if (isRepeat || goesById) {
      this.afterId = this.lastId;
      this.offset = 0;
    } else {
      this.offset += ids.length;
    }
  }

  /** A server may cut the page first and drop the rows outside our rectangle afterwards. */
  private movePastEmptyPage(): void {
    this.emptyPages++;
    if (this.emptyPages > MOST_EMPTY_PAGES) throw new Error('the layer keeps sending empty pages');
    this.offset += this.pageSize;
  }
}
