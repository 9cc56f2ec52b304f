import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { useMapOverlay } from '@/hooks/map/useMapOverlay';
import { GPS_DOT, gpsDotAt } from '@/utils/map/features/gpsDot';

/** Our own dot, since MapLibre's would run a second GPS and raise the system's prompt by itself. */
export function GpsDot(): ReactNode {
  const { fix, hold } = useStore(useStores().location);
  useFocusEffect(hold);
  useMapOverlay(GPS_DOT, fix && gpsDotAt(fix));
  return null;
}
