import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '@/components/layout/EmptyState';
import { useColors } from '@/context/ThemeContext';

export function CrashScreen({ onRestart }: { onRestart(): void }): ReactNode {
  const colors = useColors();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title="Snowblaze hit a problem"
          message="Your tours, saved places and downloaded regions are safe on this phone."
          action={{ label: 'Restart', onPress: onRestart }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
