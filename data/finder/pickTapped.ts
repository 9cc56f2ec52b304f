import { distanceM } from '@/common/distance';
import type { LineGeometry } from '@/common/geometry';
import { LineIndex } from '@/common/lines/LineIndex';
import type { Queryable } from '@/data/database/database';
import type { MapPress } from '@/services/map';
import { featureIdsOf } from '@/utils/map/presses';
import { TAP_RADIUS } from '@/utils/map/scene';

/** A finger cannot choose between two things when one is only this many points further off. */
const TOSS_UP_POINTS = 4;

type Candidate = { id: string; distanceM: number };

/**
 * What a tap means: the nearest marker, else the nearest line, else the areas that it fell in.
 * More than one id comes back where several are as likely, the likeliest first.
 */
export async function pickTapped(
  db: Queryable,
  press: MapPress,
  metresPerPoint: number,
): Promise<{ ids: string[]; isOnAreas: boolean }> {
  const markers = tappedMarkers(press);
  if (markers.length > 0) return { ids: likeliest(markers, metresPerPoint), isOnAreas: false };

  const shapes = await readShapes(db, featureIdsOf(press.hits));
  const index = new LineIndex(
    shapes.flatMap(({ id, line }) => (line ? { id, geometry: line } : [])),
  );
  const lines = index
    .near(press.position, TAP_RADIUS * metresPerPoint)
    .map((point) => ({ id: point.line.id, distanceM: point.distanceM }));
  if (lines.length > 0) return { ids: likeliest(lines, metresPerPoint), isOnAreas: false };

  return { ids: shapes.filter(({ line }) => line === null).map(({ id }) => id), isOnAreas: true };
}

function tappedMarkers(press: MapPress): Candidate[] {
  return press.hits.flatMap(({ position, properties: { featureId } }) =>
    position && typeof featureId === 'string'
      ? { id: featureId, distanceM: distanceM(press.position, position) }
      : [],
  );
}

function likeliest(candidates: Candidate[], metresPerPoint: number): string[] {
  const nearestFirst = [...candidates].sort((a, b) => a.distanceM - b.distanceM);
  const limitM = nearestFirst[0].distanceM + TOSS_UP_POINTS * metresPerPoint;
  const ids = nearestFirst.filter((candidate) => candidate.distanceM <= limitM).map(({ id }) => id);
  return [...new Set(ids)];
}

/** Closure orders first, then the smallest. An area's outline can be huge, and is left unread. */
async function readShapes(
  db: Queryable,
  ids: string[],
): Promise<{ id: string; line: LineGeometry | null }[]> {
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
