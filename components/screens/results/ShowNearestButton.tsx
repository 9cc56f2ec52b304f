import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { bboxAround } from '@/common/bbox';
import { Button } from '@/components/buttons/Button';
import { SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useMatchCount } from '@/hooks/finder/useMatchCount';
import { useSheetHeight } from '@/hooks/finder/useSheetHeight';
import type { FeatureSummary } from '@/utils/features/featureSummary';
import type { FilterState } from '@/utils/filter/filterState';

/** Enough country around a match to show its trails and the road to it. */
const SURROUNDINGS_M = 4000;

type ShowNearestButtonProps = { filter: FilterState; nearest: FeatureSummary; onFrame(): void };

/** Shows only while no match is in view. */
export function ShowNearestButton({ filter, nearest, onFrame }: ShowNearestButtonProps): ReactNode {
  const { camera } = useStores();
  const sheetHeight = useSheetHeight();
  const count = useMatchCount(filter);
  if (count?.inView !== 0) return null;

  function frameNearest(): void {
    camera.getState().frame(bboxAround(nearest.position, SURROUNDINGS_M), { sheetHeight });
    onFrame();
  }

  return (
    <Button
      label="Show the nearest"
      icon="map-search-outline"
      emphasis="soft"
      onPress={frameNearest}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: SPACE.md },
});
