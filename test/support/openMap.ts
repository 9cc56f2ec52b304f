import { act } from '@testing-library/react-native';
import { bboxPolygon } from '@turf/bbox-polygon';
import type { About } from '@/common/about';
import type { Position } from '@/common/geometry';
import { aRegion, aTrail } from '@/test/builders/feed';
import { renderApp } from './renderApp';

export const ON_THE_TRAIL: Position = [-121.57, 43.99];
export const REGION = aRegion({ tileChecksum: 'pack-1', tileBytes: 11_000_000 });

const ABOUT = {
  coverage: bboxPolygon(REGION.bbox).geometry,
  states: [],
  sources: [],
  passes: [],
  tileVersion: 'tiles-1',
} as About;

/** The app on its map, with one region and one trail unless given others. */
export async function openMap(...[contents, options]: Parameters<typeof renderApp>) {
  const { phone, stores, goOnline } = await renderApp(
    { features: [aTrail()], regions: [REGION], about: ABOUT, ...contents },
    options,
  );

  /** Lets something happen, and waits until the map has been given all that follows from it. */
  async function happen(event: () => unknown) {
    await act(async () => void (await event()));
    await act(() => stores.mapData.getState().catchUp());
  }
  const dragTo = (center: Position, zoom?: number) => happen(() => phone.map.dragTo(center, zoom));

  await dragTo(ON_THE_TRAIL);
  return { phone, stores, map: phone.map, happen, goOnline, dragTo };
}
