import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { AppText } from '@/components/text/AppText';
import { SPACE, TOUCH_TARGET } from '@/constants/spacing';

type SheetHeaderProps = {
  title: string;
  subtitle?: string;
  /** Adds an arrow that returns to the sheet before this one. */
  onBack?(): void;
  onClose(): void;
};

export function SheetHeader({ title, subtitle, onBack, onClose }: SheetHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <View style={[styles.words, !onBack && styles.wordsAtMargin]}>
        <AppText variant="sheetTitle" role="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" muted>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingHorizontal: SPACE.xs,
    paddingBottom: SPACE.sm,
  },
  words: { flex: 1, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  wordsAtMargin: { marginLeft: SPACE.md },
});
