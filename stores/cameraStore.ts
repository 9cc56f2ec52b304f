import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type Bbox, bboxSchema, type Position, positionSchema } from '@/common/geometry';
import type { Camera, MapViewProps, Viewport } from '@/services/map';
import type { Services } from '@/services/services';
import { centreInFrame, fitInFrame, isInFrame, type MapFrame } from '@/utils/map/cameraMath';
import { gestureBetween } from '@/utils/map/gesture';
import { keepStored } from './keepStored';
import type { LocationStore } from './locationStore';

const THREE_STATES: Viewport = {
  center: [-118, 45.5],
  zoom: 4.1,
  bearing: 0,
  bounds: [-125, 41.9, -111, 49.1],
};
/** Close enough to tell one trail from the next, and past the last cluster of sno-parks. */
const TRAIL_ZOOM = 13;
const CLOSEST_FRAMING_ZOOM = 14;
const MOVE_MS = 700;

const storedSchema = z.object({
  viewport: z.object({
    center: positionSchema,
    zoom: z.number(),
    bearing: z.number(),
    bounds: bboxSchema,
  }),
});

/** How much of the map a sheet covers, in points from the foot of the screen. */
type Clearance = { sheetHeight?: number };
/** With no zoom given, the camera comes close enough to see trails. */
type Approach = Clearance & { zoom?: number };

type CameraState = Pick<MapViewProps, 'onGestureStart' | 'onMove' | 'onMoveEnd'> & {
  /** Where the map last came to rest. */
  viewport: Viewport;
  /** Where it is this instant. This changes with every frame of a move. */
  current: Camera;
  /** A pan pauses following. A pinch does not. */
  following: 'off' | 'on' | 'paused';
  screen: MapFrame;
  reducesMotion: boolean;

  measure(screen: Partial<MapFrame>): void;
  flyTo(position: Position, approach?: Approach): void;
  frame(bbox: Bbox, clearance?: Clearance): void;
  /** Moves only if the position is out of sight. */
  reveal(position: Position, clearance?: Clearance): void;
  faceNorth(): void;
  /** Keeps the GPS dot in the middle. */
  follow(clearance?: Clearance): void;
  stopFollowing(): void;
};
export type CameraStore = StoreApi<CameraState>;

export async function createCameraStore(
  { map, keyValue }: Services,
  location: LocationStore,
): Promise<CameraStore> {
  let beforeGesture: Camera | null = null;
  let followed: Approach = {};

  const closeZoom = (): number => Math.max(store.getState().viewport.zoom, TRAIL_ZOOM);

  function frameAbove({ sheetHeight }: Clearance = {}): MapFrame {
    const { screen } = store.getState();
    return { ...screen, bottom: sheetHeight ?? screen.bottom };
  }

  function cameraOn(center: Position, approach: Approach = {}): Camera {
    const { bearing } = store.getState().viewport;
    return centreInFrame(
      { center, zoom: approach.zoom ?? closeZoom(), bearing },
      frameAbove(approach),
    );
  }

  function move(camera: Camera): void {
    map.moveCamera(camera, store.getState().reducesMotion ? 0 : MOVE_MS);
  }

  function pauseFollowing(): void {
    if (store.getState().following === 'on') store.setState({ following: 'paused' });
  }

  function keepUpWithFix(): void {
    const { fix } = location.getState();
    const isFollowing = store.getState().following === 'on' && beforeGesture === null;
    if (fix && isFollowing) move(cameraOn(fix.position, followed));
  }

  function endGesture(before: Camera, after: Camera): void {
    beforeGesture = null;
    const gesture = gestureBetween(before, after);
    if (gesture === 'pan') pauseFollowing();
    if (gesture === 'pinch') {
      followed = { ...followed, zoom: after.zoom };
      keepUpWithFix();
    }
  }

  const store: CameraStore = createStore((set, get) => ({
    viewport: THREE_STATES,
    current: THREE_STATES,
    following: 'off',
    screen: { width: 390, height: 844, top: 0, bottom: 0 },
    reducesMotion: false,

    measure(measured) {
      // A screen that is covered by another can report no size at all.
      if (!Object.values(measured).includes(0)) set({ screen: { ...get().screen, ...measured } });
    },
    flyTo(position, approach) {
      pauseFollowing();
      move(cameraOn(position, approach));
    },
    frame(bbox, clearance) {
      pauseFollowing();
      move(fitInFrame(bbox, frameAbove(clearance), CLOSEST_FRAMING_ZOOM));
    },
    reveal(position, clearance) {
      const { viewport, flyTo } = get();
      if (isInFrame(position, viewport, frameAbove(clearance))) return;
      flyTo(position, { ...clearance, zoom: viewport.zoom });
    },
    faceNorth() {
      const { center, zoom } = get().viewport;
      move({ center, zoom, bearing: 0 });
    },
    follow(clearance) {
      followed = { ...clearance, zoom: closeZoom() };
      set({ following: 'on' });
      keepUpWithFix();
    },
    stopFollowing: () => set({ following: 'off' }),

    onGestureStart() {
      beforeGesture ??= get().current;
    },
    onMove: (current) => set({ current }),
    onMoveEnd(viewport) {
      set({ viewport, current: viewport });
      if (beforeGesture) endGesture(beforeGesture, viewport);
    },
  }));

  await keepStored(store, { keyValue, key: 'map position', schema: storedSchema });
  store.setState({ current: store.getState().viewport });
  location.subscribe(keepUpWithFix);
  return store;
}
