import BottomSheet from '@gorhom/bottom-sheet';
import { type ReactNode, type Ref, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetHandle } from './SheetHandle';
import { SHEET_LOOK } from './sheetLook';

type MapSheetProps = {
  /** What a screen reader calls the sheet. */
  label: string;
  /** Where it can rest below full height, lowest first. It opens at the last of these. */
  heights: number[];
  /** Lets it be dragged away. */
  onClose?(): void;
  /** Reports the index into `heights` that it is snapping to. One past the last is full height. */
  onSnap?(index: number): void;
  ref?: Ref<BottomSheet>;
  children: ReactNode;
};

/** A sheet that opens part-way, leaves the map above it in use, and drags to full height. */
export function MapSheet({
  label,
  heights,
  onClose,
  onSnap,
  ref,
  children,
}: MapSheetProps): ReactNode {
  const { top } = useSafeAreaInsets();
  const snapPoints = useMemo(() => [...heights, '100%'], [heights]);
  const restingIndex = heights.length - 1;
  const renderHandle = useCallback(
    () => <SheetHandle restingIndex={restingIndex} />,
    [restingIndex],
  );
  return (
    <BottomSheet
      ref={ref}
      index={restingIndex}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enablePanDownToClose={onClose !== undefined}
      topInset={top}
      handleComponent={renderHandle}
      onAnimate={(_, toIndex) => onSnap?.(toIndex)}
      onChange={onSnap}
      onClose={onClose}
      {...SHEET_LOOK}
    >
      <View role="region" aria-label={label} style={styles.sheet}>
        {children}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1 },
});
