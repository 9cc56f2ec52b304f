import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/context/ThemeContext';

/** The hairline between the rows of a list. */
export function Separator(): ReactNode {
  const colors = useColors();
  return <View style={{ height: 1, backgroundColor: colors.separator }} />;
}
