import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapCanvas } from '@/components/map/MapCanvas';
import { MapThemeContext } from '@/context/MapThemeContext';
import { useColors } from '@/context/ThemeContext';
import { useGps } from '@/hooks/map/useGps';
import { useMeasuredScreen } from '@/hooks/map/useMeasuredScreen';
import { ModeOverlay } from './ModeOverlay';

export function MapScreen(): ReactNode {
  const colors = useColors();
  const onLayout = useMeasuredScreen();
  useGps();
  return (
    <MapThemeContext value={colors}>
      <View style={styles.screen} onLayout={onLayout}>
        <MapCanvas />
        <ModeOverlay />
      </View>
    </MapThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
