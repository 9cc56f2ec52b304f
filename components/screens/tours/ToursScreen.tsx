import type { ReactNode } from 'react';
import { EmptyState } from '@/components/layout/EmptyState';
import { TabScreen } from '@/components/layout/TabScreen';

export function ToursScreen(): ReactNode {
  return (
    <TabScreen title="My Tours">
      <EmptyState icon="snowflake" title="Nothing here yet" />
    </TabScreen>
  );
}
