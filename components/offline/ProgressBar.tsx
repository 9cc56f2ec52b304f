import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

const HEIGHT = 6;

type ProgressBarProps = {
  /** From 0 to 1. */
  fraction: number;
  /** What a screen reader says. */
  label: string;
};

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.separator }]}
    >
      {fraction > 0 && (
        <View
          style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary.strong }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: HEIGHT, minWidth: 2 * HEIGHT, borderRadius: RADIUS.pill },
});
