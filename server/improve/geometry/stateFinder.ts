import type { StateOutline } from '@/common/about';
import type { Position } from '@/common/geometry';
import type { State } from '@/common/vocabulary';
import { AreaIndex } from './AreaIndex';

/** The state that holds a position, or null outside all three. */
export type StateAt = (position: Position) => State | null;

export function stateFinder(states: StateOutline[]): StateAt {
  const index = new AreaIndex(states.map(({ state, outline }) => ({ state, geometry: outline })));
  return (position) => index.holding(position).at(0)?.state ?? null;
}
