import { bboxOf } from '@/common/bbox';
import type { Bbox } from '@/common/geometry';
import { lineOf } from '@/common/lines/parts';
import { Boundary } from './Boundary';
import { type Edge, lineOfEdge } from './graph';
import type { TrailSource } from './trail';

/** The Wilderness around the places where routes were asked for. */
export class Wilderness {
  private readonly loadedIds: string[] = [];
  private readonly boundaries: Boundary[] = [];

  constructor(private readonly source: TrailSource) {}

  async load(bbox: Bbox): Promise<void> {
    for (const { id, geometry } of await this.source.wildernessIn(bbox, this.loadedIds)) {
      this.loadedIds.push(id);
      this.boundaries.push(new Boundary(geometry));
    }
  }

  /** The step from a waypoint to its trail does not count, since no way round can avoid it. */
  isEnteredBy(edge: Edge): boolean {
    if (edge.way === null || edge.way.isKnownOutsideWilderness) return false;
    const line = lineOfEdge(edge);
    const bbox = bboxOf(lineOf([line]));
    return this.boundaries.some((boundary) => boundary.holdsPartOf(line, bbox));
  }
}
