import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ACTIVITY_LABELS } from '@/common/labels';
import type { Activity } from '@/common/vocabulary';
import { Tappable } from '@/components/buttons/Tappable';
import { Icon } from '@/components/icons/Icon';
import { floatingSurface } from '@/components/layout/floatingSurface';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { AppText } from '@/components/text/AppText';
import { SportChips } from '@/components/tours/SportChips';
import { ACTIVITY_ICONS } from '@/constants/icons';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { OVER_MAP_FONT_SCALE } from '@/constants/text/variants';
import { useStores } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';

const SHEET_HEIGHT = 380;

/** Shows the draft's sport, and opens the sheet that changes it. */
export function SportButton({ sport }: { sport: Activity }): ReactNode {
  const colors = useColors();
  const { planner } = useStores();
  const [isOpen, setIsOpen] = useState(false);

  function choose(chosen: Activity): void {
    if (chosen !== sport) planner.getState().setSport(chosen);
    setIsOpen(false);
  }

  return (
    <>
      <Tappable
        aria-label={`Sport: ${ACTIVITY_LABELS[sport]}`}
        onPress={() => setIsOpen(true)}
        style={[styles.pill, floatingSurface(colors)]}
      >
        <Icon name={ACTIVITY_ICONS[sport]} color={colors.map.sports[sport]} />
        <AppText
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={OVER_MAP_FONT_SCALE}
          style={styles.label}
        >
          {ACTIVITY_LABELS[sport]}
        </AppText>
        <Icon name="chevron-down" />
      </Tappable>
      {isOpen && (
        <ModalSheet title="Sport" height={SHEET_HEIGHT} onClose={() => setIsOpen(false)}>
          <SportChips selected={sport} onSelect={choose} />
          <AppText muted>
            The route prefers this sport’s trails. Snowmobiles keep to their own trails and to
            roads.
          </AppText>
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.pill,
  },
  label: { flex: 1 },
});
