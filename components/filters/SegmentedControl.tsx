import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/buttons/Tappable';
import { floatingSurface } from '@/components/layout/floatingSurface';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { useServices } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';

type SegmentedControlProps<Value> = {
  /** What a screen reader calls the group. */
  label: string;
  options: { value: Value; label: string }[];
  selected: Value;
  onSelect(value: Value): void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  selected,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const { haptics } = useServices();

  function select(value: Value): void {
    haptics.play('selection');
    onSelect(value);
  }

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.background }]}
    >
      {options.map((option) => {
        const isSelected = option.value === selected;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={SPACE.xs}
            onPress={() => select(option.value)}
            style={[styles.segment, isSelected && floatingSurface(colors)]}
          >
            <AppText variant="bodyStrong" muted={!isSelected}>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.xs, borderRadius: RADIUS.button },
  segment: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: TOUCH_TARGET - 2 * SPACE.xs,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.button - SPACE.xs,
  },
});
