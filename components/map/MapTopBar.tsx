import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { MapBanners } from './banners/MapBanners';

/** A row that floats under the status bar, with the map's banners below it. */
export function MapTopBar({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  const { measure } = useStores().camera.getState();
  return (
    <View
      style={[styles.bar, { paddingTop: top + SPACE.sm }]}
      onLayout={({ nativeEvent }) => measure({ top: nativeEvent.layout.height })}
    >
      <View style={styles.row}>{children}</View>
      <MapBanners />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: SPACE.lg,
    right: SPACE.lg,
    gap: SPACE.sm,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, pointerEvents: 'box-none' },
});
