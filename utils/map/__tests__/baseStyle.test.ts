import { createExpression } from '@maplibre/maplibre-gl-style-spec';
import { LIGHT_THEME } from '@/constants/colors/lightTheme';
import { baseStyle } from '../base/baseStyle';

function aStyle(options = {}) {
  return baseStyle({
    colors: LIGHT_THEME,
    units: 'miles',
    assetsUrl: 'asset://map',
    tileUrls: { local: 'file:///tiles', online: 'https://feed.example/tiles/7' },
    ...options,
  });
}

it('needs no network for anything that shows at first', () => {
  const shown = aStyle().layers.filter((layer) => layer.layout?.visibility === 'visible');

  expect(new Set(shown.map((layer) => layer.source))).toEqual(
    new Set(['local-map', 'local-terrain']),
  );
});

it('names no web address until the feed has tiles', () => {
  const style = aStyle({ tileUrls: { local: 'file:///tiles', online: null } });

  expect(JSON.stringify(style)).not.toContain('http');
});

it('lists the terrain’s tiles, since the phone ignores the encoding of a source given by URL', () => {
  expect(aStyle().sources['local-terrain']).toMatchObject({
    tiles: ['file:///tiles/terrain/{z}/{x}/{y}.png'],
    encoding: 'terrarium',
  });
});

it.each([
  ['miles', '5500 ft'],
  ['kilometres', '1676 m'],
])('labels a contour for a user of %s as %s', (units, label) => {
  const layer = aStyle({ units }).layers.find(({ id }) => id === 'local-contour-heights');
  const text = createExpression(layer.layout['text-field'], 'text-field').value;

  expect(text.evaluate({ zoom: 12 }, { properties: { feet: 5500 } })).toBe(label);
});
