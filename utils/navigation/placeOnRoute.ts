import type { LinePoint } from '@/utils/geometry/MeasuredLine';

/** Less than this back from the furthest point reached is GPS drift, or a dropped glove. */
const TURNED_ROUND_M = 75;
/** How unlikely each metre is beside the route, or back along it, against a metre ahead. */
const BESIDE_WEIGHT = 4;
const BACKWARD_WEIGHT = 2;

export type Place = { alongM: number; furthestM: number };

/**
 * Which of the route's points near a fix the user is at. A loop or an out-and-back passes the same
 * ground twice, so the nearest point will not do: this takes the one that best carries the trip on.
 */
export function placeOnRoute(points: LinePoint[], furthestM: number): Place {
  const onward = points.filter(({ alongM }) => alongM >= furthestM - TURNED_ROUND_M);
  // All lie well behind, so the user has turned round, and the count starts afresh.
  if (onward.length === 0) return placeOnRoute(points, 0);

  function unlikeliness({ alongM, awayM }: LinePoint): number {
    const stepM = alongM - furthestM;
    return awayM * BESIDE_WEIGHT + (stepM >= 0 ? stepM : -stepM * BACKWARD_WEIGHT);
  }

  const [{ alongM }] = onward.sort((a, b) => unlikeliness(a) - unlikeliness(b));
  return { alongM, furthestM: Math.max(alongM, furthestM) };
}
