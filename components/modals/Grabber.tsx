import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

/** The bar at the top of a sheet, which shows that it can be dragged. */
export function Grabber(): ReactNode {
  const colors = useColors();
  return <View style={[styles.grabber, { backgroundColor: colors.separator }]} />;
}

const styles = StyleSheet.create({
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: SPACE.xs,
    marginTop: SPACE.sm,
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
});
