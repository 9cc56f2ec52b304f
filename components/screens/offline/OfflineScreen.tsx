import type { ReactNode } from 'react';
import { EmptyState } from '@/components/layout/EmptyState';
import { TabScreen } from '@/components/layout/TabScreen';

export function OfflineScreen(): ReactNode {
  return (
    <TabScreen title="Offline regions">
      <EmptyState icon="snowflake" title="Nothing here yet" />
    </TabScreen>
  );
}
