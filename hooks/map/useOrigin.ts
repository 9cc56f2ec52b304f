import { useCallback } from 'react';
import type { Position } from '@/common/geometry';
import { useStores } from '@/context/AppContext';

export type Origin = { position: Position; isGps: boolean };

/**
 * Where "nearest" is measured from: the GPS dot, else the map's centre. It is a function, so that
 * no fix or pan re-renders the caller.
 */
export function useOrigin(): () => Origin {
  const { location, camera } = useStores();
  return useCallback(() => {
    const { fix } = location.getState();
    return { position: fix?.position ?? camera.getState().viewport.center, isGps: fix !== null };
  }, [location, camera]);
}
