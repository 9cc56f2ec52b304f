import type BottomSheet from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Bbox } from '@/common/geometry';
import { MapSheet } from '@/components/modals/MapSheet';
import { FinderControls } from '@/components/screens/finder/FinderControls';
import { SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useSheetHeight } from '@/hooks/finder/useSheetHeight';
import { useOrigin } from '@/hooks/map/useOrigin';
import { useBackPress } from '@/hooks/screens/useBackPress';
import type { FilterState } from '@/utils/filter/filterState';
import { ResultHeader } from './ResultHeader';
import { ResultList } from './ResultList';

const LOWERED = 0;
const PART_WAY = 1;
const HANDLE_HEIGHT = SPACE.lg;

type ResultSheetProps = {
  filter: FilterState;
  /** Under another sheet it stays mounted, so that Back returns to the same spot in the list. */
  isCovered: boolean;
};

/** The matches of the applied filter. It can be lowered to its header, and goes with the filter. */
export function ResultSheet({ filter, isCovered }: ResultSheetProps): ReactNode {
  const { camera } = useStores();
  const sheet = useRef<BottomSheet>(null);
  const [restingAt, setRestingAt] = useState(PART_WAY);
  // Taken once: the list must not reorder itself as the map flies to one of its rows.
  const [origin] = useState(useOrigin());

  const tabBarHeight = useStore(camera, ({ screen }) => screen.bottom);
  const [headerHeight, setHeaderHeight] = useState(TOUCH_TARGET);
  const partWayHeight = useSheetHeight();
  // With very large text the header alone could outgrow the next height, and they must ascend.
  const loweredHeight = Math.min(tabBarHeight + HANDLE_HEIGHT + headerHeight, partWayHeight - 1);
  const heights = useMemo(() => [loweredHeight, partWayHeight], [loweredHeight, partWayHeight]);

  const sheetHeight = restingAt === LOWERED ? loweredHeight : partWayHeight;

  const takesBack = !isCovered && restingAt !== LOWERED;
  useBackPress(takesBack ? () => sheet.current?.snapToIndex(LOWERED) : undefined);

  function frame(bbox: Bbox): void {
    if (restingAt > PART_WAY) sheet.current?.snapToIndex(PART_WAY);
    camera.getState().frame(bbox, { sheetHeight });
  }

  return (
    <View aria-hidden={isCovered} style={[styles.layer, isCovered && styles.covered]}>
      <FinderControls sheetHeight={sheetHeight} isCramped={restingAt !== LOWERED} />
      <MapSheet ref={sheet} label="Results" heights={heights} onSnap={setRestingAt}>
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          <ResultHeader filter={filter} origin={origin} sheetHeight={sheetHeight} onFrame={frame} />
        </View>
        <ResultList filter={filter} from={origin.position} bottomInset={tabBarHeight} />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  // Moved aside rather than hidden, since a list that is not displayed forgets its scroll position.
  covered: { opacity: 0, transform: [{ translateX: '-100%' }] },
});
