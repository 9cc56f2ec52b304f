import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoverageVeil } from '@/components/map/CoverageVeil';
import { FeatureLayers } from '@/components/map/FeatureLayers';
import { GpsDot } from '@/components/map/GpsDot';
import { MapCanvas } from '@/components/map/MapCanvas';
import { StatusBarFade } from '@/components/map/StatusBarFade';
import { MapThemeContext } from '@/context/MapThemeContext';
import { useMapEdition } from '@/hooks/map/useMapEdition';
import { useMeasuredScreen } from '@/hooks/map/useMeasuredScreen';
import { useOpenClusters } from '@/hooks/map/useOpenClusters';
import { ModeOverlay } from './ModeOverlay';

/** Each part watches its own store, so no pan, GPS fix or download renders this screen again. */
export function MapScreen(): ReactNode {
  const edition = useMapEdition();
  const onLayout = useMeasuredScreen();
  useOpenClusters();
  return (
    <MapThemeContext value={edition.colors}>
      <View style={styles.screen} onLayout={onLayout}>
        <MapCanvas edition={edition} />
        <CoverageVeil />
        <FeatureLayers />
        <GpsDot />
        <StatusBarFade />
        <ModeOverlay />
      </View>
    </MapThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
