import type { ReactNode } from 'react';
import { useAppNavigation } from '@/hooks/screens/useAppNavigation';
import { IconButton } from './IconButton';

export function SettingsButton({ color }: { color?: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="cog-outline"
      label="Settings"
      color={color}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
