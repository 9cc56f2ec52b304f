import { isSamePlace, MAX_WAYPOINTS, MIN_WAYPOINTS, type Waypoint } from './tour';

export function isFull(waypoints: Waypoint[]): boolean {
  return waypoints.length >= MAX_WAYPOINTS;
}

export function canReturnToStart(waypoints: Waypoint[]): boolean {
  if (waypoints.length < MIN_WAYPOINTS) return false;
  return !isSamePlace(waypoints[0], waypoints[waypoints.length - 1]);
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
