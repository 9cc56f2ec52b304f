import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/buttons/IconButton';
import { FilterSheet } from '@/components/screens/filter/FilterSheet';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useStores } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';
import { countChoices } from '@/utils/filter/filterState';

const BADGE_SIZE = 22;

export function FilterButton(): ReactNode {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const count = useStore(useStores().filter, ({ filter }) => countChoices(filter));
  const isActive = count > 0;
  return (
    <>
      <IconButton
        floating
        icon="tune-variant"
        label={isActive ? `Filters, ${count} active` : 'Filters'}
        color={isActive ? colors.primary.strong : undefined}
        onPress={() => setIsOpen(true)}
      >
        {isActive && (
          <View style={[styles.badge, { backgroundColor: colors.primary.strong }]}>
            <AppText variant="captionStrong" color={colors.onStrong} maxFontSizeMultiplier={1}>
              {count}
            </AppText>
          </View>
        )}
      </IconButton>
      {isOpen && <FilterSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -SPACE.xs,
    right: -SPACE.xs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
