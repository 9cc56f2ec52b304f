import {
  Camera as MapLibreCamera,
  type CameraRef,
  Map as MapLibreView,
  type MapRef,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, MapViewProps, Viewport } from '@/services/map';
import { MAX_ZOOM, MIN_ZOOM } from '@/utils/map/cameraMath';
import type { MapScene, Renderer } from '@/utils/map/scene';
import { type SourceRefs, Sources } from './Sources';

export function NativeMapView(props: MapViewProps & { scene: MapScene }): ReactNode {
  const { scene, mapStyle, sourceVisibility, onGestureStart, onMove, onMoveEnd } = props;
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const [sourceRefs] = useState<SourceRefs>(() => new Map());
  const [initialCamera] = useState(() => cameraOf(props.initialCamera));

  // Calls made before the style has loaded are dropped, and iOS may load a default style first.
  const [styleLoads, setStyleLoads] = useState(0);
  const isLoaded = styleLoads > 0;

  useEffect(() => {
    if (!isLoaded || !map.current || !camera.current) return;
    return scene.connect(rendererOf(map.current, camera.current, sourceRefs));
  }, [isLoaded, scene, sourceRefs]);

  useEffect(() => {
    if (styleLoads === 0) return;
    for (const [sourceId, isVisible] of Object.entries(sourceVisibility)) {
      map.current?.setSourceVisibility(isVisible, sourceId).catch(warn);
    }
  }, [styleLoads, sourceVisibility]);

  return (
    <MapLibreView
      ref={map}
      style={StyleSheet.absoluteFill}
      mapStyle={mapStyle}
      touchPitch={false}
      logo={false}
      attribution={false}
      compass={false}
      onDidFinishLoadingStyle={() => setStyleLoads((loads) => loads + 1)}
      onPress={({ nativeEvent }) => void scene.reportTap(nativeEvent.lngLat, nativeEvent.point)}
      onLongPress={({ nativeEvent }) => scene.reportLongPress(nativeEvent.lngLat)}
      // Until it has loaded, the map may report a camera that is not yet ours.
      onRegionWillChange={({ nativeEvent }) => {
        if (isLoaded && nativeEvent.userInteraction) onGestureStart();
      }}
      onRegionIsChanging={({ nativeEvent }) => isLoaded && onMove(cameraOf(nativeEvent))}
      onRegionDidChange={({ nativeEvent }) => isLoaded && onMoveEnd(viewportOf(nativeEvent))}
    >
      <MapLibreCamera
        ref={camera}
        initialViewState={initialCamera}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      <Sources scene={scene} refs={sourceRefs} />
    </MapLibreView>
  );
}

function rendererOf(map: MapRef, camera: CameraRef, sourceRefs: SourceRefs): Renderer {
  return {
    moveCamera({ center, zoom, bearing }, duration) {
      const easing = duration > 0 ? 'ease' : undefined;
      camera.setStop({ center, zoom, bearing, duration, easing }).catch(warn);
    },
    featuresIn: (box, layers) => map.queryRenderedFeatures(box, { layers }),
    async clusterOpeningZoom(sourceId, clusterId) {
      const source = sourceRefs.get(sourceId);
      if (!source) throw new Error(`The map has no source ${sourceId}.`);
      return source.getClusterExpansionZoom(clusterId);
    },
  };
}

function cameraOf({ center, zoom, bearing }: Camera): Camera {
  return { center, zoom, bearing };
}

function viewportOf({ center, zoom, bearing, bounds }: ViewState): Viewport {
  return { center, zoom, bearing, bounds };
}

/** A call can reach a view that has just been unmounted. */
function warn(error: unknown): void {
  console.warn('The map did not take a call.', error);
}
