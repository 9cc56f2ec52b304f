import TinyQueue from 'tinyqueue';
import { distanceM } from '@/common/distance';
import { nextTurn } from '@/utils/nextTurn';
import { type Edge, type Junction, otherEnd } from './graph';

/** A long search lets the screen draw after this many junctions. */
const VISITS_PER_TURN = 1000;

export type PathQuestion = {
  start: Junction;
  goal: Junction;
  edgesAt(junction: Junction): Edge[];
  /** At least the edge's length, and `Infinity` for one that may not be taken. */
  costOf(edge: Edge): number;
};

/** An edge, taken from one of its ends. */
export type Step = { edge: Edge; from: Junction };

/** The cheapest way found so far to a junction. */
type Arrival = {
  junction: Junction;
  cost: number;
  /** The cost, and the straight line on to the goal: no way through here can cost less. */
  leastTotal: number;
  by: { edge: Edge; before: Arrival } | null;
};

/** An A* search. Null when nothing joins the start to the goal. */
export async function cheapestPath({
  start,
  goal,
  edgesAt,
  costOf,
}: PathQuestion): Promise<Step[] | null> {
  const first: Arrival = { junction: start, cost: 0, leastTotal: 0, by: null };
  const best = new Map([[start, first]]);
  const queue = new TinyQueue([first], (a, b) => a.leastTotal - b.leastTotal);

  function goOnFrom(before: Arrival): void {
    for (const edge of edgesAt(before.junction)) {
      const junction = otherEnd(edge, before.junction);
      const cost = before.cost + costOf(edge);
      if (cost >= (best.get(junction)?.cost ?? Infinity)) continue;
      const leastTotal = cost + distanceM(junction.position, goal.position);
      const arrival = { junction, cost, leastTotal, by: { edge, before } };
      best.set(junction, arrival);
      queue.push(arrival);
    }
  }

  for (let visits = 1; ; visits++) {
    const arrival = queue.pop();
    if (arrival === undefined) return null;
    if (arrival.junction === goal) return stepsTo(arrival);
    if (best.get(arrival.junction) === arrival) goOnFrom(arrival);
    if (visits % VISITS_PER_TURN === 0) await nextTurn();
  }
}

function stepsTo(last: Arrival): Step[] {
  const steps: Step[] = [];
  for (let arrival = last; arrival.by !== null; arrival = arrival.by.before) {
    steps.push({ edge: arrival.by.edge, from: arrival.by.before.junction });
  }
  return steps.reverse();
}
