import pLimit from 'p-limit';
import { bboxAround, bboxesOverlap } from '@/common/bbox';
import type { Bbox, Position } from '@/common/geometry';
import { LineIndex } from '@/common/lines/LineIndex';
import type { Activity } from '@/common/vocabulary';
import { inBatches } from '@/utils/inBatches';
import { cellsIn, wholeCells } from './cells';
import { type Edge, Graph } from './graph';
import { mayUse } from './sportRules';
import type { Trail, TrailSource } from './trail';

/** Few enough that joining them to the graph does not hold up the screen. */
const TRAILS_PER_READ = 25;

/** A point on an edge, on the segment that starts at vertex `index`. */
export type EdgePoint = { edge: Edge; index: number; position: Position; distanceM: number };

/** A trail is indexed only when a waypoint first comes near it, which few ever do. */
type LoadedTrail = { trail: Trail; edges: Edge[]; index?: LineIndex<Edge> };

/** The trails and roads around the places where routes have been asked for. It knows no regions. */
export class TrailNetwork {
  private readonly graph = new Graph();
  private readonly loadedIds = new Set<string>();
  private readonly loadedCells = new Set<string>();
  private readonly trailsByCell = new Map<string, LoadedTrail[]>();
  private readonly inTurn = pLimit(1);

  constructor(private readonly source: TrailSource) {}

  /** Reads whatever trails in the box the network still lacks. */
  async load(bbox: Bbox): Promise<void> {
    const cells = cellsIn(bbox);
    if (cells.every((cell) => this.loadedCells.has(cell))) return;
    await this.inTurn(() => this.addTrailsIn(wholeCells(bbox)));
    for (const cell of cells) this.loadedCells.add(cell);
  }

  /** The nearest point of each loaded edge that is in reach and open to the sport, nearest first. */
  pointsNear(position: Position, reachM: number, sport: Activity): EdgePoint[] {
    const points: EdgePoint[] = [];
    for (const loaded of this.trailsIn(bboxAround(position, reachM))) {
      if (!mayUse(loaded.trail, sport)) continue;
      loaded.index ??= new LineIndex(loaded.edges);
      for (const point of loaded.index.near(position, reachM)) {
        points.push({ ...point, edge: point.line });
      }
    }
    return points.sort((a, b) => a.distanceM - b.distanceM);
  }

  private trailsIn(bbox: Bbox): Set<LoadedTrail> {
    const inCells = cellsIn(bbox).flatMap((cell) => this.trailsByCell.get(cell) ?? []);
    return new Set(inCells.filter(({ trail }) => bboxesOverlap(trail.bbox, bbox)));
  }

  private async addTrailsIn(bbox: Bbox): Promise<void> {
    const ids = await this.source.idsIn(bbox);
    const newIds = ids.filter((id) => !this.loadedIds.has(id));
    for (const batch of inBatches(newIds, TRAILS_PER_READ)) {
      for (const trail of await this.source.read(batch)) this.add(trail);
    }
  }

  private add(trail: Trail): void {
    const loaded = { trail, edges: this.graph.add(trail) };
    this.loadedIds.add(trail.id);
    for (const cell of cellsIn(trail.bbox)) {
      const inCell = this.trailsByCell.get(cell) ?? [];
      inCell.push(loaded);
      this.trailsByCell.set(cell, inCell);
    }
  }
}
