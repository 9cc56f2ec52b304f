import type { Position } from '@/common/geometry';
import type { Step } from './cheapestPath';
import type { Leg } from './leg';

/** A shorter step, as from a waypoint to the trail beside it, counts with the stretch that it joins. */
const SHORTEST_STRETCH_M = 10;

/** Joins the steps along each trail into one stretch. */
export function stepsToLeg(steps: Step[]): Leg {
  const isStretch = ({ edge }: Step): boolean => edge.lengthM >= SHORTEST_STRETCH_M;
  const leg: Leg = [];
  let trail = steps.find(isStretch)?.edge.trail ?? null;
  for (const step of steps) {
    if (step.edge.lengthM === 0) continue;
    if (isStretch(step)) trail = step.edge.trail;
    const last = leg.at(-1);
    if (last && last.trail?.id === trail?.id) last.line.push(...lineOfStep(step).slice(1));
    else leg.push({ trail: trail && { id: trail.id, name: trail.name }, line: lineOfStep(step) });
  }
  return leg;
}

function lineOfStep({ edge, from }: Step): Position[] {
  const line = [...edge.geometry.coordinates];
  return edge.from === from ? line : line.reverse();
}
