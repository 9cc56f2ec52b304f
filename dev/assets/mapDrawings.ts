import * as mdi from '@mdi/js';
import type { Palette } from '@/constants/colors/types';
import type { IconName } from '@/constants/icons';
import type { MarkerLook } from '@/utils/map/markers';
import type { ThemedImage } from '@/utils/map/themedImages';

/** SVG shapes around the origin, and their size in points. */
export type Drawing = { width: number; height: number; shapes: string };

const ICON_GRID = 24;

function square(size: number, ...shapes: string[]): Drawing {
  return { width: size, height: size, shapes: shapes.join('') };
}

function icon(name: IconName, size: number, fill: string): string {
  const exportName = `mdi-${name}`.replace(/-(.)/g, (_, letter) => letter.toUpperCase());
  const outline = mdi[exportName as keyof typeof mdi];
  const transform = `scale(${size / ICON_GRID}) translate(${-ICON_GRID / 2} ${-ICON_GRID / 2})`;
  return `<path d="${outline}" fill="${fill}" transform="${transform}"/>`;
}

function disc(radius: number, fill: string, rim: string, rimWidth = 1.5): string {
  return `<circle r="${radius}" fill="${fill}" stroke="${rim}" stroke-width="${rimWidth}"/>`;
}

function diamond(side: number, fill: string, rim: string): string {
  return `<rect x="${-side / 2}" y="${-side / 2}" width="${side}" height="${side}" rx="4"
    fill="${fill}" stroke="${rim}" stroke-width="2" transform="rotate(45)"/>`;
}

export function drawMarker(marker: MarkerLook, { map }: Palette): Drawing {
  const fill = map[marker.fill];
  if (marker.shape === 'diamond') {
    return square(34, diamond(24.5, fill, map.onMarker), icon(marker.icon, 17, map.onMarker));
  }
  const size = marker.fill === 'area' || marker.fill === 'event' ? 28 : 24;
  return square(
    size,
    disc(size / 2 - 1, fill, map.onMarker),
    icon(marker.icon, size * 0.62, map.onMarker),
  );
}

/** A pattern repeats without a seam only if its sides are powers of two. */
function drawHatches({ map, closed }: Palette): Record<'line-hatch' | 'area-hatch', Drawing> {
  return {
    'line-hatch': {
      width: 32,
      height: 16,
      shapes: `<path d="M-13 8 L1 -8 H13 L-1 8 Z" fill="${map.casing}"/>`,
    },
    'area-hatch': square(
      16,
      `<path d="M-8 -8 H8 V8 H-8 Z" fill="${closed.strong}" opacity="0.08"/>`,
      `<path d="M-16 0 L0 -16 M-16 16 L16 -16 M0 16 L16 0" stroke="${closed.strong}"
        stroke-width="2" opacity="0.5"/>`,
    ),
  };
}

export function drawThemedImages(colors: Palette): Record<ThemedImage, Drawing> {
  const { map, surface, mutedText } = colors;
  return {
    ...drawHatches(colors),
    town: square(8, disc(2.8, map.ground, colors.text, 1.4)),
    peak: square(10, `<path d="M0 -4 L4.5 4 H-4.5 Z" fill="${mutedText}"/>`),
    pass: square(
      12,
      `<path d="M-4.5 -5 Q0 0 -4.5 5 M4.5 -5 Q0 0 4.5 5" fill="none" stroke="${mutedText}"
        stroke-width="1.5"/>`,
    ),
    'route-plate': {
      width: 28,
      height: 14,
      shapes: `<rect x="-13.5" y="-6.5" width="27" height="13" rx="3" fill="${surface}"
        stroke="${map.roadCasing}"/>`,
    },
    'closure-badge': square(
      26,
      disc(12, map.closureBadge, map.onMarker, 2),
      `<rect x="-6" y="-1.6" width="12" height="3.2" rx="1" fill="${map.onMarker}"/>`,
    ),
    'no-wheels-badge': square(
      32,
      disc(15, map.onMarker, map.closureBadge, 2),
      icon('car-off', 20, map.closureBadge),
    ),
    heading: square(16, icon('navigation', 15, map.onMarker)),
    'destinations-cluster': square(34, diamond(24.5, map.onMarker, map.blueBlaze)),
    'amenities-cluster': square(24, disc(11, map.facility, map.onMarker)),
    'businesses-cluster': square(24, disc(11, map.business, map.onMarker)),
  };
}
