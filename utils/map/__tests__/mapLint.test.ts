import { dependencies } from '@/package.json';
import { converterTraps } from '@/test/support/mapLint/converterTraps';
import { PINNED, unsupportedParts } from '@/test/support/mapLint/unsupportedParts';

const aLine = (parts: object) => ({ id: 'line', type: 'line', ...parts });

describe('the check of layers against the phone', () => {
  it('is written for the version of MapLibre that the app pins', () => {
    expect(dependencies['@maplibre/maplibre-react-native']).toBe(PINNED.wrapper);
  });

  it('refuses a property that only browsers have', () => {
    const layer = { id: 'icons', type: 'symbol', layout: { 'icon-overlap': 'always' } };

    expect(unsupportedParts(layer)).toEqual(['icon-overlap']);
  });

  it('refuses dashes that depend on the data', () => {
    const layer = aLine({ paint: { 'line-dasharray': ['get', 'dashes'] } });

    expect(unsupportedParts(layer)).toEqual(['data-driven line-dasharray']);
  });

  it('refuses an operator from a later release', () => {
    const layer = aLine({ paint: { 'line-width': ['*', 2, ['global-state', 'width']] } });

    expect(unsupportedParts(layer)).toEqual(['global-state']);
  });

  it('refuses an icon-padding that is not a list', () => {
    const layer = { id: 'icons', type: 'symbol', layout: { 'icon-padding': 4 } };

    expect(converterTraps(layer)).toEqual(['a bare icon-padding']);
  });

  it.each([
    ['a match label that is not text', ['match', ['get', 'rank'], [1, 2], true, false]],
    ['an empty list', ['in', ['get', 'id'], ['literal', []]]],
    ['a null', ['==', ['get', 'pass'], null]],
    ['a whole number that a 32-bit float cannot hold', ['>', ['get', 'ends'], 1_799_999_999_999]],
    ['an "all" of two range tests', ['all', ['>=', ['get', 'a'], 1], ['<=', ['get', 'b'], 2]]],
    ['a comparison in the old style, with no "get"', ['==', 'kind', 'trail']],
  ])('refuses %s', (trap, filter) => {
    expect(converterTraps(aLine({ filter }))).toEqual([trap]);
  });
});
