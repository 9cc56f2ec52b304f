import type { ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { TabScreen } from '@/components/layout/TabScreen';
import { SectionTitle } from '@/components/text/SectionTitle';
import { SPACE } from '@/constants/spacing';
import { usePullToRefresh } from '@/hooks/feed/usePullToRefresh';
import { useRegionSections } from '@/hooks/offline/useRegionSections';
import { FeedNotice } from './FeedNotice';
import { NoRegions } from './NoRegions';
import { RegionCard } from './RegionCard';
import { StorageCard } from './StorageCard';
import { UpdateAllButton } from './UpdateAllButton';

export function OfflineScreen(): ReactNode {
  const sections = useRegionSections();
  const pullToRefresh = usePullToRefresh();
  return (
    <TabScreen title="Offline regions">
      <SectionList
        sections={sections}
        renderItem={({ item }) => <RegionCard region={item} />}
        renderSectionHeader={({ section }) => <SectionTitle>{section.title}</SectionTitle>}
        stickySectionHeadersEnabled={false}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={sections.length > 0 ? Overview : null}
        ListEmptyComponent={NoRegions}
        contentContainerStyle={styles.list}
        {...pullToRefresh}
      />
    </TabScreen>
  );
}

function Overview(): ReactNode {
  return (
    <View style={styles.overview}>
      <StorageCard />
      <FeedNotice />
      <UpdateAllButton />
    </View>
  );
}

function Gap(): ReactNode {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  overview: { gap: SPACE.md },
  gap: { height: SPACE.md },
});
