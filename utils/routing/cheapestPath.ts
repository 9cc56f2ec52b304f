import { nextTurn } from '@/utils/nextTurn';
import type { Edge, Junction } from './graph';

/** A long search lets the screen draw after this many junctions. Testing edges for obstacles is slow. */
const VISITS_PER_TURN = { plain: 2000, withObstacles: 400 };
/** About a short edge's cost. Wider bands visit more junctions twice, and narrower ones stand empty. */
const BAND_COST = 200;

type PathQuestion = {
  start: Junction;
  goal: Junction;
  /** A guess at the cost on to the goal, never too high. It is `Infinity` where the search must not go. */
  leastCostFrom(junction: Junction): number;
  isBarred?(edge: Edge): boolean;
};

/** An edge, taken from one of its ends. */
export type Step = { edge: Edge; from: Junction };

/** The cheapest way found so far to a junction. At the start there is no edge, and none before. */
export type Arrival = {
  junction: Junction;
  cost: number;
  edge: Edge | null;
  before: Arrival | null;
};

/**
 * An A* search. Null when nothing joins the start to the goal.
 *
 * Arrivals wait in bands, by the least that a way through them can cost: with no JIT, a heap takes
 * longer than all the rest. A band is not sorted, so a junction is visited again if a cheaper way
 * to it turns up. The search makes notes on the junctions, so a graph takes only one at a time.
 */
export async function cheapestPath(question: PathQuestion): Promise<Step[] | null> {
  const { start, goal, leastCostFrom, isBarred } = question;
  start.arrival = { junction: start, cost: 0, edge: null, before: null };
  const reached = [start];
  const bands = [[start.arrival]];
  let band = 0;
  const visitsPerTurn = isBarred ? VISITS_PER_TURN.withObstacles : VISITS_PER_TURN.plain;

  function goOnFrom(before: Arrival): void {
    const { edges } = before.junction;
    // Most of a leg's time goes here, and with no JIT `for…of` is slow.
    for (let index = 0; index < edges.length; index++) {
      const edge = edges[index];
      if (edge === before.edge) continue;
      const junction = edge.from === before.junction ? edge.to : edge.from;
      // Forest roads are full of dead ends, which are not worth a place in the queue.
      if (junction.edges.length < 2 && junction !== goal) continue;

      const cost = before.cost + edge.cost;
      if (junction.arrival !== null && junction.arrival.cost <= cost) continue;
      const leastTotal = cost + leastCostFrom(junction);
      if (leastTotal === Infinity || isBarred?.(edge)) continue;

      if (junction.arrival === null) reached.push(junction);
      junction.arrival = { junction, cost, edge, before };
      const itsBand = Math.max(Math.floor(leastTotal / BAND_COST), band);
      (bands[itsBand] ??= []).push(junction.arrival);
    }
  }

  const mayFindCheaper = (): boolean =>
    band < bands.length && band * BAND_COST < (goal.arrival?.cost ?? Infinity);

  try {
    for (let visits = 0; mayFindCheaper(); band++) {
      // The band grows while it is gone through.
      for (const arrival of bands[band] ?? []) {
        if (arrival.junction.arrival === arrival) goOnFrom(arrival);
        if (++visits % visitsPerTurn === 0) await nextTurn();
      }
    }
    return goal.arrival && stepsTo(goal.arrival);
  } finally {
    for (const junction of reached) junction.arrival = null;
  }
}

function stepsTo(last: Arrival): Step[] {
  const steps: Step[] = [];
  for (let arrival = last; arrival.edge && arrival.before; arrival = arrival.before) {
    steps.push({ edge: arrival.edge, from: arrival.before.junction });
  }
  return steps.reverse();
}
