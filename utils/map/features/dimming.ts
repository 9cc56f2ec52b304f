import { type Expression, isSet } from '@/utils/map/expressions';

/** Faint enough that matches stand out, and strong enough to read and to tap. */
const DIMMED = 0.35;

/** An opacity that drops for a feature which the filter leaves out. */
export function dimmable(opacity = 1): Expression {
  return ['case', isSet('bright'), opacity, opacity * DIMMED];
}

/** Thin letters fade sooner than lines do. */
export const DIMMABLE_TEXT: Expression = ['case', isSet('bright'), 1, 0.6];

/** Draws matches over the rest. */
export const BRIGHT_ON_TOP: Expression = ['get', 'bright'];

/** Lets the labels of matches win where two collide. */
export const BRIGHT_FIRST: Expression = ['case', isSet('bright'), 0, 1];
