import { bboxAround } from '@/common/bbox';
import { distanceM, lonScaleAt, METRES_PER_DEGREE } from '@/common/distance';
import type { Bbox, Position } from '@/common/geometry';
import { nearestOnSegment } from '@/common/lines/segments';
import type { TrailEdge } from './graph';

/** The point of an edge that is nearest to the position asked about, `distanceM` away. */
export type EdgePoint = {
  edge: TrailEdge;
  position: Position;
  distanceM: number;
  /** From the edge's start. */
  alongM: number;
  /** Which of its way's vertices comes after the point. */
  nextVertex: number;
};

/** The nearest point of each edge that is in reach. */
export function pointsOnEdges(edges: TrailEdge[], from: Position, reachM: number): EdgePoint[] {
  const [lon, lat] = from;
  const metresPerDegreeOfLon = METRES_PER_DEGREE * lonScaleAt(from);
  // No point of an edge is further from its start than the edge is long.
  const mayBeInReach = (edge: TrailEdge): boolean =>
    Math.abs(edge.from.lat - lat) * METRES_PER_DEGREE <= edge.lengthM + reachM &&
    Math.abs(edge.from.lon - lon) * metresPerDegreeOfLon <= edge.lengthM + reachM;

  const around = bboxAround(from, reachM);
  return edges
    .filter(mayBeInReach)
    .flatMap((edge) => nearestOnEdge(edge, from, around) ?? [])
    .filter((point) => point.distanceM <= reachM);
}

function nearestOnEdge(edge: TrailEdge, from: Position, around: Bbox): EdgePoint | null {
  const { vertices } = edge.way;
  const points = vertices.segmentsIn(around, edge.viaStart - 1, edge.viaEnd).map((vertex) => {
    const part = vertices.slice(vertex, vertex + 2);
    return { vertex, part, point: nearestOnSegment({ part, index: 0 }, from) };
  });
  if (points.length === 0) return null;

  const [{ vertex, part, point }] = points.sort((a, b) => a.point.distanceM - b.point.distanceM);
  const alongM = vertices.alongM(vertex) + distanceM(part[0], point.position);
  return {
    edge,
    position: point.position,
    distanceM: point.distanceM,
    alongM: Math.min(alongM, edge.lengthM),
    nextVertex: vertex + 1,
  };
}
