import { isSamePlace, MAX_WAYPOINTS, type Waypoint } from './tour';

export function isFull(waypoints: Waypoint[]): boolean {
  return waypoints.length >= MAX_WAYPOINTS;
}

/** A tour can come back to any of its waypoints but the one where it already ends. */
export function canReturnTo(waypoints: Waypoint[], index: number): boolean {
  const last = waypoints.at(-1);
  return last !== undefined && !isSamePlace(waypoints[index], last);
}

export function withInserted(waypoints: Waypoint[], index: number, added: Waypoint): Waypoint[] {
  return [...waypoints.slice(0, index), added, ...waypoints.slice(index)];
}

export function withReplaced(waypoints: Waypoint[], index: number, moved: Waypoint): Waypoint[] {
  return waypoints.map((waypoint, each) => (each === index ? moved : waypoint));
}

export function withRemoved(waypoints: Waypoint[], index: number): Waypoint[] {
  return waypoints.filter((_, each) => each !== index);
}

export function withReordered(waypoints: Waypoint[], from: number, to: number): Waypoint[] {
  return withInserted(withRemoved(waypoints, from), to, waypoints[from]);
}

/** Two waypoints in a row at one place would make a leg that goes nowhere. */
export function withoutRepeats(waypoints: Waypoint[]): Waypoint[] {
  return waypoints.filter(
    (waypoint, index) => index === 0 || !isSamePlace(waypoint, waypoints[index - 1]),
  );
}
