import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { Tone } from '@/constants/colors/types';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

type BadgeProps = { label: string; tone: Tone; icon?: IconName };

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  const { strong, soft } = useColors()[tone];
  return (
    <View style={[styles.badge, { backgroundColor: soft }]}>
      {icon && <Icon name={icon} size={16} color={strong} />}
      <AppText variant="captionStrong" color={strong} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
