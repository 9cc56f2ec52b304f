import type { MapService } from '@/services/map';

export const previewMap: MapService = {
  MapView: () => null,
  addLayer: () => {},
  onFeaturePress: () => () => {},
  clearCache: async () => {},
};
