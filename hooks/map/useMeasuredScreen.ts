import { useEffect } from 'react';
import { AccessibilityInfo, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR_HEIGHT } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';

/** Tells the camera about the screen that it moves on. The result is the map's `onLayout`. */
export function useMeasuredScreen(): (event: LayoutChangeEvent) => void {
  const { camera } = useStores();
  const { measure } = camera.getState();
  const { bottom } = useSafeAreaInsets();

  useEffect(() => measure({ bottom: TAB_BAR_HEIGHT + bottom }), [measure, bottom]);

  useEffect(() => {
    const learn = (reducesMotion: boolean): void => camera.setState({ reducesMotion });
    void AccessibilityInfo.isReduceMotionEnabled().then(learn);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', learn);
    return () => subscription.remove();
  }, [camera]);

  return ({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    measure({ width, height });
  };
}
