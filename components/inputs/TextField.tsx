import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/text/variants';
import { useColors } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/app/useAnnouncement';

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  error?: string | null;
  /** Shown beside the label, such as "12 / 500". */
  counter?: string;
};

export function TextField({ label, error, counter, ...props }: TextFieldProps): ReactNode {
  const colors = useColors();
  const borderColor = error ? colors.closed.strong : colors.separator;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="captionStrong" muted>
          {label}
        </AppText>
        <AppText variant="caption" muted>
          {counter}
        </AppText>
      </View>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.mutedText}
        keyboardAppearance={colors.scheme}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { color: colors.text, backgroundColor: colors.background, borderColor },
        ]}
        {...props}
      />
      {error ? (
        <AppText variant="caption" role="alert" color={colors.closed.strong}>
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    ...TEXT_VARIANTS.body,
    minHeight: TOUCH_TARGET,
    padding: SPACE.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  multiline: { height: 120, textAlignVertical: 'top' },
});
