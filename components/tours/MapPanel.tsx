import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { floatingSurface } from '@/components/layout/floatingSurface';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';
import { useHideTabBar } from '@/hooks/map/useHideTabBar';

type MapPanelProps = {
  /** A row that stays in place under the content. */
  buttons: ReactNode;
  onHeightChange(height: number): void;
  children: ReactNode;
};

/** Takes the tab bar's place. It is as tall as its content, which scrolls before it hides the map. */
export function MapPanel({ buttons, onHeightChange, children }: MapPanelProps): ReactNode {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  useHideTabBar();
  return (
    <View
      style={[styles.panel, floatingSurface(colors), { paddingBottom: Math.max(bottom, SPACE.md) }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <ScrollView
        persistentScrollbar
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '50%',
    gap: SPACE.md,
    paddingTop: SPACE.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
});
