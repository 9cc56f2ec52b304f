import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useServices } from '@/context/AppContext';

/** Takes Android's Back while the component's screen is in front. The latest to mount wins. */
export function useBackPress(onBack: (() => void) | undefined): void {
  const { appState } = useServices();
  const takesBack = onBack !== undefined;

  // Subscribing again for each new `onBack` would move a lower sheet ahead of the one above it.
  const latest = useRef(onBack);
  useEffect(() => {
    latest.current = onBack;
  });

  useFocusEffect(
    useCallback(() => {
      if (takesBack) return appState.onBackPress(() => latest.current?.());
    }, [appState, takesBack]),
  );
}
