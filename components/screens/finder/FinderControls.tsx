import type { ReactNode } from 'react';
import { MapControls } from '@/components/map/MapControls';
import { BackToTrailheadButton } from '@/components/screens/navigation/BackToTrailheadButton';
import { ClosuresButton } from './ClosuresButton';

type FinderControlsProps = {
  sheetHeight?: number;
  /** With half of the map covered, there is room only for the buttons that help to choose. */
  isCramped?: boolean;
};

export function FinderControls({ sheetHeight, isCramped }: FinderControlsProps): ReactNode {
  return (
    <MapControls sheetHeight={sheetHeight}>
      <ClosuresButton isCramped={isCramped} />
      {!isCramped && <BackToTrailheadButton />}
    </MapControls>
  );
}
