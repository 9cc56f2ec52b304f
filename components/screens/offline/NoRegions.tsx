import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/layout/EmptyState';
import { useColors } from '@/context/ThemeContext';
import { useFeed } from '@/hooks/feed/useFeed';
import { feedStatusOf } from '@/stores/feedStore';

/** Stands in for the list until the first sync has brought it. */
export function NoRegions(): ReactNode {
  const colors = useColors();
  const isSyncing = useFeed((feed) => feed.isSyncing);
  const refresh = useFeed((feed) => feed.refresh);
  const isOffline = useFeed(feedStatusOf) === 'offline';
  if (isSyncing) {
    return (
      <ActivityIndicator
        aria-label="Loading regions"
        color={colors.primary.strong}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'sync-alert'}
      title={isOffline ? 'Regions need a connection' : 'Regions could not be loaded'}
      message="Download a region while you have signal, and its map works without any."
      action={{ label: 'Try again', onPress: refresh }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1 },
});
