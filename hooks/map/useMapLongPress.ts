import { useEffect, useEffectEvent } from 'react';
import type { Position } from '@/common/geometry';
import { useServices } from '@/context/AppContext';

export function useMapLongPress(onLongPress: (position: Position) => void): void {
  const { map } = useServices();
  const handleLongPress = useEffectEvent(onLongPress);
  useEffect(() => map.onLongPress((position) => handleLongPress(position)), [map]);
}
