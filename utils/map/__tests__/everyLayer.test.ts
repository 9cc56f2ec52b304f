import { readdirSync } from 'node:fs';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import sprite from '@/assets/map/sprite.json';
import sharpSprite from '@/assets/map/sprite@2x.json';
import { groupBy } from '@/common/groupBy';
import { DARK_THEME } from '@/constants/colors/darkTheme';
import { LIGHT_THEME } from '@/constants/colors/lightTheme';
import { FEATURE_SOURCES } from '@/data/map/featureSources';
import { MAP_ASSETS_DIR } from '@/plugins/mapAssets';
import { converterTraps } from '@/test/support/mapLint/converterTraps';
import type { AnyLayer } from '@/test/support/mapLint/expressionsIn';
import { unsupportedParts } from '@/test/support/mapLint/unsupportedParts';
import { baseStyle } from '../base/baseStyle';
import { BEYOND_COVERAGE } from '../features/coverage';
import { GPS_DOT } from '../features/gpsDot';
import { imageOf, MARKER_RULES } from '../markers';
import { SELECTION_OVERLAY } from '../selectionOverlay';
import { TOUR_LINE, TOUR_PINS } from '../tourOverlays';

/** Add each new overlay here. */
const OVERLAYS = [
  ...FEATURE_SOURCES.map(({ overlay }) => overlay),
  BEYOND_COVERAGE,
  GPS_DOT,
  SELECTION_OVERLAY,
  TOUR_LINE,
  TOUR_PINS,
];

function faultsOf(layers: AnyLayer[], check: (layer: AnyLayer) => string[]) {
  return layers.flatMap((layer) => check(layer).map((fault) => `${layer.id}: ${fault}`));
}

describe.each([LIGHT_THEME, DARK_THEME])('in the $scheme theme', (colors) => {
  const style = baseStyle({
    colors,
    units: 'kilometres',
    assetsUrl: 'asset://map',
    tileUrls: { local: 'file:///tiles', online: 'https://feed.example/tiles/1' },
  });
  const added = OVERLAYS.flatMap(({ id, layers }) =>
    layers(colors).map((layer) => ({ ...layer, source: id })),
  );
  const layers: AnyLayer[] = [...style.layers, ...added];

  it('the base map and all overlays make one valid style', () => {
    const sources = Object.fromEntries(
      OVERLAYS.map(({ id }) => [id, { type: 'geojson', data: '' }]),
    );
    const whole = { ...style, sources: { ...style.sources, ...sources }, layers };

    expect(validateStyleMin(whole as never).map(({ message }) => message)).toEqual([]);
  });

  it('every layer uses only what both phones support', () => {
    expect(faultsOf(layers, unsupportedParts)).toEqual([]);
  });

  it('every added layer gets through the phones’ converters unharmed', () => {
    expect(faultsOf(added, converterTraps)).toEqual([]);
  });

  it('no two overlays share a level, where their order would be left to chance', () => {
    const shared = [...groupBy(added, (layer) => layer.level)].filter(([, atLevel]) =>
      atLevel.some((layer) => layer.source !== atLevel[0].source),
    );

    expect(shared.map(([level]) => level)).toEqual([]);
  });

  it('every text names one font that ships with the app', () => {
    const shipped = readdirSync(`${MAP_ASSETS_DIR}/glyphs`);
    const texts = layers.filter((layer) => layer.layout?.['text-field']);
    const withoutFont = texts.filter(
      ({ layout }) => !shipped.includes(String(layout?.['text-font'])),
    );

    expect(withoutFont.map((layer) => layer.id)).toEqual([]);
  });

  it('every image is in both sprites', () => {
    const themed = JSON.stringify(layers).match(/[a-z-]+-(light|dark)(?=")/g) ?? [];
    const images = expect.arrayContaining([...themed, ...MARKER_RULES.map(imageOf)]);

    expect([Object.keys(sprite), Object.keys(sharpSprite)]).toEqual([images, images]);
  });
});
