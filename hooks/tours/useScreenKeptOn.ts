import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '@/context/AppContext';

/** Keeps the screen on while the component's screen is in front. A tab stays mounted behind others. */
export function useScreenKeptOn(isWanted: boolean): void {
  const { keepAwake } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!isWanted) return;
      keepAwake.hold('navigation');
      return () => keepAwake.release('navigation');
    }, [isWanted, keepAwake]),
  );
}
