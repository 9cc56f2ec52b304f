import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { Tappable } from '@/components/buttons/Tappable';
import { Icon } from '@/components/icons/Icon';
import { floatingSurface } from '@/components/layout/floatingSurface';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { OVER_MAP_FONT_SCALE } from '@/constants/text/variants';
import { useColors } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';
import type { BannerContent } from '@/hooks/map/banners/bannerContent';

export function Banner({ icon, message, strong, action, onDismiss }: BannerContent): ReactNode {
  const colors = useColors();
  const color = strong ? colors.onInverse : colors.text;
  const ground = strong ? { backgroundColor: colors.inverse } : floatingSurface(colors);
  useAnnouncement(strong ? message : null);
  return (
    <View role="status" style={[styles.banner, ground]}>
      <Icon name={icon} size={20} color={color} />
      <View style={[styles.words, !onDismiss && styles.wordsAtEnd]}>
        <AppText
          variant="captionStrong"
          color={color}
          maxFontSizeMultiplier={OVER_MAP_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </AppText>
        {action && (
          <Tappable onPress={action.onPress} style={styles.action}>
            <AppText
              variant="captionStrong"
              color={strong ? colors.actionOnInverse : colors.primary.strong}
              maxFontSizeMultiplier={OVER_MAP_FONT_SCALE}
            >
              {action.label}
            </AppText>
          </Tappable>
        )}
      </View>
      {onDismiss && (
        <IconButton icon="close" label="Dismiss" color={colors.mutedText} onPress={onDismiss} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.md,
    borderRadius: RADIUS.button,
  },
  // The action drops to a line of its own when large text leaves the message too little room.
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    paddingLeft: SPACE.sm,
  },
  wordsAtEnd: { paddingRight: SPACE.md },
  message: { flexGrow: 1, flexBasis: 110, paddingVertical: SPACE.sm },
  action: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
