import { lineLengthM } from '@/common/distance';
import { partsOf, type Position } from '@/common/geometry';
import type { LineString } from './leg';
import type { Trail } from './trail';

export type Junction = { position: Position; edges: Edge[] };

/** A way between two junctions, open in both directions. With no trail it is off-trail. */
export type Edge = {
  from: Junction;
  to: Junction;
  trail: Trail | null;
  /** It runs from `from` to `to`. */
  geometry: LineString;
  lengthM: number;
};

export function junctionAt(position: Position): Junction {
  return { position, edges: [] };
}

/** An edge by way of some positions. The junctions are not told of it. */
export function edgeBetween(
  from: Junction,
  to: Junction,
  trail: Trail | null,
  via: Position[] = [],
): Edge {
  const coordinates = [from.position, ...via, to.position];
  return {
    from,
    to,
    trail,
    geometry: { type: 'LineString', coordinates },
    lengthM: lineLengthM(coordinates),
  };
}

export function otherEnd(edge: Edge, junction: Junction): Junction {
  return edge.from === junction ? edge.to : edge.from;
}

/** The feed splits lines where they meet, so each part is an edge and equal ends are one junction. */
export class Graph {
  private readonly junctions = new Map<string, Junction>();

  /** Joins a trail to the graph, and returns its edges. */
  add(trail: Trail): Edge[] {
    return partsOf(trail.geometry).map((part) => {
      const from = this.junction(part[0]);
      const to = this.junction(part[part.length - 1]);
      const edge = edgeBetween(from, to, trail, part.slice(1, -1));
      from.edges.push(edge);
      to.edges.push(edge);
      return edge;
    });
  }

  private junction(position: Position): Junction {
    const key = position.join();
    const junction = this.junctions.get(key) ?? junctionAt(position);
    this.junctions.set(key, junction);
    return junction;
  }
}
