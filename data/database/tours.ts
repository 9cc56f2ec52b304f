import { joinLegs } from '@/utils/routing/leg';
import type { Route, Tour } from '@/utils/tours/tour';
import type { Queryable } from './database';

type JsonField = 'waypoints' | 'legs' | 'heightsM';
type TourRow = Omit<Tour, JsonField | 'geometry'> & Record<JsonField, string>;

const SELECT_TOURS = `
  SELECT id, name, sport, waypoints, legs, heights_m AS heightsM, distance_m AS distanceM,
    climb_m AS climbM, created_at AS createdAt, updated_at AS updatedAt
  FROM tours`;

function toTour(row: TourRow): Tour {
  const legs = JSON.parse(row.legs);
  const waypoints = JSON.parse(row.waypoints);
  return { ...row, waypoints, legs, geometry: joinLegs(legs), heightsM: JSON.parse(row.heightsM) };
}

export async function toursNewestFirst(db: Queryable): Promise<Tour[]> {
  const rows = await db.all<TourRow>(`${SELECT_TOURS} ORDER BY created_at DESC, id`);
  return rows.map(toTour);
}

export async function toursWithoutClimb(db: Queryable): Promise<Tour[]> {
  const rows = await db.all<TourRow>(`${SELECT_TOURS} WHERE climb_m IS NULL`);
  return rows.map(toTour);
}

export async function tourById(db: Queryable, id: string | null): Promise<Tour | null> {
  const row = await db.first<TourRow>(`${SELECT_TOURS} WHERE id = ?`, [id]);
  return row && toTour(row);
}

export function writeTour(db: Queryable, tour: Tour): Promise<void> {
  return db.run(
    `INSERT OR REPLACE INTO tours
       (id, name, sport, waypoints, legs, heights_m, distance_m, climb_m, created_at, updated_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      tour.id,
      tour.name,
      tour.sport,
      JSON.stringify(tour.waypoints),
      JSON.stringify(tour.legs),
      JSON.stringify(tour.heightsM),
      tour.distanceM,
      tour.climbM,
      tour.createdAt,
      tour.updatedAt,
    ],
  );
}

export function renameTour(db: Queryable, id: string, name: string, now: Date): Promise<void> {
  return db.run('UPDATE tours SET name = ?, updated_at = ? WHERE id = ?', [
    name,
    now.toISOString(),
    id,
  ]);
}

export function writeTourClimb(
  db: Queryable,
  id: string,
  { heightsM, climbM }: Route,
): Promise<void> {
  return db.run('UPDATE tours SET heights_m = ?, climb_m = ? WHERE id = ?', [
    JSON.stringify(heightsM),
    climbM,
    id,
  ]);
}

export function deleteTour(db: Queryable, id: string): Promise<void> {
  return db.run('DELETE FROM tours WHERE id = ?', [id]);
}
