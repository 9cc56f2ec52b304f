import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { Tappable } from '@/components/buttons/Tappable';
import { Icon } from '@/components/icons/Icon';
import { floatingSurface } from '@/components/layout/floatingSurface';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import type { BannerContent } from '@/hooks/map/banners/bannerContent';

/** Banners stack over the map, and at twice their size would hide it. */
const MAX_FONT_SCALE = 1.4;

export function Banner({ icon, message, strong, action, onDismiss }: BannerContent): ReactNode {
  const colors = useColors();
  const color = strong ? colors.onInverse : colors.text;
  const ground = strong ? { backgroundColor: colors.inverse } : floatingSurface(colors);
  return (
    <View role="status" aria-live="polite" style={[styles.banner, ground]}>
      <Icon name={icon} size={20} color={color} />
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Tappable onPress={action.onPress} style={[styles.action, !onDismiss && styles.last]}>
          <AppText
            variant="captionStrong"
            color={strong ? colors.actionOnInverse : colors.primary.strong}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {action.label}
          </AppText>
        </Tappable>
      )}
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
  message: { flex: 1, padding: SPACE.sm },
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  last: { paddingRight: SPACE.lg },
});
