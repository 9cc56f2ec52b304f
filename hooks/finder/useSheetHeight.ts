import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';

/** Half for the sheet, and half for the map and its top bar. */
const SHARE_OF_SCREEN = 0.52;

/** How much of the map a sheet covers when it has opened part-way, in points. */
export function useSheetHeight(): number {
  return useStore(useStores().camera, ({ screen }) => Math.round(screen.height * SHARE_OF_SCREEN));
}
