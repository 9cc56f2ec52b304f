import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

/** Fades the map out under the status bar, so that no label tangles with the clock. */
export function StatusBarFade(): ReactNode {
  const { ground } = useColors().map;
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.fade, { height: top + SPACE.lg }]}>
      <Svg width="100%" height="100%" aria-hidden>
        <Defs>
          <LinearGradient id="status-bar-fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.4} stopColor={ground} stopOpacity={0.8} />
            <Stop offset={1} stopColor={ground} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#status-bar-fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
