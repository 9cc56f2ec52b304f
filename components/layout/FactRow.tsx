import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/buttons/Tappable';
import { Icon } from '@/components/icons/Icon';
import { AppText } from '@/components/text/AppText';
import type { IconName } from '@/constants/icons';
import { SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

type FactRowProps = {
  icon: IconName;
  label: string;
  value: string;
  /** Small print under the value. */
  note?: string;
  /** What a tap does, and the icon that hints at it. */
  action?: { icon: IconName; onPress(): void };
};

/** A labelled fact under a hairline. */
export function FactRow({ icon, label, value, note, action }: FactRowProps): ReactNode {
  const colors = useColors();
  const row = (
    <View style={[styles.row, { borderColor: colors.separator }]}>
      <Icon name={icon} color={colors.mutedText} />
      <View style={styles.words}>
        <AppText variant="caption" muted>
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
        {note ? (
          <AppText variant="caption" muted>
            {note}
          </AppText>
        ) : null}
      </View>
      {action && <Icon name={action.icon} size={22} color={colors.primary.strong} />}
    </View>
  );
  return action ? (
    <Tappable onPress={action.onPress}>{row}</Tappable>
  ) : (
    <View accessible>{row}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
  },
  words: { flex: 1 },
});
