import type { MapPress, MapService } from '@/services/map';
import { createListeners } from '@/utils/listeners';

/** Draws nothing, and records what it is asked to do. */
export class FakeMap implements MapService {
  readonly calls: unknown[][] = [];
  private readonly presses = createListeners<MapPress>();
  MapView = () => null;
  addLayer = (...args: unknown[]) => void this.calls.push(['addLayer', ...args]);
  clearCache = async () => void this.calls.push(['clearCache']);
  onFeaturePress = this.presses.add;
}
