import 'maplibre-gl/dist/maplibre-gl.css';
import { type GeoJSONSource, Map as GlMap, type StyleSpecification } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Camera, MapViewProps, Viewport } from '@/services/map';
import { MAX_ZOOM, MIN_ZOOM } from '@/utils/map/cameraMath';
import type { MapScene, Renderer } from '@/utils/map/scene';
import { drawSources, showSources } from './drawSources';
import { controlRemotely } from './mapRemote';
import { reportPresses } from './reportPresses';

type PreviewMapViewProps = MapViewProps & { scene: MapScene };

export function PreviewMapView(props: PreviewMapViewProps): ReactNode {
  const { scene, sourceVisibility } = props;
  const container = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<GlMap | null>(null);

  const mount = useEffectEvent(() => createGlMap(container.current!, props));
  useEffect(() => {
    const map = mount();
    map.once('style.load', () => setLoadedMap(map));
    return () => map.remove();
  }, []);

  useEffect(() => {
    if (!loadedMap) return;
    drawSources(loadedMap, scene.sources.getState(), {});
    const subscriptions = [
      scene.sources.subscribe((now, before) => drawSources(loadedMap, now, before)),
      scene.connect(rendererOf(loadedMap)),
      controlRemotely(loadedMap),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [loadedMap, scene]);

  useEffect(() => {
    if (loadedMap) showSources(loadedMap, sourceVisibility);
  }, [loadedMap, sourceVisibility]);

  // With no GPU, Chromium blanks the top of a canvas whose foot is covered, unless it has a filter.
  return <div ref={container} style={{ position: 'absolute', inset: 0, filter: 'blur(0)' }} />;
}

function createGlMap(container: HTMLElement, props: PreviewMapViewProps): GlMap {
  const { center, zoom, bearing } = props.initialCamera;
  const map = new GlMap({
    container,
    style: props.mapStyle as StyleSpecification,
    center,
    zoom,
    bearing,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    fadeDuration: 0,
    trackResize: false,
    attributionControl: false,
  });
  map.on('movestart', ({ originalEvent }) => originalEvent && props.onGestureStart());
  map.on('move', () => props.onMove(cameraOf(map)));
  map.on('moveend', () => props.onMoveEnd(viewportOf(map)));
  // A tile that cannot be fetched is no fault of the app: the phone's map only logs it too.
  map.on('error', (event) => ('tile' in event ? console.debug : console.error)(event.error));
  reportPresses(map, props.scene);
  resizeWhileShown(map);
  return map;
}

/** A page that covers the map takes its size away in a browser, but not on a phone. */
function resizeWhileShown(map: GlMap): void {
  const [container, canvas] = [map.getContainer(), map.getCanvas()];
  const observer = new ResizeObserver(() => {
    const fits =
      canvas.clientWidth === container.clientWidth &&
      canvas.clientHeight === container.clientHeight;
    if (container.clientHeight > 0 && !fits) map.resize();
  });
  observer.observe(container);
  map.on('remove', () => observer.disconnect());
}

function rendererOf(map: GlMap): Renderer {
  return {
    moveCamera: (camera, duration) => void map.easeTo({ ...camera, duration }),
    featuresIn: async (box, layers) => map.queryRenderedFeatures(box, { layers }),
    clusterOpeningZoom: (sourceId, clusterId) =>
      map.getSource<GeoJSONSource>(sourceId)!.getClusterExpansionZoom(clusterId),
  };
}

function cameraOf(map: GlMap): Camera {
  return { center: map.getCenter().toArray(), zoom: map.getZoom(), bearing: map.getBearing() };
}

function viewportOf(map: GlMap): Viewport {
  const [southWest, northEast] = map.getBounds().toArray();
  return { ...cameraOf(map), bounds: [...southWest, ...northEast] };
}
