import type { ReactNode } from 'react';
import { EmptyState } from '@/components/layout/EmptyState';
import { TabScreen } from '@/components/layout/TabScreen';

export function EventsScreen(): ReactNode {
  return (
    <TabScreen title="Events">
      <EmptyState icon="snowflake" title="Nothing here yet" />
    </TabScreen>
  );
}
