import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '@/context/AppContext';
import { useToast } from '@/hooks/app/useToast';
import { locationPromptFor } from '@/utils/map/locationPrompt';
import { Banner } from './Banner';

/** Says why there is no GPS dot, or only a rough one, and leads to where that is put right. */
export function LocationBanner(): ReactNode {
  const { links } = useServices();
  const { location } = useStores();
  const showToast = useToast();
  const prompt = useStore(location, ({ access, isPromptDismissed }) =>
    isPromptDismissed ? null : locationPromptFor(access),
  );
  if (prompt === null) return null;

  function openSettings(): void {
    const opening =
      prompt?.settings === 'app' ? links.openAppSettings() : links.openLocationSettings();
    opening.catch(() => showToast('Open the phone’s Settings to change this'));
  }

  return (
    <Banner
      icon={prompt.icon}
      message={prompt.message}
      action={{ label: 'Open Settings', onPress: openSettings }}
      onDismiss={location.getState().dismissPrompt}
    />
  );
}
