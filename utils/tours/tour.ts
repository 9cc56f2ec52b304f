import { z } from 'zod';
import type { Position } from '@/common/geometry';
import type { Activity } from '@/common/vocabulary';
import type { Leg, LineString } from '@/utils/routing/leg';

export const MIN_WAYPOINTS = 2;
export const MAX_WAYPOINTS = 50;
export const MAX_NAME_LENGTH = 60;

export const waypointSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  /** The place at which it was put, if any. */
  name: z.string().optional(),
});
export type Waypoint = z.infer<typeof waypointSchema>;

/** What the user chooses. */
export type Plan = { sport: Activity; waypoints: Waypoint[] };

/** What the router makes of a plan. */
export type Route = {
  legs: Leg[];
  /** The legs, joined. */
  geometry: LineString;
  distanceM: number;
  /** At even steps from start to end. Null, like `climbM`, when the terrain is not on the phone. */
  heightsM: number[] | null;
  climbM: number | null;
};

/** A tour holds all that showing and following it takes, so it outlasts its region's data. */
export type Tour = Plan &
  Route & { id: string; name: string; createdAt: string; updatedAt: string };

export function waypointAt([lon, lat]: Position, name?: string): Waypoint {
  return { lat, lon, name };
}

export function positionOf({ lat, lon }: Waypoint): Position {
  return [lon, lat];
}

export function waypointName({ name }: Waypoint, index: number): string {
  return name ?? `Waypoint ${index + 1}`;
}

export function isSamePlace(first: Waypoint, second: Waypoint): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

/** Counts an emoji as one character, as SQLite does, and leaves out the spaces around the name. */
export function nameLength(name: string): number {
  return [...name.trim()].length;
}

/** What is wrong with a tour's name, in words for the user, or null. */
export function nameProblem(name: string): string | null {
  if (nameLength(name) === 0) return 'Give the tour a name.';
  if (nameLength(name) > MAX_NAME_LENGTH) return `Use ${MAX_NAME_LENGTH} characters or fewer.`;
  return null;
}
