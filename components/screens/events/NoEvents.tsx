import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyState } from '@/components/layout/EmptyState';
import { listStyles } from '@/components/layout/listStyles';
import { useFeed } from '@/hooks/feed/useFeed';
import { usePullToRefresh } from '@/hooks/feed/usePullToRefresh';

export function NoEvents(): ReactNode {
  const hasSynced = useFeed((feed) => feed.lastSyncAt !== null);
  const { refreshing, onRefresh } = usePullToRefresh();
  return (
    <ScrollView contentContainerStyle={listStyles.cards}>
      <EmptyState
        icon="calendar-blank-outline"
        title={hasSynced ? 'No upcoming events' : 'Events not loaded yet'}
        message="Races, rides and festivals show here once they are listed, and stay with no signal."
        action={{ label: refreshing ? 'Checking…' : 'Check for events', onPress: onRefresh }}
      />
    </ScrollView>
  );
}
