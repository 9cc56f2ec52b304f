import Coordinates from 'coordinate-parser';
import { bboxContains } from '@/common/bbox';
import type { Bbox, Position } from '@/common/geometry';

/** The three states with a wide margin. Numbers that fall outside are half typed, or not a place. */
const THE_WEST: Bbox = [-130, 35, -100, 55];

/** The position that a text gives, in degrees or with minutes and seconds. Null if it gives none. */
export function typedCoordinates(typed: string): Position | null {
  const text = withPlainSigns(typed);
  // Two bare whole numbers, such as 4600-370, are a road.
  if (!/[.°,]/.test(text)) return null;

  const angles = readAngles(text);
  if (angles === null) return null;
  // Here a longitude is past 90 degrees, so it is known in either place, and even with no minus.
  const [lat, lon] = Math.abs(angles[0]) > 90 ? angles.toReversed() : angles;
  const position: Position = [-Math.abs(lon), lat];
  const saysEast = /E/i.test(text);
  return bboxContains(THE_WEST, position) && !saysEast ? position : null;
}

/** Web pages write a long minus, and some locales a decimal comma. */
function withPlainSigns(text: string): string {
  const withMinus = text.replace(/[−–]/g, '-');
  return withMinus.includes('.') ? withMinus : withMinus.replace(/(\d),(\d)/g, '$1.$2');
}

function readAngles(text: string): number[] | null {
  try {
    const coordinates = new Coordinates(text);
    return [coordinates.getLatitude(), coordinates.getLongitude()];
  } catch {
    return null;
  }
}
