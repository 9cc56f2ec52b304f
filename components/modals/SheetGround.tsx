import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { floatingSurface } from '@/components/layout/floatingSurface';
import { RADIUS } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

/** What a sheet is drawn on. A screen reader takes the library's own for a slider. */
export function SheetGround({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, styles.ground, floatingSurface(useColors())]} />;
}

const styles = StyleSheet.create({
  ground: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
});
