import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { Loaded } from '@/components/layout/Loaded';
import { TabScreen } from '@/components/layout/TabScreen';
import { RouteDownloadOffer } from '@/components/offline/RouteDownloadOffer';
import { SPACE } from '@/constants/spacing';
import { useTourActions } from '@/hooks/tours/useTourActions';
import { useTours } from '@/hooks/tours/useTours';
import type { Tour } from '@/utils/tours/tour';
import { TourCard } from './TourCard';
import { TourMenu } from './TourMenu';

export function ToursScreen(): ReactNode {
  const query = useTours();
  const { planTour } = useTourActions();
  const [menuTour, setMenuTour] = useState<Tour | null>(null);

  const emptyState = (
    <EmptyState
      icon="map-marker-path"
      title="No tours yet — long-press the map to start"
      message="Tours follow the trails, warn of closures and work with no signal."
      action={{ label: 'Plan a tour', onPress: planTour }}
    />
  );

  return (
    <TabScreen
      title="My Tours"
      action={<IconButton icon="plus" label="New tour" onPress={planTour} />}
    >
      <Loaded query={query}>
        {(tours) => (
          <FlatList
            data={tours}
            renderItem={({ item }) => <TourCard tour={item} onOpenMenu={() => setMenuTour(item)} />}
            ListFooterComponent={
              <RouteDownloadOffer
                routes={tours.map((tour) => tour.geometry)}
                purpose="to have your tours’ map with no signal"
              />
            }
            ListEmptyComponent={emptyState}
            contentContainerStyle={styles.list}
          />
        )}
      </Loaded>
      {menuTour && <TourMenu tour={menuTour} onClose={() => setMenuTour(null)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
