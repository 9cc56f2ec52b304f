import { distanceM } from '@/common/distance';
import type { LineGeometry, Position } from '@/common/geometry';
import { LineIndex } from '@/common/lines/LineIndex';
import type { Queryable } from '@/data/database/database';
import type { MapPress } from '@/services/map';
import { featureIdsOf, pressedMarkers } from '@/utils/map/presses';
import { TAP_RADIUS } from '@/utils/map/scene';

/** A finger cannot choose between two things when one is only this many points further off. */
const TOSS_UP_POINTS = 4;

type Candidate = { id: string; distanceM: number };
/** With no `line`, it is an area. */
type Shape = { id: string; line: LineGeometry | null };

/**
 * What a tap means: the nearest marker, else the nearest line, else the areas that it fell in.
 * More than one id comes back where several are as likely, the likeliest first.
 */
export async function pickTapped(
  db: Queryable,
  press: MapPress,
  metresPerPoint: number,
): Promise<{ ids: string[]; isOnAreas: boolean }> {
  const ids = await withoutTracingOrders(db, featureIdsOf(press.hits));
  const markers = nearMarkers(press).filter(({ id }) => ids.includes(id));
  if (markers.length > 0) return { ids: likeliest(markers, metresPerPoint), isOnAreas: false };

  const shapes = await readShapes(db, ids);
  const lines = nearLines(shapes, press.position, TAP_RADIUS * metresPerPoint);
  if (lines.length > 0) return { ids: likeliest(lines, metresPerPoint), isOnAreas: false };

  return { ids: shapes.filter(({ line }) => line === null).map(({ id }) => id), isOnAreas: true };
}

/** An order drawn along a trail gives way to that trail, whose Detail shows the closure too. */
async function withoutTracingOrders(db: Queryable, ids: string[]): Promise<string[]> {
  const orders = await db.all<{ id: string }>(
    `SELECT orders.id FROM closures
     JOIN closures AS orders ON orders.id = closures.properties ->> 'orderId'
     WHERE closures.feature_id IN (SELECT value FROM json_each(?)) AND closures.id != orders.id
       AND closures.ends_ms IS orders.ends_ms AND orders.geometry ->> 'type' NOT LIKE '%Polygon'`,
    [JSON.stringify(ids)],
  );
  return ids.filter((id) => !orders.some((order) => order.id === id));
}

function nearMarkers(press: MapPress): Candidate[] {
  return pressedMarkers(press).map(({ properties, position }) => ({
    id: String(properties.featureId),
    distanceM: distanceM(position, press.position),
  }));
}

function nearLines(shapes: Shape[], position: Position, radiusM: number): Candidate[] {
  const lines = shapes.flatMap(({ id, line }) => (line ? { id, geometry: line } : []));
  return new LineIndex(lines)
    .near(position, radiusM)
    .map((point) => ({ id: point.line.id, distanceM: point.distanceM }));
}

function likeliest(nearestFirst: Candidate[], metresPerPoint: number): string[] {
  const limitM = nearestFirst[0].distanceM + TOSS_UP_POINTS * metresPerPoint;
  const ids = nearestFirst.filter((candidate) => candidate.distanceM <= limitM).map(({ id }) => id);
  return [...new Set(ids)];
}

/** Closure orders first, then the smallest. An area's outline can be huge, and is left unread. */
async function readShapes(db: Queryable, ids: string[]): Promise<Shape[]> {
  const rows = await db.all<{ id: string; line: string | null }>(
    `SELECT tapped.value AS id,
            CASE WHEN shape = 'line' THEN (SELECT geometry FROM feature_details WHERE key = features.key)
                 WHEN shape IS NULL THEN (SELECT geometry FROM closures WHERE feature_id = tapped.value
                                          AND geometry ->> 'type' LIKE '%LineString')
            END AS line
     FROM json_each(?) AS tapped LEFT JOIN features ON features.id = tapped.value
     ORDER BY (east - west) * (north - south) NULLS FIRST`,
    [JSON.stringify(ids)],
  );
  return rows.map(({ id, line }) => ({ id, line: line === null ? null : JSON.parse(line) }));
}
