import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/text/AppText';
import { SPACE } from '@/constants/spacing';
import { useColors } from '@/context/ThemeContext';

type ScreenProps = {
  title: string;
  /** A button before the title. */
  leading?: ReactNode;
  /** Buttons after the title. */
  trailing?: ReactNode;
  children: ReactNode;
};

/** A large title over the page's ground. Use it through `TabScreen` or `PageScreen`. */
export function Screen({ title, leading, trailing, children }: ScreenProps): ReactNode {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: top }]}>
      <View style={styles.header}>
        {leading}
        <AppText
          variant="screenTitle"
          role="heading"
          style={[styles.title, !leading && styles.titleAtMargin]}
        >
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  title: { flex: 1 },
  titleAtMargin: { marginLeft: SPACE.md },
});
