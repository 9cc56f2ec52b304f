import { type AnyLayer, type Call, expressionsOf } from './expressionsIn';

const COMPARISONS = ['==', '!=', '<', '<=', '>', '>='];

function isRangeTest(value: unknown) {
  return Array.isArray(value) && (value[0] === '>=' || value[0] === '<=');
}

function labelsOf([, , ...branches]: Call) {
  return branches.slice(0, -1).filter((_, index) => index % 2 === 0);
}

const TRAPS: Record<string, (call: Call) => boolean> = {
  'a match label that is not text': (call) =>
    call[0] === 'match' &&
    labelsOf(call)
      .flat()
      .some((label) => typeof label !== 'string'),
  'an empty list': (call) => JSON.stringify(call).includes('[]'),
  'a null': (call) => call.includes(null),
  'a whole number that a 32-bit float cannot hold': (call) =>
    call.some((arg) => Number.isInteger(arg) && Math.fround(arg as number) !== arg),
  'an "all" of two range tests': ([operator, ...args]) =>
    operator === 'all' && args.length === 2 && args.every(isRangeTest),
  'a comparison in the old style, with no "get"': ([operator, left]) =>
    COMPARISONS.includes(operator) && typeof left === 'string',
};

/** A layer added at run time goes through Android's and iOS's converters, which mangle these. */
export function converterTraps(layer: AnyLayer): string[] {
  const calls = expressionsOf(layer);
  const traps = Object.keys(TRAPS).filter((trap) => calls.some(TRAPS[trap]));
  // Android's wrapper reads it as a list, and crashes on a number.
  if (typeof layer.layout?.['icon-padding'] === 'number') traps.push('a bare icon-padding');
  return traps;
}
