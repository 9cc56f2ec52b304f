import { type ReactNode, useMemo } from 'react';
import { useServices, useStores } from '@/context/AppContext';
import { TILE_FOLDER } from '@/data/downloads/paths';
import type { MapEdition } from '@/hooks/map/useMapEdition';
import { useTileSet } from '@/hooks/map/useTileSet';
import { baseStyle } from '@/utils/map/base/baseStyle';
import { showOnly } from '@/utils/map/base/tileSets';

/** The map view with its base map. The camera is kept outside it, and so outlives a remount. */
export function MapCanvas({ edition }: { edition: MapEdition }): ReactNode {
  const { map, files, feedUrl } = useServices();
  const { viewport, onGestureStart, onMove, onMoveEnd } = useStores().camera.getState();
  const { colors, units, tileVersion, installed } = edition;

  const mapStyle = useMemo(() => {
    const tileUrls = {
      local: files.urlOf(TILE_FOLDER),
      online: tileVersion && `${feedUrl}/tiles/${encodeURIComponent(tileVersion)}`,
    };
    return baseStyle({ colors, units, assetsUrl: map.assetsUrl, tileUrls });
  }, [colors, units, tileVersion, map, files, feedUrl]);

  const tileSet = useTileSet(edition);
  const sourceVisibility = useMemo(() => showOnly(tileSet), [tileSet]);
  const packChecksums = installed.map((region) => region.tileChecksum);

  return (
    <map.MapView
      key={[colors.scheme, units, tileVersion, ...packChecksums].join()}
      mapStyle={mapStyle}
      initialCamera={viewport}
      sourceVisibility={sourceVisibility}
      onGestureStart={onGestureStart}
      onMove={onMove}
      onMoveEnd={onMoveEnd}
    />
  );
}
