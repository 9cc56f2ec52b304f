import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Tappable } from '@/components/buttons/Tappable';
import { AppText } from '@/components/text/AppText';
import { SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

type SwitchRowProps = {
  label: string;
  hint?: string;
  /** Drawn before the label. */
  leading?: ReactNode;
  isOn: boolean;
  onChange(isOn: boolean): void;
};

/** The whole row is the control, since the switch alone is too small for a glove. */
export function SwitchRow({ label, hint, leading, isOn, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={hint}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      {leading}
      <View style={styles.words}>
        <AppText variant="bodyStrong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="caption" muted>
            {hint}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.untouchable}>
        <Switch
          value={isOn}
          thumbColor={colors.onInverse}
          trackColor={{ true: colors.primary.strong, false: colors.mutedText }}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  words: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
