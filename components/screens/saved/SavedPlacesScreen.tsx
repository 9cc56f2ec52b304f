import type { ReactNode } from 'react';
import { EmptyState } from '@/components/layout/EmptyState';
import { TabScreen } from '@/components/layout/TabScreen';

export function SavedPlacesScreen(): ReactNode {
  return (
    <TabScreen title="Saved places">
      <EmptyState icon="snowflake" title="Nothing here yet" />
    </TabScreen>
  );
}
