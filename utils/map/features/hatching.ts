import type { Palette } from '@/constants/colors/types';
import { byZoom, type Expression, isSet } from '@/utils/map/expressions';
import type { MapLevel, OverlayLayer } from '@/utils/map/overlay';
import { themedImage } from '@/utils/map/themedImages';
import { dimmable } from './dimming';

/** Thousands of roads are out of season at once, and their badges would drown the map. */
const SEASONAL_BADGE_ZOOM = 13;

type Hatch = {
  id: string;
  level: MapLevel;
  filter: Expression;
  width: Expression;
  opacity: number | Expression;
};

/** A solid red line under pale stripes, so that it still reads as closed if the pattern fails. */
export function hatchedLine(hatch: Hatch, colors: Palette): OverlayLayer[] {
  const { id, level, filter } = hatch;
  const shared = { type: 'line', level, filter, layout: { 'line-join': 'round' } } as const;
  const stroke = { 'line-width': hatch.width, 'line-opacity': hatch.opacity };
  return [
    { ...shared, id: `${id}-red`, paint: { ...stroke, 'line-color': colors.closed.strong } },
    {
      ...shared,
      id: `${id}-hatch`,
      paint: { ...stroke, 'line-pattern': themedImage('line-hatch', colors) },
    },
  ];
}

/** The thin hatch and small badges of the lines in a source that are out of season. */
export function seasonalHatch(level: MapLevel, colors: Palette): OverlayLayer[] {
  const id = `${level}-seasonal`;
  const filter = isSet('seasonal');
  const width = byZoom({ 8: 1, 11: 1.6, 14: 3 });
  const opacity = byZoom({ 9: dimmable(0.55), 13: dimmable() });
  return [
    ...hatchedLine({ id, level, filter, width, opacity }, colors),
    {
      id: `${id}-badges`,
      type: 'symbol',
      level,
      filter,
      minzoom: SEASONAL_BADGE_ZOOM,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 300,
        // A ski trail often runs along such a road, and must not seem closed itself.
        'icon-image': [
          'case',
          ['==', ['get', 'wheelsOnly'], 1],
          themedImage('no-wheels-badge', colors),
          themedImage('closure-badge', colors),
        ],
        'icon-size': 0.62,
        'icon-padding': [12],
        'icon-rotation-alignment': 'viewport',
      },
      paint: { 'icon-opacity': dimmable() },
    },
  ];
}
