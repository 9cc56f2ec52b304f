import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { RADIUS, SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg, borderRadius: RADIUS.card },
});
