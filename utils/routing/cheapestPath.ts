import TinyQueue from 'tinyqueue';
import { nextTurn } from '@/utils/nextTurn';
import { type Edge, type Junction, otherEnd } from './graph';

/** A long search lets the screen draw after this many junctions. */
const VISITS_PER_TURN = 2500;

type PathQuestion = {
  start: Junction;
  goal: Junction;
  edgesAt(junction: Junction): Edge[];
  /** Never negative, and `Infinity` for an edge that may not be taken. */
  costOf(edge: Edge): number;
  /** A guess at the cost on to the goal. It must never be too high. */
  leastCostFrom(junction: Junction): number;
};

/** An edge, taken from one of its ends. */
export type Step = { edge: Edge; from: Junction };

/** The cheapest way found so far to a junction. */
type Arrival = {
  junction: Junction;
  edges: Edge[];
  cost: number;
  /** No way through here to the goal can cost less. */
  leastTotal: number;
  by: { edge: Edge; before: Arrival } | null;
};

/** An A* search. Null when nothing joins the start to the goal. */
export async function cheapestPath(question: PathQuestion): Promise<Step[] | null> {
  const { start, goal, edgesAt, costOf, leastCostFrom } = question;
  const first: Arrival = {
    junction: start,
    edges: edgesAt(start),
    cost: 0,
    leastTotal: 0,
    by: null,
  };
  const best = new Map([[start, first]]);
  const queue = new TinyQueue([first], (a, b) => a.leastTotal - b.leastTotal);

  function goOnFrom(before: Arrival): void {
    for (const edge of before.edges) {
      if (edge === before.by?.edge) continue;
      const junction = otherEnd(edge, before.junction);
      const cost = before.cost + costOf(edge);
      const isCheaper = cost < (best.get(junction)?.cost ?? Infinity);
      if (!isCheaper) continue;

      const edges = edgesAt(junction);
      // Forest roads are full of dead ends, which are not worth a place in the queue.
      if (edges.length < 2 && junction !== goal) continue;

      const leastTotal = cost + leastCostFrom(junction);
      const arrival = { junction, edges, cost, leastTotal, by: { edge, before } };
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
