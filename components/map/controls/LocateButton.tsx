import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/buttons/IconButton';
import type { IconName } from '@/constants/icons';
import { useStores } from '@/context/AppContext';
import { useColors } from '@/context/ThemeContext';
import { useToast } from '@/hooks/app/useToast';

/** Asks for location when it is first wanted, then follows the GPS dot. Denied, it only asks again. */
export function LocateButton({ sheetHeight }: { sheetHeight?: number }): ReactNode {
  const colors = useColors();
  const { camera, location } = useStores();
  const showToast = useToast();
  const hasFix = useStore(location, ({ fix }) => fix !== null);
  const isDenied = useStore(location, ({ access }) => access.permission === 'denied');
  const isFollowing = useStore(camera, ({ following }) => following === 'on') && hasFix;

  async function locate(): Promise<void> {
    const isAllowed = await location.getState().requestAccess();
    if (!isAllowed) return;
    camera.getState().follow({ sheetHeight });
    if (location.getState().fix === null) showToast('Finding your location…');
  }

  function icon(): IconName {
    if (isDenied) return 'crosshairs-off';
    return isFollowing ? 'crosshairs-gps' : 'crosshairs';
  }

  return (
    <IconButton
      floating
      icon={icon()}
      color={isFollowing ? colors.primary.strong : colors.text}
      label="Show my location"
      onPress={() => void locate()}
    />
  );
}
