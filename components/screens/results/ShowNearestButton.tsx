import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { bboxAround } from '@/common/bbox';
import type { Bbox, Position } from '@/common/geometry';
import { Button } from '@/components/buttons/Button';
import { SPACE } from '@/constants/spacing';
import { rankMatches } from '@/data/finder/matches';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import type { FilterState } from '@/utils/filter/filterState';

/** Enough country around a match to show its trails and the road to it. */
const SURROUNDINGS_M = 2500;

type ShowNearestButtonProps = { filter: FilterState; from: Position; onFrame(bbox: Bbox): void };

/** Frames the match that heads the list. */
export function ShowNearestButton({ filter, from, onFrame }: ShowNearestButtonProps): ReactNode {
  const query = useFeedQuery(['first match', filter, from], (db, now) =>
    rankMatches(db, filter, now, { from, limit: 1 }),
  );
  const nearest = query.data?.at(0)?.summary;
  if (!nearest) return null;
  return (
    <Button
      label="Show the nearest"

      emphasis="soft"
      onPress={() => onFrame(bboxAround(nearest.position, SURROUNDINGS_M))}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACE.lg, marginBottom: SPACE.md },
});
