import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';
import type { Palette } from '@/constants/colors/types';
import type { Expression } from './expressions';

type SymbolPaint = SymbolLayerSpecification['paint'];
type SymbolLayout = SymbolLayerSpecification['layout'];

/** Text with the halo that keeps it legible over relief and lines. */
export function haloedText(color: string | Expression, { map }: Palette): SymbolPaint {
  return { 'text-color': color, 'text-halo-color': map.ground, 'text-halo-width': 1.5 };
}

/** A line's name, running beside it. */
export function nameAlongLine(font: string[], size: number | Expression): SymbolLayout {
  return {
    'symbol-placement': 'line',
    'symbol-spacing': 240,
    'text-field': ['get', 'name'],
    'text-font': font,
    'text-size': size,
    'text-offset': [0, -0.9],
    'text-max-angle': 48,
  };
}
