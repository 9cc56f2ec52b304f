import type { ReactNode } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { useStores } from '@/context/AppContext';

export function NavigationOverlay(): ReactNode {
  const { navigation } = useStores();
  return <IconButton floating icon="close" label="End" onPress={navigation.getState().end} />;
}
