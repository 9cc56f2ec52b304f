import { useBottomSheet } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/buttons/Tappable';
import { SPACE } from '@/constants/spacing';
import { Grabber } from './Grabber';

/** A sheet's grabber. A tap does what a drag does, for gloves and for screen readers. */
export function SheetHandle({ restingIndex }: { restingIndex: number }): ReactNode {
  const { animatedIndex, snapToIndex } = useBottomSheet();

  function resize(): void {
    const isResting = Math.round(animatedIndex.get()) === restingIndex;
    snapToIndex(isResting ? restingIndex + 1 : restingIndex);
  }

  return (
    <Tappable aria-label="Resize sheet" hitSlop={SPACE.lg} onPress={resize} style={styles.handle}>
      <Grabber />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  handle: { alignSelf: 'center', paddingHorizontal: SPACE.xxl },
});
