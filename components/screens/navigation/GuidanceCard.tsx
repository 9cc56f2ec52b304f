import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icons/Icon';
import { floatingSurface } from '@/components/layout/floatingSurface';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACE } from '@/constants/spacing';
import { OVER_MAP_FONT_SCALE } from '@/constants/text/variants';
import { useColors } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import { useUnits } from '@/hooks/settings/useUnits';
import { beelineNote, guidanceFor, type Situation } from '@/utils/navigation/guidance';

/** The trip's name, and where the user stands on it. */
export function GuidanceCard({ situation }: { situation: Situation }): ReactNode {
  const colors = useColors();
  const units = useUnits();
  const { text, icon, tone } = guidanceFor(situation, units);
  const beeline = beelineNote(situation, units);
  const isUrgent = tone === 'caution';
  const isOffRoute = situation.progress.stage === 'offRoute';
  useAnnouncement(isOffRoute ? 'Off route' : null);

  return (
    <View
      accessible
      style={[
        styles.card,
        floatingSurface(colors),
        isUrgent && { backgroundColor: colors.caution.soft },
      ]}
    >
      <Icon name={icon} size={28} color={colors[tone].strong} />
      <View style={styles.words}>
        <AppText maxFontSizeMultiplier={OVER_MAP_FONT_SCALE} variant="rowTitle" numberOfLines={1}>
          {situation.course.trip.name}
        </AppText>
        <AppText
          maxFontSizeMultiplier={OVER_MAP_FONT_SCALE}
          variant={isUrgent ? 'bodyStrong' : 'caption'}
          color={isUrgent ? colors.caution.strong : colors.mutedText}
        >
          {text}
        </AppText>
        {beeline && (
          <AppText maxFontSizeMultiplier={OVER_MAP_FONT_SCALE} variant="caption" muted>
            {beeline}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
});
