import type BottomSheet from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { MapSheet } from '@/components/modals/MapSheet';
import { DetailSheet } from '@/components/screens/detail/DetailSheet';
import { SpotSheet } from '@/components/screens/detail/SpotSheet';
import { useStores } from '@/context/AppContext';
import { useSheetHeight } from '@/hooks/finder/useSheetHeight';
import { useHideTabBar } from '@/hooks/map/useHideTabBar';
import { useBackPress } from '@/hooks/screens/useBackPress';
import type { Selection } from '@/stores/selectionStore';
import { ShortListSheet } from './ShortListSheet';

/** The one sheet in which a Detail, a spot or a short list shows. */
export function SelectionSheet({ selection }: { selection: Selection }): ReactNode {
  const { goBack, clear } = useStores().selection.getState();
  const sheet = useRef<BottomSheet>(null);
  const height = useSheetHeight();
  const heights = useMemo(() => [height], [height]);
  useHideTabBar();
  useBackPress(goBack);

  // Each selection opens part-way, so that its place on the map is in sight.
  useEffect(() => sheet.current?.snapToIndex(0), [selection]);

  return (
    <MapSheet ref={sheet} label="Details" heights={heights} onClose={clear}>
      <SelectionView key={JSON.stringify(selection)} selection={selection} />
    </MapSheet>
  );
}

function SelectionView({ selection }: { selection: Selection }): ReactNode {
  switch (selection.type) {
    case 'feature':
      return <DetailSheet featureId={selection.featureId} tappedAt={selection.tappedAt} />;
    case 'spot':
      return <SpotSheet spot={selection.spot} />;
    case 'shortList':
      return <ShortListSheet list={selection} />;
  }
}
