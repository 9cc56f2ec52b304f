import type { ReactNode } from 'react';
import type { MapService, MapViewProps } from '@/services/map';
import { MapScene } from '@/utils/map/scene';
import { PreviewMapView } from './PreviewMapView';
import { servePhoneFiles } from './phoneFiles';

/** MapLibre GL JS, in the place of MapLibre Native. */
class PreviewMap extends MapScene implements MapService {
  readonly assetsUrl = `${location.origin}/map`;
  readonly MapView = (props: MapViewProps): ReactNode => <PreviewMapView scene={this} {...props} />;

  /** The browser's own cache holds the tiles, and a page cannot empty it. */
  async clearCache(): Promise<void> {}
}

servePhoneFiles();
export const previewMap = new PreviewMap();
