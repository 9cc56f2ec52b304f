import type { TrailNetwork } from './TrailNetwork';
import type { Step } from './cheapestPath';
import { findSteps, type Search } from './findSteps';
import type { Edge, Way } from './graph';
import type { LegEnd } from './legEnds';

/** Trails this much further than the nearest still count as being at the waypoint. */
const AT_WAYPOINT_M = 30;
/** A way round is reasonable up to twice as long as the way through, and this much more. */
const DETOUR_FACTOR = 2;
const DETOUR_ALLOWANCE_M = 3000;

type Detour = { through: Step[]; search: Search; closedIds: ReadonlySet<string> };

/** A reasonable way round closed trails and forbidden Wilderness, or else the way through. */
export async function roundObstacles(
  network: TrailNetwork,
  { through, search, closedIds }: Detour,
): Promise<Step[]> {
  const [start, goal] = [atWaypoint(search.start), atWaypoint(search.goal)];
  const isClosedWay = (way: Way | null): boolean => way !== null && closedIds.has(way.id);
  // An end with only closed trails at it must use them. Other closures can still be avoided.
  const unavoidable = [start, goal]
    .map(waysAt)
    .filter((ways) => ways.every(isClosedWay))
    .flat();

  const isClosed = ({ way }: Edge): boolean => isClosedWay(way) && !unavoidable.includes(way);
  const isWild = (edge: Edge): boolean => network.wilderness?.isEnteredBy(edge) ?? false;
  const isEither = (edge: Edge): boolean => isClosed(edge) || isWild(edge);

  const met = [isClosed, isWild].filter((isMet) => through.some(({ edge }) => isMet(edge)));
  if (met.length === 0) return through;

  const longestM = lengthM(through) * DETOUR_FACTOR + DETOUR_ALLOWANCE_M;
  // A way that meets both is the better for missing one. Trading one for the other gains nothing.
  for (const isBarred of met.length > 1 ? [isEither, ...met] : [isEither]) {
    const detour = await findSteps(network, { ...search, start, goal, isBarred });
    if (detour !== null && lengthM(detour) <= longestM) return detour;
  }
  return through;
}

/** Someone who puts a waypoint on a closed trail is warned, not led to it through the woods. */
function atWaypoint({ junction, entries }: LegEnd): LegEnd {
  const furthestM = entries[0].distanceM + AT_WAYPOINT_M;
  return { junction, entries: entries.filter((entry) => entry.distanceM <= furthestM) };
}

function waysAt({ entries }: LegEnd): (Way | null)[] {
  return entries.map(({ edge }) => edge.way);
}

function lengthM(steps: Step[]): number {
  return steps.reduce((total, { edge }) => total + edge.lengthM, 0);
}
