import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';
import { OriginNote } from '@/components/features/OriginNote';
import { EmptyState } from '@/components/layout/EmptyState';
import { Loaded } from '@/components/layout/Loaded';
import { TabScreen } from '@/components/layout/TabScreen';
import { listStyles } from '@/components/layout/listStyles';
import { usePullToRefresh } from '@/hooks/feed/usePullToRefresh';
import { useSavedListings } from '@/hooks/saved/useSavedListings';
import { useListOrigin } from '@/hooks/screens/useListOrigin';
import { useOpenTab } from '@/hooks/screens/useOpenTab';
import type { SavedPlace } from '@/utils/saved/savedPlace';
import { NoteDialog } from './NoteDialog';
import { SavedPlaceCard } from './SavedPlaceCard';

export function SavedPlacesScreen(): ReactNode {
  const openTab = useOpenTab();
  const origin = useListOrigin();
  const query = useSavedListings();
  const pullToRefresh = usePullToRefresh();
  const [noting, setNoting] = useState<SavedPlace | null>(null);

  const emptyState = (
    <EmptyState
      icon="bookmark-outline"
      title="No saved places yet"
      message="Tap Save on a sno-park, trail or business to keep it here with your own note."
      action={{ label: 'Find a place', onPress: () => openTab('Map') }}
    />
  );
  return (
    <TabScreen title="Saved places">
      <Loaded query={query}>
        {(listings) => (
          <FlatList
            data={listings}
            keyExtractor={({ place }) => place.featureId}
            renderItem={({ item }) => (
              <SavedPlaceCard
                listing={item}
                from={origin.position}
                onEditNote={() => setNoting(item.place)}
              />
            )}
            {...pullToRefresh}
            ListEmptyComponent={emptyState}
            ListFooterComponent={listings.length > 0 ? <OriginNote origin={origin} /> : null}
            contentContainerStyle={listStyles.cards}
          />
        )}
      </Loaded>
      {noting && <NoteDialog place={noting} onClose={() => setNoting(null)} />}
    </TabScreen>
  );
}
