import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { ClosureBadge } from '@/components/badges/ClosureBadge';
import { Tappable } from '@/components/buttons/Tappable';
import { floatingSurface } from '@/components/layout/floatingSurface';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { OVER_MAP_FONT_SCALE } from '@/constants/text/variants';
import { useStores } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';
import { emergenciesInView } from '@/data/finder/emergenciesInView';
import { useFeedQuery } from '@/hooks/feed/useFeedQuery';
import { formatCount } from '@/utils/format/numbers';

/** Counts the emergency closures in view and opens their list. With none in view it is not there. */
export function ClosuresButton({ isCramped }: { isCramped?: boolean }): ReactNode {
  const colors = useColors();
  const { camera, selection } = useStores();
  const view = useStore(camera, ({ viewport }) => viewport.bounds);
  const { data: featureIds = [] } = useFeedQuery(
    ['emergencies in view', view],
    (db, now) => emergenciesInView(db, view, now),
    { keepsPrevious: true },
  );
  if (featureIds.length === 0) return null;

  function openList(): void {
    selection
      .getState()
      .select({ type: 'shortList', title: 'Emergency closures in view', featureIds });
  }

  return (
    <Tappable
      aria-label={`${formatCount(featureIds.length, 'emergency closure')} in view`}
      onPress={openList}
      style={[styles.pill, floatingSurface(colors)]}
    >
      <ClosureBadge size={24} />
      <AppText
        variant="captionStrong"
        color={colors.closed.strong}
        maxFontSizeMultiplier={OVER_MAP_FONT_SCALE}
      >
        {isCramped ? featureIds.length : formatCount(featureIds.length, 'closure')}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
});
