import type { ReactNode } from 'react';
import { LayersButton } from '@/components/map/LayersButton';
import { MapControls } from '@/components/map/MapControls';
import { MapTopBar } from '@/components/map/MapTopBar';

/** The bars, buttons and sheets of whatever the user is doing on the map. */
export function ModeOverlay(): ReactNode {
  return (
    <>
      <MapTopBar>
        <LayersButton />
      </MapTopBar>
      <MapControls />
    </>
  );
}
