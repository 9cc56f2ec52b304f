import type { ReactNode } from 'react';
import { EmptyState } from '@/components/layout/EmptyState';
import { TabScreen } from '@/components/layout/TabScreen';

export function MapScreen(): ReactNode {
  return (
    <TabScreen title="Map">
      <EmptyState icon="snowflake" title="Nothing here yet" />
    </TabScreen>
  );
}
