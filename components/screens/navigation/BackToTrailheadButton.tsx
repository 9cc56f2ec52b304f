import type { ReactNode } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { useStores } from '@/context/AppContext';

export function BackToTrailheadButton(): ReactNode {
  const { navigation } = useStores();
  return (
    <IconButton
      floating
      icon="keyboard-return"
      label="Back to trailhead"
      onPress={navigation.getState().end}
    />
  );
}
