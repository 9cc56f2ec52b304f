import { GROOMING_TYPES } from '@/common/vocabulary';
import { LIGHT_THEME } from '@/constants/colors/lightTheme';
import { drawLayer, type Look } from '@/test/support/drawLayer';
import { BUSINESSES, DESTINATIONS } from '../features/places';
import { SUMMER_LINES } from '../features/summerLines';
import { WINTER_LINES } from '../features/winterLines';
import type { MapOverlay } from '../overlay';

const PLAIN = {
  bright: 1,
  match: 0,
  seasonal: 0,
  emergency: 0,
  isAccess: 0,
  grooming: 'not_stated',
};

/** The layers that draw a feature, by id, each with its properties worked out. */
function draw(overlay: MapOverlay, properties: object, zoom = 14) {
  const feature = { properties: { ...PLAIN, ...properties } };
  const drawn: Record<string, Look> = {};
  for (const layer of overlay.layers(LIGHT_THEME)) {
    const look = drawLayer(layer, feature, zoom);
    if (look) drawn[layer.id] = look;
  }
  return drawn;
}

describe('a winter trail', () => {
  it('has its sport’s colour', () => {
    const line = draw(WINTER_LINES, { sport: 'snowshoe' })['solid-trails'];

    expect(line['line-color']).toBe(LIGHT_THEME.map.sports.snowshoe);
  });

  it('looks different for each kind of grooming', () => {
    const kinds = [...GROOMING_TYPES, 'not_stated'];
    const looks = kinds.map((grooming) => JSON.stringify(draw(WINTER_LINES, { grooming })));

    expect(new Set(looks).size).toBe(kinds.length);
  });

  it('is dimmed, not hidden, when it does not match', () => {
    expect(draw(WINTER_LINES, { bright: 0 })['solid-trails']['line-opacity']).toBe(0.35);
  });
});

describe('a summer road', () => {
  it('is dashed', () => {
    expect(draw(SUMMER_LINES, { subkind: 'road' })['summer-roads']).toHaveProperty(
      'line-dasharray',
    );
  });

  it('is hatched when out of season', () => {
    expect(draw(SUMMER_LINES, { seasonal: 1 })).toHaveProperty('summer-lines-seasonal-hatch');
  });

  it('has its seasonal badge only close up', () => {
    const badges = 'summer-lines-seasonal-badges';

    expect(draw(SUMMER_LINES, { seasonal: 1 }, 11)).not.toHaveProperty(badges);
    expect(draw(SUMMER_LINES, { seasonal: 1 }, 14)).toHaveProperty(badges);
  });
});

describe('a cluster', () => {
  it('shows how many of its places match', () => {
    const drawn = draw(DESTINATIONS, { point_count: 12, bright: 3 }, 6);

    expect(drawn['destinations-clusters']['text-field']).toBe('3');
  });

  it('wears a badge when it holds an emergency closure', () => {
    const drawn = draw(DESTINATIONS, { point_count: 12, bright: 0, emergency: 1 }, 6);

    expect(drawn).toHaveProperty('destinations-badges');
  });
});

describe('from far out, a business', () => {
  it('is not drawn', () => {
    expect(draw(BUSINESSES, {}, 6)).toEqual({});
  });

  it.each(['match', 'emergency'])('is drawn when its %s flag is set', (flag) => {
    expect(draw(BUSINESSES, { [flag]: 1 }, 6)).toHaveProperty('businesses-markers');
  });
});
