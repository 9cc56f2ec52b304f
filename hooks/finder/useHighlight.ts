import { feature, featureCollection } from '@turf/helpers';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { bboxOf } from '@/common/bbox';
import type { Geometry, Position } from '@/common/geometry';
import { useStores } from '@/context/AppContext';
import { useMapOverlay } from '@/hooks/map/useMapOverlay';
import { SELECTION_OVERLAY } from '@/utils/map/selectionOverlay';
import { useSheetHeight } from './useSheetHeight';

type Highlight = { geometry: Geometry; isClosed?: boolean; tappedAt?: Position };

/**
 * Highlights a shape and brings it into sight above the sheet, once. After a tap the user is
 * already looking at it, so the map moves only if the sheet would hide the spot.
 */
export function useHighlight({ geometry, isClosed, tappedAt }: Highlight): void {
  const { camera } = useStores();
  const sheetHeight = useSheetHeight();
  const highlighted = useMemo(
    () => featureCollection([feature(geometry, { closed: isClosed ? 1 : 0 })]),
    [geometry, isClosed],
  );
  useMapOverlay(SELECTION_OVERLAY, highlighted);

  const bringIntoSight = useEffectEvent(() => {
    const { reveal, flyTo, frame } = camera.getState();
    if (tappedAt) reveal(tappedAt, { sheetHeight });
    else if (geometry.type === 'Point') flyTo(geometry.coordinates, { sheetHeight });
    else frame(bboxOf(geometry), { sheetHeight });
  });
  useEffect(() => bringIntoSight(), []);
}
