import type { Palette } from '@/constants/colors/types';
import { byZoom, type Expression, isOneOf, lookUp } from '@/utils/map/expressions';
import { MAP_FONTS } from '@/utils/map/fonts';
import { haloedText, nameAlongLine } from '@/utils/map/labels';
import type { MapOverlay, OverlayLayer } from '@/utils/map/overlay';
import { groomedColors, sportColor, STROKES } from '@/utils/map/strokes';
import { BRIGHT_FIRST, BRIGHT_ON_TOP, dimmable, DIMMABLE_TEXT } from './dimming';
import { seasonalHatch } from './hatching';

const level = 'winter-lines';
const isDotted = isOneOf('grooming', ['ungroomed']);

/** A resort's runs lie side by side by the dozen, so they are drawn finer than trails. */
const DOWNHILL_SHARE: Expression = ['case', isOneOf('subkind', ['downhill_run']), 0.55, 1];

function strokeWidth(part: 'width' | 'centre', edge = 0): Expression {
  const table = Object.entries(STROKES).map(([grooming, stroke]) => [
    grooming,
    stroke[part] + edge,
  ]);
  const multiple = lookUp('grooming', Object.fromEntries(table), 0);
  const scaled = (thin: number): Expression => ['*', ['*', thin, multiple], DOWNHILL_SHARE];
  return byZoom({
    4: scaled(0.4),
    8: scaled(0.9),
    11: scaled(1.6),
    14: scaled(2.6),
    17: scaled(4),
  });
}

function trailColor({ map }: Palette): Expression {
  const groomed = groomedColors(map);
  const other = sportColor('other', map);
  return [
    'case',
    isOneOf('grooming', Object.keys(groomed)),
    lookUp('grooming', groomed, other),
    lookUp('sport', map.sports, other),
  ];
}

function strokeLayers(colors: Palette): OverlayLayer[] {
  const line = {
    type: 'line',
    level,
    layout: { 'line-cap': 'round', 'line-join': 'round', 'line-sort-key': BRIGHT_ON_TOP },
  } as const;
  const coloured = {
    'line-color': trailColor(colors),
    'line-width': strokeWidth('width'),
    'line-opacity': dimmable(),
  };
  const pale = { 'line-color': colors.map.casing, 'line-opacity': dimmable(0.9) };
  return [
    { ...line, id: 'trail-casings', paint: { ...pale, 'line-width': strokeWidth('width', 1.1) } },
    {
      ...line,
      id: 'dotted-trails',
      filter: isDotted,
      paint: { ...coloured, 'line-dasharray': STROKES.ungroomed.dashes },
    },
    { ...line, id: 'solid-trails', filter: ['!', isDotted], paint: coloured },
    {
      ...line,
      id: 'trail-centres',
      // From further out the stripe would only wash the line's colour out.
      minzoom: 11,
      paint: {
        ...pale,
        'line-width': strokeWidth('centre'),
        'line-opacity': byZoom({ 11: dimmable(0.4), 12: dimmable() }),
      },
    },
  ];
}

export const WINTER_LINES: MapOverlay = {
  id: 'winter-lines',
  layers: (colors) => [
    ...strokeLayers(colors),
    ...seasonalHatch(level, colors),
    {
      id: 'names-of-trails',
      type: 'symbol',
      level: 'trail-names',
      minzoom: 11,
      layout: {
        ...nameAlongLine(MAP_FONTS.bold, byZoom({ 13: 11, 16: 13 })),
        // Most stretches wind too much for a name, so many must be tried.
        'symbol-spacing': byZoom({ 13: 60, 16: 240 }),
        'symbol-sort-key': BRIGHT_FIRST,
      },
      paint: { ...haloedText(trailColor(colors), colors), 'text-opacity': DIMMABLE_TEXT },
    },
  ],
};
