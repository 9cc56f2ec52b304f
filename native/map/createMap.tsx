import { OfflineManager } from '@maplibre/maplibre-react-native';
import type { ReactNode } from 'react';
import type { MapService, MapViewProps } from '@/services/map';
import { MapScene } from '@/utils/map/scene';
import { NativeMapView } from './NativeMapView';

class NativeMap extends MapScene implements MapService {
  /** plugins/withMapAssets.ts puts this folder into the app. */
  readonly assetsUrl = 'asset://map';
  readonly MapView = (props: MapViewProps): ReactNode => <NativeMapView scene={this} {...props} />;

  clearCache(): Promise<void> {
    return OfflineManager.clearAmbientCache();
  }
}

/** The phone's map, drawn by MapLibre Native. */
export function createMap(): MapService {
  return new NativeMap();
}
