import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/icons/Icon';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

/** Far enough that a scroll which drifts sideways deletes nothing. */
const SWIPE_DISTANCE = 110;

type SwipeToDeleteProps = { onDelete(): Promise<void>; children: ReactNode };

/** A screen reader cannot swipe, so the card needs a Delete button too. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const colors = useColors();
  const swipeable = useRef<SwipeableMethods>(null);

  // If the delete fails the card is still here, and has to slide back.
  async function deleteAndClose(): Promise<void> {
    await onDelete();
    swipeable.current?.close();
  }

  const underlay = (
    <View style={[styles.underlay, { backgroundColor: colors.closed.strong }]}>
      <Icon name="trash-can-outline" color={colors.onStrong} />
    </View>
  );
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SWIPE_DISTANCE}
      renderRightActions={() => underlay}
      onSwipeableOpen={deleteAndClose}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  underlay: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.xl,
    borderRadius: RADIUS.card,
  },
});
