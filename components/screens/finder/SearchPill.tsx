import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SettingsButton } from '@/components/buttons/SettingsButton';
import { Tappable } from '@/components/buttons/Tappable';
import { Icon } from '@/components/icons/Icon';
import { floatingSurface } from '@/components/layout/floatingSurface';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { OVER_MAP_FONT_SCALE } from '@/constants/text/variants';
import { useColors } from '@/context/ThemeContext';
import { useAppNavigation } from '@/hooks/screens/useAppNavigation';

/** The screen's width at the normal text size. */
const ROOM_FOR_WHOLE_PROMPT = 380;

/** Looks like a field, and opens the Search screen. */
export function SearchPill(): ReactNode {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.pill, floatingSurface(colors)]}>
      <Tappable
        aria-label="Search"
        onPress={() => navigation.navigate('Search')}
        style={styles.search}
      >
        <Icon name="magnify" />
        <AppText
          muted
          numberOfLines={1}
          maxFontSizeMultiplier={OVER_MAP_FONT_SCALE}
          style={styles.prompt}
        >
          {width / fontScale < ROOM_FOR_WHOLE_PROMPT ? 'Search' : 'Search places, trails'}
        </AppText>
      </Tappable>
      <SettingsButton color={colors.mutedText} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flex: 1, flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.pill },
  search: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingLeft: SPACE.md,
  },
  prompt: { flex: 1 },
});
