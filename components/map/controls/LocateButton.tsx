import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/buttons/IconButton';
import { useStores } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';
import { useToast } from '@/hooks/app/useToast';

/** Asks for location when it is first wanted, then follows the GPS dot. */
export function LocateButton({ sheetHeight }: { sheetHeight?: number }): ReactNode {
  const colors = useColors();
  const { camera, location } = useStores();
  const showToast = useToast();
  const hasFix = useStore(location, ({ fix }) => fix !== null);
  const isFollowing = useStore(camera, ({ following }) => following === 'on') && hasFix;

  async function locate(): Promise<void> {
    const isAllowed = await location.getState().requestAccess();
    if (!isAllowed) return;
    camera.getState().follow({ sheetHeight });
    if (location.getState().fix === null) showToast('Finding your location…');
  }

  return (
    <IconButton
      floating
      icon={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
      color={isFollowing ? colors.primary.strong : colors.text}
      label="Show my location"
      onPress={() => void locate()}
    />
  );
}
