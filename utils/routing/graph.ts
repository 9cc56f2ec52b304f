import { partsOf, type Position } from '@/common/geometry';
import { STEPS_PER_DEGREE } from '@/common/lines/roundPosition';
import { Vertices } from './Vertices';
import type { Arrival } from './cheapestPath';
import { isKnownOutsideWilderness } from './sportRules';
import type { Trail } from './trail';

/** What the graph keeps of a trail or a road. */
export type Way = Pick<Trail, 'id' | 'name'> & {
  costPerMetre: number;
  isKnownOutsideWilderness: boolean;
  vertices: Vertices;
};

export type Junction = {
  lon: number;
  lat: number;
  edges: Edge[];
  /** The search's note, null between searches. With no JIT, a Map of them is far slower. */
  arrival: Arrival | null;
};

/** It joins two junctions, and is open in both directions. With no way it is off-trail. */
export type Edge = {
  from: Junction;
  to: Junction;
  way: Way | null;
  /** The slice of the way's vertices that lies between `from` and `to`. */
  viaStart: number;
  viaEnd: number;
  lengthM: number;
  cost: number;
};

export type TrailEdge = Edge & { way: Way };

export function junctionAt(position: Position): Junction {
  return { lon: position[0], lat: position[1], edges: [], arrival: null };
}

/** It runs from `from` to `to`. */
export function lineOfEdge({ from, to, way, viaStart, viaEnd }: Edge): Position[] {
  const line = way?.vertices.slice(viaStart, viaEnd) ?? [];
  line.unshift([from.lon, from.lat]);
  line.push([to.lon, to.lat]);
  return line;
}

export function connect(edge: Edge): void {
  // `push` would leave room at each junction for a dozen edges more.
  edge.from.edges = edge.from.edges.concat([edge]);
  edge.to.edges = edge.to.edges.concat([edge]);
}

export function disconnect(edge: Edge): void {
  edge.from.edges = edge.from.edges.filter((other) => other !== edge);
  edge.to.edges = edge.to.edges.filter((other) => other !== edge);
}

/** The feed splits lines where they meet, so each part is an edge and equal ends are one junction. */
export class Graph {
  edgeCount = 0;
  private readonly junctions = new Map<number, Junction>();

  /** Joins a trail to the graph, and returns its edges. */
  add(trail: Trail, costPerMetre: number): TrailEdge[] {
    const parts = partsOf(trail.geometry);
    const way: Way = {
      id: trail.id,
      name: trail.name,
      costPerMetre,
      isKnownOutsideWilderness: isKnownOutsideWilderness(trail),
      vertices: new Vertices(parts),
    };
    this.edgeCount += parts.length;

    let lastVertex = -1;
    return parts.map((part) => {
      const firstVertex = lastVertex + 1;
      lastVertex += part.length;
      const lengthM = way.vertices.alongM(lastVertex);
      const edge = {
        from: this.junction(part[0]),
        to: this.junction(part[part.length - 1]),
        way,
        viaStart: firstVertex + 1,
        viaEnd: lastVertex,
        lengthM,
        cost: lengthM * costPerMetre,
      };
      connect(edge);
      return edge;
    });
  }

  private junction(position: Position): Junction {
    const key = numberOf(position);
    const junction = this.junctions.get(key) ?? junctionAt(position);
    this.junctions.set(key, junction);
    return junction;
  }
}

/** Numbers every position that the feed can hold, column by column. */
function numberOf(position: Position): number {
  const column = Math.round(position[0] * STEPS_PER_DEGREE);
  const row = Math.round(position[1] * STEPS_PER_DEGREE);
  return column * 180 * STEPS_PER_DEGREE + row;
}
