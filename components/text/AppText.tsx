import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import {
  MAX_FONT_SCALE,
  MAX_FONT_SIZE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/text/variants';
import { useColors } from '@/context/ThemeContext';
import { withUnitsTied } from '@/utils/format/phrases';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  /** A colour from the theme. The default is its text colour. */
  color?: string;
  muted?: boolean;
};

export function AppText({
  variant = 'body',
  color,
  muted,
  style,
  children,
  ...props
}: AppTextProps): ReactNode {
  const colors = useColors();
  const defaultColor = muted ? colors.mutedText : colors.text;
  const maxScale = Math.min(MAX_FONT_SCALE, MAX_FONT_SIZE / TEXT_VARIANTS[variant].fontSize);
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[styles[variant], { color: color ?? defaultColor }, style]}
      {...props}
    >
      {typeof children === 'string' ? withUnitsTied(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create(TEXT_VARIANTS);
