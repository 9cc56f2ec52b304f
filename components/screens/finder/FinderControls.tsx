import type { ReactNode } from 'react';
import { MapControls } from '@/components/map/MapControls';
import { BackToTrailheadButton } from '@/components/screens/navigation/BackToTrailheadButton';
import { ClosuresButton } from './ClosuresButton';

export function FinderControls({ sheetHeight }: { sheetHeight?: number }): ReactNode {
  return (
    <MapControls sheetHeight={sheetHeight}>
      <ClosuresButton />
      <BackToTrailheadButton />
    </MapControls>
  );
}
