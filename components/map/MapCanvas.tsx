import { type ReactNode, useMemo } from 'react';
import { useServices, useStores } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';
import { useUnits } from '@/hooks/settings/useUnits';
import { baseStyle } from '@/utils/map/base/baseStyle';
import { showOnly } from '@/utils/map/base/tileSets';

const LOCAL = showOnly('local');

export function MapCanvas(): ReactNode {
  const { map, files } = useServices();
  const colors = useColors();
  const units = useUnits();
  const { viewport, onGestureStart, onMove, onMoveEnd } = useStores().camera.getState();
  const mapStyle = useMemo(() => {
    const tileUrls = { local: files.urlOf('tiles'), online: null };
    return baseStyle({ colors, units, assetsUrl: map.assetsUrl, tileUrls });
  }, [colors, units, map, files]);
  return (
    <map.MapView
      key={`${colors.scheme} ${units}`}
      mapStyle={mapStyle}
      initialCamera={viewport}
      sourceVisibility={LOCAL}
      onGestureStart={onGestureStart}
      onMove={onMove}
      onMoveEnd={onMoveEnd}
    />
  );
}
