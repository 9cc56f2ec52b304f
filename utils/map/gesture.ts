import { distanceM } from '@/common/distance';
import type { Camera } from '@/services/map';
import { metresPerPoint } from './cameraMath';

/** Less than this is a finger resting on the glass. */
const TREMOR = { zoom: 0.05, degrees: 2, points: 8 };

/** What the user did, judged by its result: the phones do not say. A turn counts as a pinch. */
export function gestureBetween(before: Camera, after: Camera): 'pinch' | 'pan' | 'touch' {
  const hasZoomed = Math.abs(after.zoom - before.zoom) > TREMOR.zoom;
  const hasTurned = Math.abs(after.bearing - before.bearing) > TREMOR.degrees;
  if (hasZoomed || hasTurned) return 'pinch';

  const movedPoints = distanceM(before.center, after.center) / metresPerPoint(after);
  return movedPoints > TREMOR.points ? 'pan' : 'touch';
}
