import { useStore } from 'zustand';
import { useServices, useStores } from '@/context/AppContext';
import { useToast } from '@/hooks/app/useToast';
import { locationPromptFor } from '@/utils/map/locationPrompt';
import type { BannerContent } from './bannerContent';

/** Says why there is no GPS dot, or only a rough one, and leads to where that is put right. */
export function useLocationBanner(): BannerContent | null {
  const { links } = useServices();
  const { location } = useStores();
  const showToast = useToast();
  const prompt = useStore(location, ({ access, isPromptDismissed }) =>
    isPromptDismissed ? null : locationPromptFor(access),
  );
  if (prompt === null) return null;
  const { icon, message, settings } = prompt;

  function openSettings(): void {
    const opening = settings === 'app' ? links.openAppSettings() : links.openLocationSettings();
    opening.catch(() => showToast('Open the phone’s Settings to change this'));
  }

  return {
    icon,
    message,
    action: { label: 'Open Settings', onPress: openSettings },
    onDismiss: location.getState().dismissPrompt,
  };
}
