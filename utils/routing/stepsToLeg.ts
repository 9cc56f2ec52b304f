import type { Position } from '@/common/geometry';
import type { Step } from './cheapestPath';
import { lineOfEdge, type Way } from './graph';
import type { Leg, Stretch } from './leg';

/** A shorter step, as from a waypoint to the trail beside it, counts with the stretch that it joins. */
const SHORTEST_STRETCH_M = 10;

/** Joins the steps along each trail into one stretch. */
export function stepsToLeg(steps: Step[]): Leg {
  const isStretch = ({ edge }: Step): boolean => edge.lengthM >= SHORTEST_STRETCH_M;
  const leg: Leg = [];
  let way = steps.find(isStretch)?.edge.way ?? null;
  for (const step of steps) {
    if (step.edge.lengthM === 0) continue;
    if (isStretch(step)) way = step.edge.way;
    const last = leg.at(-1);
    if (last && last.trail?.id === way?.id) last.line.push(...lineOfStep(step).slice(1));
    else leg.push({ trail: way && trailOf(way), line: lineOfStep(step) });
  }
  return leg;
}

function trailOf({ id, name, isKnownOutsideWilderness }: Way): Stretch['trail'] {
  return { id, name, isKnownOutsideWilderness };
}

function lineOfStep({ edge, from }: Step): Position[] {
  const line = lineOfEdge(edge);
  return edge.from === from ? line : line.reverse();
}
