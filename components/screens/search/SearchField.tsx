import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/spacing';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/text/variants';
import { useColors } from '@/context/ThemeContext';
import { useAppNavigation } from '@/hooks/screens/useAppNavigation';

/** Longer than any place's name. */
const MAX_LENGTH = 120;

type SearchFieldProps = { value: string; onChange(value: string): void };

export function SearchField({ value, onChange }: SearchFieldProps): ReactNode {
  const colors = useColors();
  const navigation = useAppNavigation();
  return (
    <View style={[styles.pill, { backgroundColor: colors.neutral.soft }]}>
      <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
      <TextInput
        role="searchbox"
        aria-label="Search"
        placeholder="Places, trails, roads, towns"
        value={value}
        onChangeText={onChange}
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={MAX_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.mutedText}
        keyboardAppearance={colors.scheme}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          color={colors.mutedText}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  input: { ...TEXT_VARIANTS.body, flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, outlineWidth: 0 },
});
