import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/spacing';
import { AppText } from './AppText';

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <AppText variant="sectionTitle" role="heading" muted style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACE.lg, marginBottom: SPACE.sm },
});
