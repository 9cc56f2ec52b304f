import type { ReactNode } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { useStores } from '@/context/AppContext';

export function PlannerOverlay(): ReactNode {
  const { planner } = useStores();
  return (
    <IconButton floating icon="close" label="Close planner" onPress={planner.getState().close} />
  );
}
