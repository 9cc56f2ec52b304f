import pLimit from 'p-limit';
import { bboxAround, bboxesOverlap } from '@/common/bbox';
import { type Bbox, partsOf, type Position } from '@/common/geometry';
import type { Activity } from '@/common/vocabulary';
import { inBatches } from '@/utils/inBatches';
import { nextTurn } from '@/utils/nextTurn';
import { Wilderness } from './Wilderness';
import { cellsIn, wholeCells } from './cells';
import { Graph, type TrailEdge } from './graph';
import { type EdgePoint, pointsOnEdges } from './pointsOnEdges';
import { costPerMetre, DEAREST_METRE, isBannedInWilderness, mayUse } from './sportRules';
import type { Trail, TrailSource } from './trail';

/** Few enough that parsing them does not hold up the screen. */
const TRAILS_PER_READ = 25;
/** Most reads hold fewer. One with a few very long trails lets the screen draw in between. */
const VERTICES_PER_TURN = 1500;
/** Some 90 MB, or three times all that Central Oregon has. */
const MOST_EDGES = 130_000;

type LoadedTrail = { bbox: Bbox; edges: TrailEdge[] };
type Cell = { trails: LoadedTrail[]; cheapestMetre: number; isWhole: boolean };

/** The lines that a sport may use, around the places where routes were asked for. It knows no regions. */
export class TrailNetwork {
  /** Null for a sport that may enter it. */
  readonly wilderness: Wilderness | null;
  private graph = new Graph();
  private readonly readIds = new Set<string>();
  private readonly cells = new Map<string, Cell>();
  private readonly queue = pLimit(1);

  constructor(
    private readonly source: TrailSource,
    readonly sport: Activity,
    private readonly mostEdges = MOST_EDGES,
  ) {
    this.wilderness = isBannedInWilderness(sport) ? new Wilderness(source) : null;
  }

  /** All use of the network goes through here, one job at a time. Grown too big, it starts afresh. */
  inTurn<Result>(job: () => Promise<Result>): Promise<Result> {
    return this.queue(() => {
      if (this.graph.edgeCount > this.mostEdges) this.forgetTrails();
      return job();
    });
  }

  /** Reads whatever the network still lacks of the box. */
  async load(bbox: Bbox): Promise<void> {
    const cells = this.cellsIn(bbox);
    if (cells.every(({ isWhole }) => isWhole)) return;

    const ids = await this.source.idsIn(wholeCells(bbox));
    const newIds = ids.filter((id) => !this.readIds.has(id));
    for (const batch of inBatches(newIds, TRAILS_PER_READ)) {
      await this.addAll(await this.source.read(batch));
    }
    await this.wilderness?.load(wholeCells(bbox));
    for (const cell of cells) cell.isWhole = true;
  }

  /** The nearest point of each edge that is in reach, nearest first. */
  async pointsNear(from: Position, reachM: number): Promise<EdgePoint[]> {
    const around = bboxAround(from, reachM);
    await this.load(around);
    return [...this.trailsIn(around)]
      .flatMap(({ edges }) => pointsOnEdges(edges, from, reachM))
      .sort((a, b) => a.distanceM - b.distanceM);
  }

  /** No metre in the box costs less. Away from the sport's own trails, that narrows a search a lot. */
  cheapestMetreIn(bbox: Bbox): number {
    return Math.min(...this.cellsIn(bbox).map(({ cheapestMetre }) => cheapestMetre));
  }

  private trailsIn(bbox: Bbox): Set<LoadedTrail> {
    const overlaps = (trail: LoadedTrail): boolean => bboxesOverlap(trail.bbox, bbox);
    return new Set(this.cellsIn(bbox).flatMap(({ trails }) => trails.filter(overlaps)));
  }

  private cellsIn(bbox: Bbox): Cell[] {
    return cellsIn(bbox).map((name) => {
      const cell = this.cells.get(name) ?? {
        trails: [],
        cheapestMetre: DEAREST_METRE,
        isWhole: false,
      };
      this.cells.set(name, cell);
      return cell;
    });
  }

  private async addAll(trails: Trail[]): Promise<void> {
    let verticesThisTurn = 0;
    for (const trail of trails) {
      const vertices = partsOf(trail.geometry).reduce((count, part) => count + part.length, 0);
      verticesThisTurn += vertices;
      if (verticesThisTurn > VERTICES_PER_TURN) {
        await nextTurn();
        verticesThisTurn = vertices;
      }
      this.add(trail);
    }
  }

  private add(trail: Trail): void {
    this.readIds.add(trail.id);
    if (!mayUse(trail, this.sport)) return;
    const metreCost = costPerMetre(trail, this.sport);
    const loaded = { bbox: trail.bbox, edges: this.graph.add(trail, metreCost) };
    for (const cell of this.cellsIn(trail.bbox)) {
      cell.trails.push(loaded);
      cell.cheapestMetre = Math.min(cell.cheapestMetre, metreCost);
    }
  }

  private forgetTrails(): void {
    this.graph = new Graph();
    this.readIds.clear();
    this.cells.clear();
  }
}
